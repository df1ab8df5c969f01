import type { Area, Borders } from '@milestones/atlas/atlas';
import { distanceKm, type Position } from '@milestones/atlas/distance';
import { AIRBORNE, GROUNDED, SPIKE } from '../../fixes/track';
import { ALL_KINDS, KINDS } from '../../records/kinds';
import { localDay } from '../../time/local-time';
import { eachPaced, type Pace } from '../pace';
import type { VettedPiece } from '../staging/vet-pieces';

/** Why a fix is kept. An outline follows from the file alone, so a later import of it finds the same one. */
export const FOR_HISTORY = 1;
export const FOR_OUTLINE = 2;

const STRIDE_KM: Record<number, number> = { [GROUNDED]: 1, [SPIKE]: 0, [AIRBORNE]: 25 };
const RULES = ALL_KINDS.map((kind) => KINDS[kind]);

export interface Outline {
  /** For each fix, the reasons to keep it. */
  keep: Uint8Array;
  /** The best value of each kind, in the order of `ALL_KINDS`, whether or not its fix counts. */
  bests: number[];
}

/** Keeps both ends of every run in one area, on one date, with one verdict; each date's extremes; and a fix a stride. */
export async function outlineOf(
  { fixes, verdicts }: VettedPiece,
  { borders, home, pace }: { borders: Borders; home: Position | null; pace: Pace },
): Promise<Outline> {
  const keep = new Uint8Array(fixes.length);
  const groups = new Map<number, { values: number[]; places: number[] }>();
  let group = { values: [0], places: [0] };
  let run: { area: Area | null; key: number } = { area: null, key: NaN };
  let latest = fixes[0];

  await eachPaced(fixes.length, pace, (at) => {
    const fix = fixes[at];
    const { lat, lon } = fix;
    const area = borders.locate(lat, lon);
    const key = localDay(fix.takenAt, fix.utcOffsetMin) * 4 + verdicts[at];
    if (area !== run.area || key !== run.key) {
      run = { area, key };
      group = groups.get(key) ?? { values: RULES.map(() => -Infinity), places: [] };
      groups.set(key, group);
      keep.fill(FOR_OUTLINE, Math.max(0, at - 1), at + 1);
      latest = fix;
    } else if (distanceKm(latest.lat, latest.lon, lat, lon) >= STRIDE_KM[verdicts[at]]) {
      keep[at] = FOR_OUTLINE;
      latest = fix;
    }
    for (let kind = 0; kind < RULES.length; kind++) {
      const value = RULES[kind].value(lat, lon, fix.altitudeM ?? NaN, home);
      if (!(value > group.values[kind])) continue;
      group.values[kind] = value;
      group.places[kind] = at;
    }
  });

  keep[fixes.length - 1] = FOR_OUTLINE;
  const bests = RULES.map(() => -Infinity);
  for (const { values, places } of groups.values()) {
    places.forEach((at, kind) => {
      keep[at] |= RULES[kind].measures === 'distance' ? FOR_HISTORY : FOR_OUTLINE;
      bests[kind] = Math.max(bests[kind], values[kind]);
    });
  }
  return { keep, bests };
}
