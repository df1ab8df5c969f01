import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import type { PlaceKind } from '../../src/atlas';
import { ATLAS_FOLDER } from './package-files';

export interface NotablePlace {
  name: string;
  otherNames: string[];
  kind: PlaceKind;
  lat: number;
  lon: number;
  /** Two or more for a place on a border, none for one in the ocean. */
  countries: string[];
  /** The town that it is in or near. Null in the wilderness. */
  town: string | null;
  elevationM: number | null;
  /** How far from its point a person is still there, if not the usual for its kind. With 0 it is only searched for. */
  reachKm: number | null;
}

export function readNotablePlaces(): NotablePlace[] {
  const text = readFileSync(join(ATLAS_FOLDER, 'data/notable-places.csv'), 'utf8');
  const { data, errors } = Papa.parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: true,
    comments: '#',
    delimiter: ',',
  });
  if (errors.length)
    throw new Error(`notable-places.csv, entry ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
  return data.map((row) => ({
    name: row.name,
    otherNames: row.other_names.split('|').filter(Boolean),
    kind: row.kind as PlaceKind,
    lat: Number(row.lat),
    lon: Number(row.lon),
    countries: row.country.split('|').filter(Boolean),
    town: row.town || null,
    elevationM: row.elevation_m ? Number(row.elevation_m) : null,
    reachKm: row.reach_km ? Number(row.reach_km) : null,
  }));
}
