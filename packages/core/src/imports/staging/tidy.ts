import type { Measurement } from '@milestones/protocol/fix';
import { isBetterMeasurement } from '@milestones/protocol/merge-fix';
import { fixId } from '../../ids';
import { eachPaced, type Pace } from '../pace';
import { unpackAll, type PackedFixes } from './packed-fixes';
import type { StagedTrack } from './stage';

export const idOf = (fix: Measurement): string => fixId(fix.takenAt, fix.lat, fix.lon);

const secondOf = (fix: Measurement | undefined): number => (fix ? Math.floor(fix.takenAt / 1000) : NaN);

/** Staged fixes as a track: in order of time and then of reading, each fix once, with the source's flights marked. */
export async function tidy(
  packed: PackedFixes,
  { flights }: StagedTrack,
  pace: Pace,
): Promise<Measurement[]> {
  const read = await unpackAll(packed, pace);
  if (read.some((fix, at) => at > 0 && fix.takenAt < read[at - 1].takenAt))
    read.sort((a, b) => a.takenAt - b.takenAt);
  const flown = flights.filter(
    ({ from, to }) => to > read[0].takenAt && from < read[read.length - 1].takenAt,
  );

  const fixes: Measurement[] = [];
  const places = new Map<string, number>();
  await eachPaced(read.length, pace, (at) => {
    const fix = read[at];
    if (flown.length > 0) fix.flight ||= flown.some(({ from, to }) => fix.takenAt > from && fix.takenAt < to);
    // Only fixes of one second can share an id, so most never need theirs.
    if (secondOf(read[at + 1]) === secondOf(fix) || (at > 0 && secondOf(read[at - 1]) === secondOf(fix))) {
      const id = idOf(fix);
      const place = places.get(id);
      if (place !== undefined) {
        if (isBetterMeasurement(fix, fixes[place])) fixes[place] = { ...fix, takenAt: fixes[place].takenAt };
        return;
      }
      places.set(id, fixes.length);
    }
    fixes.push(fix);
  });
  for (let at = 1; at < fixes.length; at++) {
    if (fixes[at].takenAt === fixes[at - 1].takenAt) fixes[at].sequence = fixes[at - 1].sequence + 1;
  }
  return fixes;
}
