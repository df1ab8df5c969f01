import type { Span } from '../replay/spans';
import { DAY_MS } from '../time/local-time';

export const AWAY_KM = 100;
/** This long with no fix away from home ends a trip. */
export const SILENCE_MS = 7 * DAY_MS;

interface OpenTrip {
  spans: Span[];
  endedAt: number;
  /** One of its tracks is known to be still away at this time. */
  awayUntil: number;
  travellers: Set<string>;
  /** Tracks seen at home while a traveller was away. */
  stayers: Set<string>;
  /** Their spans since the last fix away, which were left behind only if the trip goes on. */
  undecided: Span[];
}

/** For each span away, when its own track is next seen, where that is soon and still away. */
function resumptions(spans: readonly Span[]): Map<Span, number> {
  const resumes = new Map<Span, number>();
  const latest = new Map<string, Span>();
  for (const span of spans) {
    const previous = latest.get(span.track);
    if (previous?.away && span.away && span.firstAt - previous.lastAt <= SILENCE_MS)
      resumes.set(previous, span.firstAt);
    latest.set(span.track, span);
  }
  return resumes;
}

/**
 * Groups the spans away from home into trips, but for ignored ones. A fix at home ends a trip, unless it comes from a device that never
 * left while another is still away: that span is left behind.
 */
export function findTrips(
  unordered: readonly Span[],
  isIgnored: (span: Span) => boolean,
): { trips: Span[][]; leftBehind: Set<Span> } {
  // Away first among equals, so that no two trips start at one instant.
  const spans = [...unordered].sort(
    (a, b) => a.firstAt - b.firstAt || +b.away - +a.away || a.position - b.position,
  );
  const resumes = resumptions(spans.filter((span) => !(span.away && isIgnored(span))));
  const trips: Span[][] = [];
  const leftBehind = new Set<Span>();
  let trip: OpenTrip | undefined;

  for (const span of spans) {
    if (trip && span.firstAt - trip.endedAt > SILENCE_MS) trip = undefined;
    if (span.away) {
      if (isIgnored(span)) continue;
      if (!trip) {
        trip = {
          spans: [],
          endedAt: span.lastAt,
          awayUntil: span.lastAt,
          travellers: new Set(),
          stayers: new Set(),
          undecided: [],
        };
        trips.push(trip.spans);
      }
      trip.spans.push(span);
      trip.travellers.add(span.track);
      trip.endedAt = Math.max(trip.endedAt, span.lastAt);
      trip.awayUntil = Math.max(trip.awayUntil, resumes.get(span) ?? span.lastAt);
      for (const stayed of trip.undecided.splice(0)) leftBehind.add(stayed);
    } else if (!trip || trip.travellers.has(span.track)) {
      trip = undefined;
    } else if (span.firstAt <= trip.awayUntil) {
      trip.stayers.add(span.track);
      leftBehind.add(span);
    } else if (trip.stayers.has(span.track)) {
      trip.undecided.push(span);
    } else {
      trip = undefined;
    }
  }
  // The last trip may still be going on.
  for (const stayed of trip?.undecided ?? []) leftBehind.add(stayed);
  return { trips, leftBehind };
}
