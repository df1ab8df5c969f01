import type { AtlasFiles, Borders, Bounds, Place, RegionCatalog } from './atlas';
import { bandOf, ID_SLACK, IDS_PER_BAND, PLACE_KINDS, stepOf, UNITS_PER_DEGREE } from './gazetteer-format';
import { onFirstUse } from './on-first-use';

/** Of `places` joined with `localities`. */
export const PLACE_COLUMNS = 'places.id, name, kind, lat, lon, elevation, city, state, country';

export interface PlaceRow {
  id: number;
  name: string;
  kind: number;
  lat: number;
  lon: number;
  elevation: number | null;
  city: string | null;
  state: string | null;
  country: string | null;
}

/** What every place lookup works with. */
export interface Gazetteer {
  borders: Borders;
  regions: RegionCatalog;
  all<Row>(sql: string, parameters: readonly unknown[]): Promise<Row[]>;
  toPlace: (row: PlaceRow) => Place;
}

export function createGazetteer(files: AtlasFiles, borders: Borders, regions: RegionCatalog): Gazetteer {
  const database = onFirstUse(() => files.openGazetteer());
  return {
    borders,
    regions,
    all: async (sql, parameters) => (await database()).all(sql, parameters),
    toPlace: (row) => ({
      lat: row.lat / UNITS_PER_DEGREE,
      lon: row.lon / UNITS_PER_DEGREE,
      name: row.name,
      city: row.city ?? (PLACE_KINDS[row.kind] === 'town' ? row.name : null),
      state: row.state,
      country: row.country && regions.get('country', row.country).name,
      countryCode: row.country,
      kind: PLACE_KINDS[row.kind],
      elevationM: row.elevation,
    }),
  };
}

/** A FROM clause for the places in a box and a few around it. Takes its parameters from `aroundBox`. */
export const PLACES_AROUND_BOX = `
  (WITH RECURSIVE bands(band) AS (SELECT ? UNION ALL SELECT band + 1 FROM bands WHERE band < ?)
   SELECT band * ${IDS_PER_BAND} + column1 AS first_id, band * ${IDS_PER_BAND} + column2 AS last_id
   FROM bands, (VALUES (?, ?), (?, ?)))
  CROSS JOIN places ON places.id BETWEEN first_id AND last_id`;

export function aroundBox({ south, west, north, east }: Bounds): number[] {
  const bands = [bandOf(Math.max(-90, south)), bandOf(Math.min(90, north))];
  const span = (from: number, to: number): number[] => [stepOf(from), stepOf(to) + ID_SLACK];
  const nothing = [1, 0];
  return west <= east
    ? [...bands, ...span(Math.max(-180, west), Math.min(180, east)), ...nothing]
    : [...bands, ...span(west, 180), ...span(-180, east)];
}
