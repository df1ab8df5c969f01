import { distanceKm, type Position } from '@milestones/atlas/distance';
import type { Fix } from '@milestones/protocol/fix';

export type Thresholds = Pick<Fix, 'thresholdLatDeg' | 'thresholdLonDeg' | 'thresholdAltM'>;

export interface KindRules {
  /** Ends the ids of its events, so it is never reused or changed. */
  readonly code: number;
  readonly title: string;
  readonly shortTitle: string;
  readonly measures: 'latitude' | 'longitude' | 'altitude' | 'distance';
  /** Turns a value back into what it measures: −1 where a lower coordinate is the better record. */
  readonly sign: 1 | -1;
  /** More is better. NaN where the fix has no value of this kind; a missing altitude is NaN too. */
  value(lat: number, lon: number, altitudeM: number, home: Position | null): number;
  threshold(thresholds: Thresholds): number;
}

const RULES = {
  north: {
    code: 1,
    title: 'Northernmost',
    shortTitle: 'North',
    measures: 'latitude',
    sign: 1,
    value: (lat) => lat,
    threshold: (thresholds) => thresholds.thresholdLatDeg,
  },
  south: {
    code: 2,
    title: 'Southernmost',
    shortTitle: 'South',
    measures: 'latitude',
    sign: -1,
    value: (lat) => 0 - lat,
    threshold: (thresholds) => thresholds.thresholdLatDeg,
  },
  east: {
    code: 3,
    title: 'Easternmost',
    shortTitle: 'East',
    measures: 'longitude',
    sign: 1,
    value: (_lat, lon) => lon,
    threshold: (thresholds) => thresholds.thresholdLonDeg,
  },
  west: {
    code: 4,
    title: 'Westernmost',
    shortTitle: 'West',
    measures: 'longitude',
    sign: -1,
    value: (_lat, lon) => 0 - lon,
    threshold: (thresholds) => thresholds.thresholdLonDeg,
  },
  highest: {
    code: 5,
    title: 'Highest',
    shortTitle: 'Highest',
    measures: 'altitude',
    sign: 1,
    value: (_lat, _lon, altitudeM) => altitudeM,
    threshold: (thresholds) => thresholds.thresholdAltM,
  },
  farthest: {
    code: 6,
    title: 'Farthest from home',
    shortTitle: 'Farthest',
    measures: 'distance',
    sign: 1,
    value: (lat, lon, _altitudeM, home) => (home ? distanceKm(home.lat, home.lon, lat, lon) : NaN),
    threshold: () => 1,
  },
} satisfies Record<string, KindRules>;

export type Kind = keyof typeof RULES;

/** Everything that differs between the kinds of record. */
export const KINDS: Readonly<Record<Kind, KindRules>> = RULES;

export const ALL_KINDS = Object.keys(KINDS) as readonly Kind[];

export const byKind = <T>(make: (kind: Kind) => T): Record<Kind, T> =>
  Object.fromEntries(ALL_KINDS.map((kind) => [kind, make(kind)])) as Record<Kind, T>;

/** Below any real difference and above any rounding error: 40.3 − 40.2 falls just short of 0.1. */
export const TOLERANCE = 1e-9;

/** The record rule. `best` is −Infinity while the kind has no record. */
export const beats = (value: number, best: number, threshold: number): boolean =>
  value - threshold >= best - TOLERANCE;
