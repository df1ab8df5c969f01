/**
 * Deleting an event dismisses, for its kind, the unbroken stay around it: the neighbouring fixes that are less than
 * one threshold from its value. Otherwise the fix from a minute later would simply take its place.
 */
import type { Position } from '@milestones/atlas/distance';
import type { MarkValue } from '@milestones/protocol/marks';
import type { Stamp } from '@milestones/protocol/stamp';
import { FOREVER, scanCounted, type Counting, type JudgedFix } from '../fixes/counted';
import { coversTrack, isFromImport } from '../fixes/track-names';
import { DAY_MS } from '../time/local-time';
import { KINDS, TOLERANCE, type Kind } from './kinds';

/** After this long with no fix, being at the same place is another visit. */
const LONGEST_SILENCE_MS = 90 * DAY_MS;

export type Dismissal = MarkValue<'record_events', 'dismissal'>;

export interface Stay extends Dismissal {
  kind: Kind;
  fixId: string;
  value: number;
}

/** A dismissal of one fix. The replay grows a deletion, but not a skip, over the stay around that fix. */
export const dismissalOf = (fix: JudgedFix, kind: Kind, stamp: Stamp, skipped: boolean): Dismissal => ({
  stamp,
  skipped,
  lat: fix.lat,
  lon: fix.lon,
  altitudeM: Number.isNaN(fix.altitudeM) ? null : fix.altitudeM,
  track: fix.track,
  threshold: KINDS[kind].threshold(fix.thresholds),
  from: fix.takenAt,
  to: fix.takenAt,
});

export const stayOf = (fixId: string, kind: Kind, dismissal: Dismissal, home: Position | null): Stay => ({
  ...dismissal,
  kind,
  fixId,
  value: KINDS[kind].value(dismissal.lat, dismissal.lon, dismissal.altitudeM ?? NaN, home),
});

const isNear = (stay: Stay, value: number): boolean =>
  Math.abs(value - stay.value) < stay.threshold - TOLERANCE;

export function dismisses(stay: Stay, fix: JudgedFix, value: number): boolean {
  if (stay.wholeImport && isFromImport(fix.track, stay.stamp)) return true;
  const within = fix.takenAt >= stay.from && fix.takenAt <= stay.to && isNear(stay, value);
  return (within || fix.id === stay.fixId) && coversTrack(stay, fix.track);
}

export const mayDismissWithin = (
  stay: Stay,
  span: { firstAt: number; lastAt: number; track: string },
): boolean =>
  (stay.wholeImport === true && isFromImport(span.track, stay.stamp)) ||
  (span.firstAt <= stay.to && span.lastAt >= stay.from);

export interface StayEdge {
  /** The time of the outermost fix of the stay so far. */
  at: number;
  /** The time of the fix that ended the stay, or null while it is open. */
  endedBy: number | null;
  /** Takes the next counted fix outwards, and says whether to go on. */
  take(fix: JudgedFix): boolean;
}

/**
 * Follows one end of a stay. A fix from elsewhere ends it, unless that came from another track (a tablet at home,
 * say) and the stay's own track goes on within a day.
 */
export function followStay(stay: Stay, end: 'from' | 'to', home: Position | null): StayEdge {
  let interrupted = false;
  const edge: StayEdge = {
    at: stay[end],
    endedBy: null,
    take(fix) {
      const value = KINDS[stay.kind].value(fix.lat, fix.lon, fix.altitudeM, home);
      if (fix.takenAt === edge.at || Number.isNaN(value)) return true;
      const own = fix.track === stay.track;
      const near = isNear(stay, value);
      const patience = interrupted ? DAY_MS : LONGEST_SILENCE_MS;
      if ((own && !near) || Math.abs(fix.takenAt - edge.at) > patience) {
        edge.endedBy = fix.takenAt;
        return false;
      }
      interrupted = !near || (interrupted && !own);
      if (!interrupted) edge.at = fix.takenAt;
      return true;
    },
  };
  return edge;
}

/** Follows one end of a stay through the stored fixes, but for those that it `passesOver`. */
export async function findStayEdge(
  counting: Counting & { home: Position | null },
  stay: Stay,
  end: 'from' | 'to',
  passesOver?: (fix: JudgedFix) => boolean,
): Promise<StayEdge> {
  const edge = followStay(stay, end, counting.home);
  for await (const page of scanCounted(counting, stay[end], end === 'to' ? FOREVER : -FOREVER)) {
    if (!page.every((fix) => passesOver?.(fix) === true || edge.take(fix))) break;
  }
  return edge;
}
