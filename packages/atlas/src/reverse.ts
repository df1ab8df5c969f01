import type { Bounds, Place, PlaceKind } from './atlas';
import { distanceKm, isOnEarth, KM_PER_DEGREE } from './distance';
import { aroundBox, PLACE_COLUMNS, PLACES_AROUND_BOX, type Gazetteer, type PlaceRow } from './gazetteer';
import { PLACE_KINDS, RANGE_KM, UNITS_PER_DEGREE } from './gazetteer-format';

/** A town is wider than its homes suggest: this much is added to its reach when no town holds the point. */
const OUTSKIRTS_KM = 3;
const PRECEDENCE: Partial<Record<PlaceKind, number>> = { airport: 0.1, town: 1, park: 2 };
const HALF_TURN = 180 * UNITS_PER_DEGREE;
/** The difference in longitude, the short way round. */
const EASTWARD = `(${HALF_TURN} - abs(${HALF_TURN} - abs(lon - ?)))`;

// SQLite ranks by a flat distance, so that only a few rows cross into JavaScript.
const NEARBY = `
  SELECT ${PLACE_COLUMNS}, reach
  FROM ${PLACES_AROUND_BOX} CROSS JOIN localities ON localities.id = locality
  WHERE reach > 0 AND country IS ? AND us_state IS ?
  ORDER BY ((lat - ?) * (lat - ?) + ? * ${EASTWARD} * ${EASTWARD}) / (1.0 * reach * reach)
  LIMIT 12`;

interface Candidate {
  row: PlaceRow;
  km: number;
  reachKm: number;
}

function boxAround(lat: number, lon: number): Bounds {
  const tall = RANGE_KM / KM_PER_DEGREE;
  const poleward = Math.min(90, Math.abs(lat) + tall);
  const wide = tall / Math.cos((poleward * Math.PI) / 180);
  const wrap = (degrees: number): number => ((degrees + 540) % 360) - 180;
  const [west, east] = wide < 180 ? [wrap(lon - wide), wrap(lon + wide)] : [-180, 180];
  return { south: lat - tall, west, north: lat + tall, east };
}

/**
 * Lower is better. First comes a sight or an airport that holds the point, then a town that does, then a park,
 * and last the town that is nearest for its size.
 */
function rank({ row, km, reachKm }: Candidate): number {
  const kind = PLACE_KINDS[row.kind];
  if (km <= reachKm) return km / reachKm + (PRECEDENCE[kind] ?? 0);
  return kind === 'town' && km <= RANGE_KM ? 3 + km / (reachKm + OUTSKIRTS_KM) : Infinity;
}

export async function reverse(gazetteer: Gazetteer, lat: number, lon: number): Promise<Place | null> {
  if (!isOnEarth(lat, lon)) return null;
  const { country, usState } = gazetteer.borders.locate(lat, lon);
  const [y, x] = [lat * UNITS_PER_DEGREE, lon * UNITS_PER_DEGREE];
  const narrowing = Math.cos((lat * Math.PI) / 180) ** 2;
  const rows = await gazetteer.all<PlaceRow & { reach: number }>(NEARBY, [
    ...aroundBox(boxAround(lat, lon)),
    ...[country, usState],
    ...[y, y, narrowing, x, x],
  ]);

  let best: PlaceRow | null = null;
  let bestRank = Infinity;
  for (const row of rows) {
    const km = distanceKm(lat, lon, row.lat / UNITS_PER_DEGREE, row.lon / UNITS_PER_DEGREE);
    const rowRank = rank({ row, km, reachKm: row.reach / 1000 });
    if (rowRank < bestRank) [best, bestRank] = [row, rowRank];
  }
  if (!best) return null;
  const place = gazetteer.toPlace(best);
  // A district answers with its city.
  return place.kind === 'town' ? { ...place, name: place.city ?? place.name } : place;
}
