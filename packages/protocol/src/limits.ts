/** What one fact may hold. The forms, the importers and the server all read these. */
export const LIMITS = {
  noteLength: 10_000,
  nameLength: 200,
  trackLength: 80,
  /** Keeps a full push of `fix_origins` marks small enough for a slow connection. */
  fixIdsPerOrigin: 50,
  lowestAltitudeM: -450,
  highestAltitudeM: 1_000_000,
  earliestTime: Date.UTC(1900, 0, 1),
  latestTime: Date.UTC(2200, 0, 1),
  thresholdDeg: { min: 0.0001, max: 90 },
  thresholdAltM: { min: 1, max: 9_000 },
} as const;
