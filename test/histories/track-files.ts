import type { TimedReading } from './legs';

type Point = TimedReading & { device?: number };

interface Writer {
  head: string;
  point(reading: Point): string;
  between: string;
  tail: string;
}

const iso = (time: number): string => new Date(time).toISOString();
const whole = (value: number | null | undefined): number | undefined =>
  value == null ? undefined : Math.round(value);

const WRITERS = {
  records: {
    head: '{"locations": [\n',
    point: (reading) =>
      JSON.stringify(
        {
          latitudeE7: whole(reading.lat * 1e7),
          longitudeE7: whole(reading.lon * 1e7),
          accuracy: whole(reading.accuracyM),
          altitude: whole(reading.altitudeM),
          verticalAccuracy: whole(reading.verticalAccuracyM),
          source: 'GPS',
          deviceTag: reading.device ?? 1_234_567_890,
          timestamp: iso(reading.time),
        },
        null,
        1,
      ),
    between: ', ',
    tail: ']}\n',
  },
  gpx: {
    head: '<?xml version="1.0"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>\n',
    point: ({ lat, lon, altitudeM, time }) =>
      `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"><ele>${altitudeM?.toFixed(1) ?? ''}</ele><time>${iso(time)}</time></trkpt>`,
    between: '\n',
    tail: '\n</trkseg></trk></gpx>\n',
  },
  csv: {
    head: 'time,lat,lon,elevation,accuracy,device\n',
    point: ({ lat, lon, altitudeM, accuracyM, time, device }) =>
      [iso(time), lat.toFixed(7), lon.toFixed(7), altitudeM?.toFixed(1), accuracyM, device].join(),
    between: '\n',
    tail: '\n',
  },
} satisfies Record<string, Writer>;

export type TrackFormat = keyof typeof WRITERS;

/** A file's text, piece by piece. */
export function* trackPieces(format: TrackFormat, readings: Iterable<Point>): Generator<string> {
  const writer: Writer = WRITERS[format];
  let [piece, separator] = [writer.head, ''];
  for (const reading of readings) {
    piece += separator + writer.point(reading);
    separator = writer.between;
    if (piece.length < 100_000) continue;
    yield piece;
    piece = '';
  }
  yield piece + writer.tail;
}

export const trackText = (format: TrackFormat, readings: Iterable<Point>): string =>
  [...trackPieces(format, readings)].join('');
