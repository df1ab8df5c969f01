import type { Borders } from '@milestones/atlas/atlas';
import type { Measurement, Source } from '@milestones/protocol/fix';
import { LIMITS } from '@milestones/protocol/limits';
import { DAY_MS } from '../time/local-time';
import { fromWallTime, offsetInZone } from '../time/zones';

/** A position as a receiver, a photo, a file or the user gave it, before any rule. */
export interface Reading {
  /** NaN where the source has none. */
  lat: number;
  lon: number;
  /** Milliseconds since 1970, or null where the source has none. */
  time: number | null;
  /** The source named no zone: `time` is the local wall clock, written as if it were UTC. */
  zoneless?: boolean;
  altitudeM?: number | null;
  /** `altitudeM` is above the WGS 84 ellipsoid rather than mean sea level. */
  ellipsoidal?: boolean;
  accuracyM?: number | null;
  verticalAccuracyM?: number | null;
  speedMps?: number | null;
  /** The source marks it as part of a flight. */
  flight?: boolean;
}

/** Why a reading is not a fix. */
export type Refusal = 'noPosition' | 'undated' | 'inaccurate';

const WORST_ACCURACY_M = 500;
const WORST_VERTICAL_ACCURACY_M = 100;
const EARLIEST_MACHINE_TIME = Date.UTC(1980, 0, 1);

// Adding zero turns −0, which JSON cannot carry, into 0.
const round = (value: number, scale: number): number => Math.round(value * scale) / scale + 0;

const magnitude = (value: number | null | undefined): number | null =>
  value != null && value >= 0 && value < 1e9 ? round(value, 100) : null;

function usableAltitude(reading: Reading, source: Source, borders: Borders): number | null {
  const stated = reading.verticalAccuracyM ?? 0;
  if (reading.altitudeM == null || stated < 0 || stated > WORST_VERTICAL_ACCURACY_M) return null;
  // Android reports an altitude of 0 with an accuracy of 0 when it has none.
  if (source === 'tracked' && !(stated > 0)) return null;
  const metres =
    reading.altitudeM - (reading.ellipsoidal ? borders.geoidHeightM(reading.lat, reading.lon) : 0);
  return metres >= LIMITS.lowestAltitudeM && metres <= LIMITS.highestAltitudeM ? round(metres, 100) : null;
}

/** The rules that one reading answers to by itself, whatever its source. */
export function admit(
  reading: Reading,
  source: Source,
  borders: Borders,
  now: number,
): Measurement | Refusal {
  const lat = round(reading.lat, 1e7);
  const lon = round(reading.lon, 1e7);
  const accuracyM = reading.accuracyM ?? 0;
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  if (!onEarth || (lat === 0 && lon === 0) || accuracyM < 0) return 'noPosition';

  const time = Math.round(reading.time ?? NaN);
  if (!(time >= LIMITS.earliestTime && time <= LIMITS.latestTime)) return 'undated';
  const takenAt = reading.zoneless ? fromWallTime(borders, lat, lon, time).takenAt : time;
  const earliest = source === 'manual' ? LIMITS.earliestTime : EARLIEST_MACHINE_TIME;
  if (takenAt < earliest || takenAt > now + DAY_MS) return 'undated';
  if (accuracyM > WORST_ACCURACY_M) return 'inaccurate';

  return {
    lat,
    lon,
    takenAt,
    utcOffsetMin: offsetInZone(borders.locate(lat, lon).timeZone, lon, takenAt),
    sequence: 0,
    altitudeM: usableAltitude(reading, source, borders),
    accuracyM: magnitude(reading.accuracyM),
    verticalAccuracyM: magnitude(reading.verticalAccuracyM),
    speedMps: magnitude(reading.speedMps),
    flight: reading.flight ?? false,
  };
}
