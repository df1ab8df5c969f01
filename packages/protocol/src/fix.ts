import { z } from 'zod';
import { stampSchema } from './stamp';
import {
  altitudeSchema,
  idSchema,
  latSchema,
  lonSchema,
  thresholdAltSchema,
  thresholdDegSchema,
  timeSchema,
  trackSchema,
  utcOffsetSchema,
} from './values';

/** What was measured. Of two copies of a fix, the more accurate measurement wins. */
const measurementSchema = z.object({
  /** Degrees, to seven decimals. */
  lat: latSchema,
  lon: lonSchema,
  takenAt: timeSchema,
  utcOffsetMin: utcOffsetSchema,
  /** Its place among the fixes of its track that share `takenAt`. */
  sequence: z.int().min(0).max(2_000_000_000),
  /** Above mean sea level, to the centimetre. Null where the source gave none that can be trusted. */
  altitudeM: altitudeSchema.nullable(),
  accuracyM: z.number().min(0).nullable(),
  verticalAccuracyM: z.number().min(0).nullable(),
  speedMps: z.number().min(0).nullable(),
  /** Its source marked it as part of a flight. */
  flight: z.boolean(),
});

/** How the fix entered the history. */
export const originSchema = z.object({
  source: z.enum(['tracked', 'photo', 'file', 'manual']),
  /** The device, or the import and the device within it. Speeds are measured within one track. */
  track: trackSchema,
  importId: idSchema.nullable(),
  /** The thresholds in force when it was added. */
  thresholdLatDeg: thresholdDegSchema,
  thresholdLonDeg: thresholdDegSchema,
  thresholdAltM: thresholdAltSchema,
});

/** The origin and the deletion state. Of two copies, the later stamp wins. */
const entrySchema = originSchema.extend({ deleted: z.boolean(), stamp: stampSchema });

export const fixSchema = z.object({ id: idSchema, ...measurementSchema.shape, ...entrySchema.shape });

export type Measurement = z.infer<typeof measurementSchema>;
export type Fix = z.infer<typeof fixSchema>;
export type Source = Fix['source'];
