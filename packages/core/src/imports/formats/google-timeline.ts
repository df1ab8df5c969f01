import type { Position } from '@milestones/atlas/distance';
import { MINUTE_MS } from '../../time/local-time';
import { readPair } from '../values/degrees';
import { isFlight, readingAt } from '../values/google';
import { readNumber } from '../values/numbers';
import { readTime, type Time } from '../values/times';
import { itemsOf, type Json, type JsonFormat, type Sink } from './format';

// Android wraps the text in an object, and iOS does not.
const positionOf = (place: Json | undefined): Position => readPair(place?.latLng ?? place?.LatLng ?? place);

function timeOnPath(point: Json | undefined, start: Time): Time {
  const minutes = readNumber(point?.durationMinutesOffsetFromStartTime);
  if (start.time === null || Number.isNaN(minutes)) return readTime(point?.time);
  return { time: start.time + minutes * MINUTE_MS, zoneless: start.zoneless };
}

function readSegment({ startTime, endTime, visit, activity, timelinePath }: Json, sink: Sink): void {
  const start = readTime(startTime);
  if (visit) sink.add(readingAt(positionOf(visit.topCandidate?.placeLocation), start));
  if (activity) {
    const end = readTime(endTime);
    sink.add(readingAt(positionOf(activity.start), start));
    sink.add(readingAt(positionOf(activity.end), end));
    // The flight's path lies in other segments, which only its times connect it with.
    if (isFlight(activity.topCandidate?.type)) sink.flight(start.time, end.time);
  }
  for (const point of itemsOf(timelinePath))
    sink.add(readingAt(positionOf(point?.point), timeOnPath(point, start)));
}

/** The Timeline that Google Maps keeps on the phone, as Android and iOS each export it. */
export const googleTimeline: JsonFormat = {
  name: 'Google Timeline',
  recognises: (entry, list) =>
    list === 'rawSignals' ||
    list === 'semanticSegments' ||
    Boolean(
      entry.startTime && (entry.visit ?? entry.activity?.start ?? entry.timelinePath ?? entry.timelineMemory),
    ),
  read(entry, sink): void {
    const { position } = entry;
    if (!position) return readSegment(entry, sink);
    const { accuracyMeters: accuracy, altitudeMeters: altitude, speedMetersPerSecond: speed } = position;
    sink.add(readingAt(positionOf(position), readTime(position.timestamp), { accuracy, altitude, speed }));
  },
};
