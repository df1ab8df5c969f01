import type { Bounds, Place } from './atlas';
import { aroundBox, PLACE_COLUMNS, PLACES_AROUND_BOX, type Gazetteer, type PlaceRow } from './gazetteer';
import { LARGE_TOWN, UNITS_PER_DEGREE } from './gazetteer-format';

function largestFrom(places: string, leastPopulation: number): string {
  return `
    SELECT ${PLACE_COLUMNS} FROM ${places} CROSS JOIN localities ON localities.id = locality
    WHERE population >= ${leastPopulation} AND lat BETWEEN ? AND ? AND (lon >= ?) + (lon <= ?) >= ?
    ORDER BY population DESC LIMIT ?`;
}

const LARGE_TOWNS = largestFrom('places INDEXED BY large_towns', LARGE_TOWN);
const ALL_TOWNS = largestFrom(PLACES_AROUND_BOX, 1);
const WELL_KNOWN = `
  SELECT ${PLACE_COLUMNS}
  FROM well_known CROSS JOIN places ON places.id = place CROSS JOIN localities ON localities.id = locality`;

export async function townsIn(gazetteer: Gazetteer, bounds: Bounds, limit: number): Promise<Place[]> {
  const { south, west, north, east } = bounds;
  const sidesToMeet = west <= east ? 2 : 1;
  const filter = [...[south, north, west, east].map((side) => side * UNITS_PER_DEGREE), sidesToMeet, limit];
  // A box with too few large towns is small or thinly settled, so reading all of it is cheap.
  const large = await gazetteer.all<PlaceRow>(LARGE_TOWNS, filter);
  const rows =
    large.length < limit
      ? await gazetteer.all<PlaceRow>(ALL_TOWNS, [...aroundBox(bounds), ...filter])
      : large;
  return rows.map(gazetteer.toPlace);
}

export async function wellKnown(gazetteer: Gazetteer): Promise<Place[]> {
  return (await gazetteer.all<PlaceRow>(WELL_KNOWN, [])).map(gazetteer.toPlace);
}
