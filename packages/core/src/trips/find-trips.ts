import { distanceKm } from '@milestones/atlas/distance';
import { handTrack } from '../fixes/track-names';
import type { Span } from '../replay/spans';
import { DAY_MS } from '../time/local-time';
import { extentOf } from './extent';

export const AWAY_KM = 100;
/** This long with no fix away from home ends a trip. */
export const SILENCE_MS = 7 * DAY_MS;
/** More than the position of a device on a shelf can scatter. */
const CARRIED_KM = 2;
/** A traveller who is silent for longer may have been home meanwhile. */
const ROUND_TRIP_MS = 3 * DAY_MS;

interface OpenTrip {
  spans: Span[];
  endedAt: number;
  /** The latest span in which one of its tracks is known to be still away. */
  awayUntil: Span;
  travellers: Set<string>;
  /** The tracks seen at home while a traveller was away, with their last span. */
  stayers: Map<string, Span>;
  /** Their spans since the last fix away, which were left behind if a traveller is heard of again. */
  undecided: Span[];
}

/** For each span away, the next of its own track, where that is soon and still away. */
function resumptions(spans: readonly Span[]): Map<Span, Span> {
  const resumes = new Map<Span, Span>();
  const latest = new Map<string, Span>();
  for (const span of spans) {
    const previous = latest.get(span.track);
    if (previous?.away && span.away && span.firstAt - previous.lastAt <= SILENCE_MS)
      resumes.set(previous, span);
    latest.set(span.track, span);
  }
  return resumes;
}

const wasCarried = (span: Span, previous = span): boolean =>
  Math.max(extentOf(span).acrossKm, distanceKm(span.lat, span.lon, previous.lat, previous.lon)) > CARRIED_KM;

/** Whether a span at home, of a track that did not travel, shows that the traveller is back. */
function showsReturn(span: Span, { endedAt, awayUntil, stayers }: OpenTrip): boolean {
  const previous = stayers.get(span.track);
  if (span.track.startsWith(handTrack(''))) return span.firstAt > endedAt;
  if (span.firstAt > awayUntil.lastAt) return !previous || wasCarried(span, previous);
  return span.firstAt > endedAt && awayUntil.firstAt - endedAt > ROUND_TRIP_MS && wasCarried(span, previous);
}

/**
 * Groups the spans away from home into trips, but for ignored ones. A fix at home ends a trip, unless it comes from a
 * device that never left while another is still away: that span is left behind. A device that is carried about during a
 * long silence was not left behind, and nor was a place added by hand.
 */
export function findTrips(
  unordered: readonly Span[],
  isIgnored: (span: Span) => boolean,
): { trips: Span[][]; leftBehind: Set<Span> } {
  // Away first among equals, so that no two trips start at one instant.
  const spans = [...unordered].sort(
    (a, b) => a.firstAt - b.firstAt || +b.away - +a.away || a.position - b.position,
  );
  const heeded = spans.filter((span) => !(span.away && isIgnored(span)));
  const resumes = resumptions(heeded);
  const trips: Span[][] = [];
  const leftBehind = new Set<Span>();
  let trip: OpenTrip | undefined;

  for (const span of heeded) {
    if (trip && span.firstAt - trip.endedAt > SILENCE_MS) trip = undefined;
    if (span.away) {
      if (!trip) {
        trip = {
          spans: [],
          endedAt: span.lastAt,
          awayUntil: span,
          travellers: new Set(),
          stayers: new Map(),
          undecided: [],
        };
        trips.push(trip.spans);
      }
      trip.spans.push(span);
      trip.travellers.add(span.track);
      trip.endedAt = Math.max(trip.endedAt, span.lastAt);
      const next = resumes.get(span) ?? span;
      if (next.lastAt > trip.awayUntil.lastAt) trip.awayUntil = next;
      for (const stayed of trip.undecided.splice(0)) leftBehind.add(stayed);
    } else if (trip?.travellers.has(span.track)) {
      for (const stayed of trip.undecided) leftBehind.add(stayed);
      trip = undefined;
    } else if (!trip || showsReturn(span, trip)) {
      trip = undefined;
    } else {
      trip.stayers.set(span.track, span);
      const { lastAt, localDay } = trip.awayUntil;
      if (span.firstAt <= lastAt || span.localDay === localDay) leftBehind.add(span);
      else trip.undecided.push(span);
    }
  }
  // The last trip may still be going on.
  for (const stayed of trip?.undecided ?? []) leftBehind.add(stayed);
  return { trips, leftBehind };
}
