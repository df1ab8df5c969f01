import { distanceKm } from '@milestones/atlas/distance';
import { HOUR_MS } from '../time/local-time';

/** One track's fixes in order of (time, sequence), as columns of equal length. A missing number is NaN. */
export interface Track {
  takenAt: ArrayLike<number>;
  lat: ArrayLike<number>;
  lon: ArrayLike<number>;
  altitudeM: ArrayLike<number>;
  speedMps: ArrayLike<number>;
  /** 1 where the source marks a flight. */
  flight: ArrayLike<number>;
}

/** What the rules make of a fix. The numbers are stored. */
export const GROUNDED = 0;
export const SPIKE = 1;
export const AIRBORNE = 2;

export const kmBetween = ({ lat, lon }: Track, a: number, b: number): number =>
  distanceKm(lat[a], lon[a], lat[b], lon[b]);

/** Never less than `kmBetween`, and free of trigonometry: nearly every pair of fixes is ruled out by this. */
export const kmAtMost = ({ lat, lon }: Track, a: number, b: number): number =>
  (Math.abs(lat[a] - lat[b]) + Math.abs(lon[a] - lon[b])) * 111.2;

export const hoursBetween = ({ takenAt }: Track, a: number, b: number): number =>
  Math.abs(takenAt[b] - takenAt[a]) / HOUR_MS;

/** NaN between fixes that share a time, which prove no speed. */
export const kmhBetween = (track: Track, a: number, b: number): number =>
  kmBetween(track, a, b) / (hoursBetween(track, a, b) || NaN);

export const reportedKmh = (track: Track, fix: number): number => track.speedMps[fix] * 3.6;
