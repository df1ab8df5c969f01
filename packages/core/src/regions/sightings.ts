import type { RegionLevel } from '@milestones/atlas/atlas';
import type { MarkValue } from '@milestones/protocol/marks';
import { coversTrack } from '../fixes/track-names';
import { visitId } from '../ids';
import { areaOfText } from '../storage/fix-rows';
import { readMarks } from '../storage/marks';
import type { Database } from '../storage/schema';

export interface RegionKey {
  /** The id of its visit. */
  id: string;
  level: RegionLevel;
  code: string;
}

/** The regions that a counted fix counts for: those of its stored `area`, less any that the user has dismissed. */
export type RegionsSeen = (area: string, track: string, takenAt: number) => readonly RegionKey[];

export function regionsOfArea(area: string): RegionKey[] {
  const { continent, country, usState } = areaOfText(area);
  const codes: [RegionLevel, string | null][] = [
    ['continent', continent],
    ['country', country],
    ['us_state', usState],
  ];
  return codes.flatMap(([level, code]) => (code === null ? [] : { id: visitId(level, code), level, code }));
}

/** `dismissals` are by visit id. A fix in a dismissed country counts for neither its continent nor its state. */
export function regionsSeen(
  dismissals: ReadonlyMap<string, MarkValue<'region_visits', 'dismissal'>>,
): RegionsSeen {
  const areas = new Map<string, { regions: RegionKey[]; touched: boolean }>();
  return (area, track, takenAt) => {
    let known = areas.get(area);
    if (!known) {
      const regions = regionsOfArea(area);
      areas.set(area, (known = { regions, touched: regions.some(({ id }) => dismissals.has(id)) }));
    }
    if (!known.touched) return known.regions;
    const counting = known.regions.filter(({ id }) => {
      const dismissal = dismissals.get(id);
      return !dismissal || takenAt > dismissal.until || !coversTrack(dismissal, track);
    });
    return counting.some(({ level }) => level === 'country') ? counting : [];
  };
}

export const readRegionsSeen = async (db: Database): Promise<RegionsSeen> =>
  regionsSeen(await readMarks(db, 'region_visits', 'dismissal'));

/** The user deleted the visit to this country, so the fix makes no trip and no crossing either. */
export const isStruckOut = (
  seen: RegionsSeen,
  { area, track }: { area: string; track: string },
  takenAt: number,
): boolean => seen(area, track, takenAt).length === 0 && areaOfText(area).country !== null;
