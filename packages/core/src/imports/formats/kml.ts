import { IMPORT_LIMITS } from '../limits';
import { faults } from '../parsers/faults';
import { readNumber } from '../values/numbers';
import { readTime } from '../values/times';
import type { FileReading, Sink, XmlFormat, XmlReader } from './format';

interface Placemark {
  time?: string;
  altitudeMode?: string;
  points: string[];
  /** Of its tracks, paired by their order. */
  whens: string[];
  coords: string[];
}

function readingOf(coordinates: string, time: string | undefined, altitudeMode?: string): FileReading {
  const [lon, lat = NaN, altitude, more] = coordinates.split(/[\s,]+/, 4).map(readNumber);
  // Decimal commas cannot be told from those between the numbers.
  if (more !== undefined && !coordinates.includes('.')) return { lat: NaN, lon: NaN, time: null };
  // Other than in absolute mode, a zero only says that the point lies on the ground.
  const aboveSea = altitudeMode === 'absolute' || (altitude !== 0 && !altitudeMode?.startsWith('relative'));
  return { lat, lon, altitudeM: aboveSea ? altitude : null, ...readTime(time) };
}

function readPlacemark(
  { time, altitudeMode, points, whens, coords }: Placemark,
  sink: Sink,
  track: string,
): void {
  for (const point of points) sink.add(readingOf(point, time, altitudeMode));
  // An empty coordinate stands for a pause in the recording.
  const recorded = coords.map((_, index) => index).filter((index) => coords[index] !== '');
  sink.addEach(
    recorded.length,
    (at) => readingOf(coords[recorded[at]], whens[recorded[at]], altitudeMode),
    track,
  );
}

export const kml: XmlFormat = {
  name: 'KML',
  root: 'kml',
  reader(sink): XmlReader {
    let placemark: Placemark | null = null;
    let placemarks = 0;
    let inView = false;
    return {
      open(name): void {
        if (name === 'placemark') placemark = { points: [], whens: [], coords: [] };
        else if (name === 'lookat' || name === 'camera') inView = true;
      },
      close(name, untrimmed, parent): void {
        if (name === 'lookat' || name === 'camera') inView = false;
        if (!placemark || inView) return;
        const held = placemark.whens.length + placemark.coords.length + placemark.points.length;
        if (held > IMPORT_LIMITS.entryValues) throw faults.entryTooLarge();
        const text = untrimmed.trim();
        if (name === 'when' && parent === 'track') placemark.whens.push(text);
        else if (name === 'coord') placemark.coords.push(text);
        else if (name === 'track') placemark.whens.length = placemark.coords.length;
        else if (name === 'when' || name === 'begin') placemark.time = text;
        else if (name === 'altitudemode') placemark.altitudeMode = text;
        else if (name === 'coordinates' && parent === 'point') placemark.points.push(text);
        else if (name === 'coordinates' && parent === 'linestring' && text) {
          const vertices = text.replace(/, +/g, ',').split(/\s+/);
          sink.addEach(vertices.length, (index) => readingOf(vertices[index], undefined));
        } else if (name === 'placemark') {
          readPlacemark(placemark, sink, String(++placemarks));
          placemark = null;
        }
      },
    };
  },
};
