import { z } from 'zod';
import { LIMITS } from './limits';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const storable = (value: string): boolean => !/[\0\ud800-\udfff]/u.test(value);

export const textSchema = (maxLength: number): z.ZodString =>
  z.string().max(maxLength).refine(storable, 'holds a character that is not text');

export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);
export const altitudeSchema = z.number().min(LIMITS.lowestAltitudeM).max(LIMITS.highestAltitudeM);
/** Milliseconds since 1970. */
export const timeSchema = z.int().min(LIMITS.earliestTime).max(LIMITS.latestTime);
export const utcOffsetSchema = z.int().min(-1080).max(1080);
export const nameSchema = textSchema(LIMITS.nameLength);
export const trackSchema = textSchema(LIMITS.trackLength);
export const thresholdDegSchema = z.number().min(LIMITS.thresholdDeg.min).max(LIMITS.thresholdDeg.max);
export const thresholdAltSchema = z.number().min(LIMITS.thresholdAltM.min).max(LIMITS.thresholdAltM.max);
