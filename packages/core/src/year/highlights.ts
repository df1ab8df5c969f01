import { sql } from 'kysely';
import { isCounted } from '../fixes/counted';
import { tripId } from '../ids';
import { daysOf } from '../replay/spans';
import { reading } from '../settings/account-settings';
import type { Journal } from '../journal';
import type { DateRange } from '../time/period';

/** A fix read from a photo, which stands for one day of a trip. */
export interface Highlight {
  tripId: string;
  fixId: string;
}

/**
 * The best first. Nothing here looks at a picture: a day counts for as much as it was photographed, and every trip
 * has its best day before any has its second.
 */
export function readHighlights({ ledger }: Journal, range: DateRange): Promise<Highlight[]> {
  const { first, last } = daysOf(range);
  const photosOfSpan = sql`fixes indexed by fixes_from_photos
    where deleted = 0 and source = 'photo' and taken_at between first_at and last_at`;
  return reading(ledger.db, async ({ db, countFlights }) => {
    // Beside max(), SQLite gives the other columns of the row that has it.
    const { rows } = await sql<{ trip: number; fix_id: string }>`
      with photographed as materialized (
        select local_day,
          (select max(started_at) from trips where started_at <= first_at and ended_at >= last_at) as trip,
          (select count(*) from ${photosOfSpan}) as photos,
          (select id from ${photosOfSpan} and track = spans.track and ${isCounted(countFlights)}
            order by taken_at desc limit 1) as fix_id
        from spans
        where utc_day between ${first - 1} and ${last + 1} and local_day between ${first} and ${last} and away
      ), days as (
        select trip, local_day, fix_id, max(photos) as photos from photographed
        where trip is not null and fix_id is not null group by trip, local_day
      )
      select trip, fix_id from days
      order by row_number() over (partition by trip order by photos desc, local_day), photos desc, local_day
    `.execute(db);
    return rows.map((row) => ({ tripId: tripId(row.trip), fixId: row.fix_id }));
  });
}
