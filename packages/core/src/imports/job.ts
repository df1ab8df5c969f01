import type { Borders } from '@milestones/atlas/atlas';
import type { Measurement } from '@milestones/protocol/fix';
import type { CountedFix, JudgedFix } from '../fixes/counted';
import { AIRBORNE, GROUNDED } from '../fixes/track';
import { importTrack } from '../fixes/track-names';
import type { Scope } from '../settings/account-settings';
import { areaText } from '../storage/fix-rows';
import type { Stage } from './imports';
import { idOf } from './staging/tidy';
import type { Vet } from './staging/vet-pieces';

/** What the steps between reading and review share: the settings as they stood, and the way to the screen. */
export interface Job extends Scope, Pick<Stage, 'pace' | 'progress'> {
  borders: Borders;
  vet: Vet;
}

/** Stands in for the import's stamp until it is committed. Like that one, it is later than any other. */
export const DRAFT_STAMP = 'f'.repeat(28);

export const draftTrack = (index: number): string => importTrack(DRAFT_STAMP, index);

export const isDrafted = (fix: JudgedFix): boolean => fix.track.includes(DRAFT_STAMP);

export const counts = (verdict: number, { countFlights }: Scope): boolean =>
  verdict === GROUNDED || (countFlights && verdict === AIRBORNE);

export const inOrder = (days: Iterable<number>): number[] => [...days].sort((a, b) => a - b);

/** A measurement as the ledger would hold it. */
export const asCounted = (fix: Measurement, track: string, job: Job): CountedFix => ({
  id: idOf(fix),
  takenAt: fix.takenAt,
  utcOffsetMin: fix.utcOffsetMin,
  lat: fix.lat,
  lon: fix.lon,
  altitudeM: fix.altitudeM ?? NaN,
  track,
  area: areaText(job.borders.locate(fix.lat, fix.lon)),
  thresholds: job,
});

export function addTo<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}
