import type { Reading } from '../../fixes/reading';
import { readObject } from '../values/columns';
import { readNumber } from '../values/numbers';
import { readTime } from '../values/times';
import { itemsOf, type Json, type JsonFormat, type Sink } from './format';

function positionOf(coordinates: Json | undefined): Pick<Reading, 'lat' | 'lon' | 'altitudeM'> {
  const [lon, lat, altitude] = itemsOf(coordinates);
  const position = { lat: readNumber(lat), lon: readNumber(lon) };
  return altitude == null ? position : { ...position, altitudeM: readNumber(altitude) };
}

function readLines(lines: readonly (Json | undefined)[], properties: Json, sink: Sink, track: string): void {
  const { times, coordTimes, timestamps, coordinateProperties } = properties;
  const allTimes = itemsOf(times ?? coordTimes ?? timestamps ?? coordinateProperties?.times).flat();
  const vertices = lines.flatMap(itemsOf);
  const vertexAt = (index: number): Reading => ({
    ...positionOf(vertices[index]),
    ...readTime(allTimes[index] ?? itemsOf(vertices[index])[3]),
  });
  sink.addEach(vertices.length, vertexAt, track);
}

const typeOf = (object: Json | undefined): string => {
  const type: unknown = object?.type;
  return typeof type === 'string' ? type.trim().toLowerCase() : '';
};

function linesOf(geometry: Json | undefined): readonly (Json | undefined)[] {
  const type = typeOf(geometry);
  if (type === 'geometrycollection') return itemsOf(geometry?.geometries).flatMap(linesOf);
  if (type === 'multilinestring') return itemsOf(geometry?.coordinates);
  return type === 'linestring' || type === 'multipoint' ? [geometry?.coordinates] : [];
}

/** Points with a time among their properties, and lines with a time for each vertex. */
export const geoJson: JsonFormat = {
  name: 'GeoJSON',
  recognises: (entry) => entry.geometry !== undefined,
  read({ geometry, properties }, sink, index): void {
    const [first] = itemsOf(geometry?.coordinates);
    if (first === undefined || Array.isArray(first)) {
      return readLines(linesOf(geometry), properties ?? {}, sink, `line ${index}`);
    }
    const { reading, device } = readObject(properties ?? {});
    sink.add(Object.assign(reading, positionOf(geometry?.coordinates)), device);
  },
};
