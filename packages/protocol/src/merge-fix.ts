import type { Fix, Measurement } from './fix';

const measurementOf = (fix: Measurement): Measurement => ({
  lat: fix.lat,
  lon: fix.lon,
  takenAt: fix.takenAt,
  utcOffsetMin: fix.utcOffsetMin,
  sequence: fix.sequence,
  altitudeM: fix.altitudeM,
  accuracyM: fix.accuracyM,
  verticalAccuracyM: fix.verticalAccuracyM,
  speedMps: fix.speedMps,
  flight: fix.flight,
});

// Lower is better. Past the first four, the fields only make the order total, so that all devices agree.
const rank = (fix: Measurement): number[] => [
  fix.accuracyM ?? Infinity,
  fix.altitudeM === null ? 1 : 0,
  fix.verticalAccuracyM ?? Infinity,
  fix.flight ? 0 : 1,
  fix.speedMps ?? Infinity,
  fix.takenAt,
  fix.sequence,
  fix.lat,
  fix.lon,
  fix.altitudeM ?? 0,
  fix.utcOffsetMin,
];

export function isBetterMeasurement(candidate: Measurement, held: Measurement): boolean {
  const ours = rank(candidate);
  const theirs = rank(held);
  const differing = ours.findIndex((value, index) => value !== theirs[index]);
  return differing >= 0 && ours[differing] < theirs[differing];
}

/**
 * Joins two copies of one fix. Order and repeats make no difference to the result.
 * Returns `held` itself when `incoming` adds nothing.
 */
export function mergeFix(held: Fix, incoming: Fix): Fix {
  const entry = incoming.stamp > held.stamp ? incoming : held;
  const measured = isBetterMeasurement(incoming, held) ? incoming : held;
  return entry === measured ? entry : { ...entry, ...measurementOf(measured) };
}
