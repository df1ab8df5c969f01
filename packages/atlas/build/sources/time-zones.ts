import geobuf from 'geobuf';
import type { FeatureCollection } from 'geojson';
import Pbf from 'pbf';
import { polygonsOf } from '../geometry';
import type { Outline } from './outlines';
import { readPackageFile, readPackageJson } from './package-files';

interface StoredTile {
  pos: number;
  len: number;
}

/** A node of geo-tz's quadtree: ocean, the zones that fill it, a tile with outlines, or four quarters. */
export type ZoneNode =
  undefined | number[] | StoredTile | { a: ZoneNode; b: ZoneNode; c: ZoneNode; d: ZoneNode };

export interface TimeZones {
  root: ZoneNode;
  /** South-west first, row by row. */
  quartersOf(node: ZoneNode): ZoneNode[];
  /** The zones that fill a tile. */
  filling(tile: ZoneNode): string[];
  /** The zones that cover a part of it. */
  outlinesIn(tile: ZoneNode): Outline[];
  countryOf(zone: string): string;
}

/** Where the tz database's first country is not the one of ISO 3166. UTC is used in Antarctica alone. */
const ZONE_COUNTRIES: Record<string, string> = { 'Europe/Simferopol': 'UA', 'Etc/UTC': 'AQ' };

/** OpenStreetMap's time-zone borders, which include territorial waters. */
export function readTimeZones(): TimeZones {
  const index = readPackageJson<{ timezones: string[]; lookup: ZoneNode }>(
    'geo-tz/data/timezones.geojson.index.json',
  );
  const tiles = readPackageFile('geo-tz/data/timezones.geojson.geo.dat');
  const { zones } = readPackageJson<{ zones: Record<string, { countries: string[] }> }>(
    'moment-timezone/data/meta/latest.json',
  );
  return {
    root: index.lookup,
    quartersOf: (node) =>
      !node || Array.isArray(node) || 'pos' in node
        ? [node, node, node, node]
        : [node.c, node.d, node.b, node.a],
    filling: (tile) => (Array.isArray(tile) ? tile.map((zone) => index.timezones[zone]) : []),
    outlinesIn(tile): Outline[] {
      if (!tile || !('pos' in tile)) return [];
      const { features } = geobuf.decode(
        new Pbf(tiles.subarray(tile.pos, tile.pos + tile.len)),
      ) as FeatureCollection;
      return features.map(({ properties, geometry }) => ({
        code: String(properties?.tzid),
        polygons: polygonsOf(geometry),
      }));
    },
    countryOf: (zone) => ZONE_COUNTRIES[zone] ?? zones[zone].countries[0],
  };
}
