/** What Google's formats have in common. */
import type { Position } from '@milestones/atlas/distance';
import type { Reading } from '../../fixes/reading';
import type { Json } from '../formats/format';
import { readE7 } from './degrees';
import { readNumber } from './numbers';
import type { Time } from './times';

export const positionE7 = (place: Json | undefined): Position => ({
  lat: readE7(place?.latitudeE7 ?? place?.latE7 ?? place?.centerLatE7),
  lon: readE7(place?.longitudeE7 ?? place?.lngE7 ?? place?.centerLngE7),
});

export const isFlight = (activityType: unknown): boolean =>
  typeof activityType === 'string' && /^\s*(flying|paragliding)/i.test(activityType);

interface Measured {
  accuracy?: unknown;
  /** Above the ellipsoid, as Android reports it. */
  altitude?: unknown;
  verticalAccuracy?: unknown;
  speed?: unknown;
}

export function readingAt(
  { lat, lon }: Position,
  { time, zoneless }: Time,
  measured: Measured = {},
): Reading {
  return {
    lat,
    lon,
    time,
    zoneless,
    altitudeM: readNumber(measured.altitude),
    ellipsoidal: true,
    accuracyM: readNumber(measured.accuracy),
    verticalAccuracyM: readNumber(measured.verticalAccuracy),
    speedMps: readNumber(measured.speed),
  };
}
