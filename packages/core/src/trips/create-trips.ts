import type { Atlas } from '@milestones/atlas/atlas';
import { LIMITS } from '@milestones/protocol/limits';
import type { MarkValue } from '@milestones/protocol/marks';
import { tripId } from '../ids';
import { InputError } from '../input-error';
import type { Ledger } from '../ledger/ledger';
import { daysOf } from '../replay/spans';
import { reading } from '../settings/account-settings';
import type { Database, Tables } from '../storage/schema';
import { typedText } from '../text/typed-text';
import { dateOfDay } from '../time/local-time';
import type { DateRange } from '../time/period';
import { nameOfTrip, type Stop } from './stops';
import { readTripDetail } from './trip-detail';
import type { Trip, Trips } from './trips';

type TripRow = Tables['trips'];
type Title = MarkValue<'trips', 'title'> & { id: string };

function readTrips(db: Database, range?: DateRange): Promise<TripRow[]> {
  const { first, last } = daysOf(range);
  return db
    .selectFrom('trips')
    .selectAll()
    .where('to_day', '>=', first)
    .where('from_day', '<=', last)
    .orderBy('started_at', 'desc')
    .execute();
}

const findTrip = async (db: Database, id: string): Promise<TripRow | undefined> =>
  (await readTrips(db)).find((row) => tripId(row.started_at) === id);

/** The latest first, since that one wins where two named trips have become one. */
async function readTitles(db: Database): Promise<Title[]> {
  const rows = await db
    .selectFrom('marks')
    .select(['id', 'value'])
    .where('entity', '=', 'trips')
    .orderBy('stamp', 'desc')
    .execute();
  return rows.flatMap(({ id, value }) => (value === null ? [] : { ...(JSON.parse(value) as Title), id }));
}

const titlesOf = (row: TripRow, titles: readonly Title[]): Title[] =>
  titles.filter(({ from, to }) => from <= row.ended_at && to >= row.started_at);

export function createTrips(ledger: Ledger, atlas: Atlas): Trips {
  function tripOf(row: TripRow, titles: readonly Title[]): Trip {
    const stops = JSON.parse(row.stops) as Stop[];
    const [title] = titlesOf(row, titles);
    return {
      id: tripId(row.started_at),
      name: title?.name ?? nameOfTrip(stops, atlas.regions),
      renamed: title !== undefined,
      from: dateOfDay(row.from_day),
      to: dateOfDay(row.to_day),
      countries: JSON.parse(row.countries) as string[],
      centre: { lat: stops[0].lat, lon: stops[0].lon },
    };
  }

  return {
    list: (range) =>
      reading(ledger.db, async ({ db }) => {
        const titles = await readTitles(db);
        return (await readTrips(db, range)).map((row) => tripOf(row, titles));
      }),

    get: (id) =>
      reading(ledger.db, async (scope) => {
        const row = await findTrip(scope.db, id);
        if (!row) return null;
        const detail = await readTripDetail(scope, atlas.places, { from: row.started_at, to: row.ended_at });
        return { ...tripOf(row, await readTitles(scope.db)), ...detail };
      }),

    async rename(id, typed) {
      const name = typedText(typed, LIMITS.nameLength, 'name');
      await ledger.write(async (write) => {
        const row = await findTrip(write.db, id);
        if (!row) throw new InputError('This trip is no longer in your history.');
        if (name)
          return write.setMark('trips', id, 'title', { name, from: row.started_at, to: row.ended_at });
        for (const title of titlesOf(row, await readTitles(write.db)))
          await write.setMark('trips', title.id, 'title', null);
      });
    },

    async daysAway(range) {
      const { first, last } = daysOf(range);
      const days = new Set<number>();
      for (const row of await readTrips(ledger.db, range)) {
        for (let day = Math.max(first, row.from_day); day <= Math.min(last, row.to_day); day++) days.add(day);
      }
      return days.size;
    },
  };
}
