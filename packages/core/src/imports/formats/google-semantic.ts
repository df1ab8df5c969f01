import { isFlight, positionE7, readingAt } from '../values/google';
import { readTime } from '../values/times';
import { itemsOf, type JsonFormat } from './format';

/** Takeout's Semantic Location History: a month of visits, and of the journeys between them. */
export const googleSemantic: JsonFormat = {
  name: 'Google Semantic Location History',
  recognises: (_entry, list) => list === 'timelineObjects',
  read({ placeVisit: visit, activitySegment: journey }, sink): void {
    const { duration, simplifiedRawPath } = visit ?? journey ?? {};
    const start = readTime(duration?.startTimestamp ?? duration?.startTimestampMs);
    const end = readTime(duration?.endTimestamp ?? duration?.endTimestampMs);

    if (visit) sink.add(readingAt(positionE7(visit.location?.latitudeE7 ? visit.location : visit), start));
    if (journey) sink.add(readingAt(positionE7(journey.startLocation), start));
    for (const point of itemsOf(simplifiedRawPath?.points)) {
      const time = readTime(point?.timestamp ?? point?.timestampMs);
      sink.add(readingAt(positionE7(point), time, { accuracy: point?.accuracyMeters }));
    }
    if (!journey) return;
    sink.add(readingAt(positionE7(journey.endLocation), end));
    for (const point of itemsOf(journey.waypointPath?.waypoints))
      sink.add(readingAt(positionE7(point), readTime(null)));
    // Many drives list FLYING among their losing guesses.
    if (isFlight(journey.activityType ?? itemsOf(journey.activities)[0]?.activityType))
      sink.flight(start.time, end.time);
  },
};
