import type { PlaceLookup } from '@milestones/atlas/atlas';
import { distanceKm } from '@milestones/atlas/distance';
import { sql } from 'kysely';
import { isCounted } from '../fixes/counted';
import { readSpots } from '../fixes/spots';
import { ALL_KINDS } from '../records/kinds';
import { eventsOfRows } from '../records/read-events';
import { standingEvents } from '../records/stored-events';
import type { Stretch } from '../replay/stale';
import type { Scope } from '../settings/account-settings';
import { E7, type FixRow } from '../storage/fix-rows';
import { localDay } from '../time/local-time';
import { AWAY_KM } from './find-trips';
import type { TripDetail } from './trips';

const ROUTE = { probes: 1200, most: 400 };
const PHOTOS = { probes: 200, most: 24 };

type Sampled = Pick<FixRow, 'id' | 'lat_e7' | 'lon_e7' | 'taken_at' | 'utc_offset_min'>;

/** Keeps the first and the last. */
const spread = <T>(items: T[], most: number): T[] =>
  items.length <= most
    ? items
    : Array.from({ length: most }, (_, at) => items[Math.round((at * (items.length - 1)) / (most - 1))]);

/** Takes the first fix after each of some evenly spaced times, so that a long trip costs no more than a short one. */
async function sample(scope: Scope, { from, to }: Stretch, of: typeof ROUTE): Promise<Sampled[]> {
  const times = Array.from({ length: of.probes + 1 }, (_, at) =>
    Math.round(from + ((to - from) * at) / of.probes),
  );
  const fixes =
    of === PHOTOS ? sql`fixes indexed by fixes_from_photos where source = 'photo' and` : sql`fixes where`;
  const { rows } = await sql<Sampled>`
    select id, lat_e7, lon_e7, taken_at, utc_offset_min from fixes where row in (
      select (
        select row from ${fixes} ${isCounted(scope.countFlights)} and taken_at between times.value and ${to}
        order by taken_at limit 1
      ) from json_each(${JSON.stringify(times)}) as times
    ) order by taken_at`.execute(scope.db);
  const away = rows.filter((row) => {
    const home = scope.homeOn(localDay(row.taken_at, row.utc_offset_min));
    return home && distanceKm(home.lat, home.lon, row.lat_e7 / E7, row.lon_e7 / E7) > AWAY_KM;
  });
  return spread(away, of.most);
}

export async function readTripDetail(
  scope: Scope,
  places: PlaceLookup,
  times: Stretch,
): Promise<Pick<TripDetail, 'route' | 'records' | 'photoSpots'>> {
  const route = await sample(scope, times, ROUTE);
  const photos = (await sample(scope, times, PHOTOS)).map(({ id }) => id);
  const standing = await standingEvents(scope.db, times.to + 1);
  const set = ALL_KINDS.flatMap((kind) => standing[kind] ?? []).filter(
    (event) => event.taken_at >= times.from,
  );
  return {
    route: route.map((row) => ({ lat: row.lat_e7 / E7, lon: row.lon_e7 / E7 })),
    records: await eventsOfRows(scope, places, set),
    photoSpots: photos.map(await readSpots(scope.db, places, photos)),
  };
}
