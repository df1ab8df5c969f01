import { distanceKm } from '../../src/distance';
import type { Near } from '../position-index';
import type { Town } from '../sources/towns';

const PEOPLE_PER_KM2 = 3500;
const SMALLEST_POPULATION = 500;
const CITY_WITH_DISTRICTS = 20_000;
/** GeoNames files many districts of cities this large as towns of their own. */
const GREAT_CITY = 400_000;

/** The radius of a round town of this population. */
export function townReachKm({ population }: Town): number {
  return Math.sqrt(Math.max(population, SMALLEST_POPULATION) / PEOPLE_PER_KM2 / Math.PI);
}

function isPartOf(town: Town, city: Town, reaches: number): boolean {
  if (town.country !== city.country || town.population >= city.population) return false;
  const sameDivisions = city.divisions.every(
    (code, level) => !code || !town.divisions[level] || code === town.divisions[level],
  );
  if (town.feature === 'PPLX')
    return sameDivisions || (reaches < 0.6 && town.divisions[0] === city.divisions[0]);
  if (city.population < GREAT_CITY || town.feature === 'PPLC' || town.feature === 'PPLA') return false;
  // A town known in more languages is the city, and its larger neighbour only an administrative area.
  if (town.otherNames.length > city.otherNames.length) return false;
  // In the US a county holds many separate towns. Only New York, which spans counties, has no county code.
  if (city.country === 'US' && city.divisions[1]) return false;
  return sameDivisions && reaches < 0.75;
}

/** The city of each town that is really a district. */
export function findDistricts(towns: Town[], near: Near<Town>): Map<Town, Town> {
  const found = new Map<Town, { city: Town; reaches: number }>();
  const cities = towns
    .filter((town) => town.population >= CITY_WITH_DISTRICTS && town.feature !== 'PPLX')
    .sort((a, b) => b.population - a.population);
  for (const city of cities) {
    if (found.has(city)) continue;
    for (const town of near(city, Infinity, 2 * townReachKm(city))) {
      const reaches = distanceKm(city.lat, city.lon, town.lat, town.lon) / townReachKm(city);
      if (isPartOf(town, city, reaches) && reaches < (found.get(town)?.reaches ?? Infinity)) {
        found.set(town, { city, reaches });
      }
    }
  }
  return new Map([...found].map(([town, { city }]) => [town, city]));
}
