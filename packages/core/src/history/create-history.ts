import type { Atlas } from '@milestones/atlas/atlas';
import { readSpots } from '../fixes/spots';
import { ALL_KINDS, type Kind } from '../records/kinds';
import { eventsOfRows, readOutdone } from '../records/read-events';
import type { EventRow } from '../records/stored-events';
import { visitsOfRows } from '../regions/read-visits';
import { daysOf, type Days } from '../replay/spans';
import { reading, type Scope } from '../settings/account-settings';
import type { Database } from '../storage/schema';
import { dateOfDay, dayOfDate, localDate } from '../time/local-time';
import type { History, HistoryEntry, HistoryFilter, HistoryPage, Parallel } from './history';

/** Each day's run of a kind as its best event, newest day first. SQLite takes bare columns from the row of the max. */
function readRuns(
  db: Database,
  days: Days,
  kind: Kind | undefined,
  most: number,
): Promise<(EventRow & { count: number })[]> {
  const runs = db
    .selectFrom('record_events')
    .select(['kind', 'local_day', 'taken_at', 'fix_id', 'utc_offset_min'])
    .select(({ fn }) => [fn.max('value').as('value'), fn.countAll<number>().as('count')])
    .where(({ between }) => between('local_day', days.first, days.last))
    .groupBy(['local_day', 'kind'])
    .orderBy('local_day', 'desc')
    .orderBy('kind', 'desc')
    .limit(Number.isFinite(most) ? most : -1);
  return (kind ? runs.where('kind', '=', kind) : runs).execute();
}

async function list(scope: Scope, atlas: Atlas, filter: HistoryFilter, limit: number): Promise<HistoryPage> {
  const { db } = scope;
  const { kind } = filter;
  const days = daysOf(filter);
  // A day has at most one run of each kind, so this many more finish the last day and show whether another follows.
  const runs = await readRuns(db, days, kind, limit + ALL_KINDS.length + 1);
  const outdone = (await readOutdone(scope)).filter((row) => !kind || row.kind === kind);
  const visits = kind ? [] : await db.selectFrom('region_visits').selectAll().execute();
  const crossings = kind ? [] : await db.selectFrom('crossings').selectAll().execute();

  const entryDays = [...runs, ...outdone, ...visits, ...crossings]
    .map((row) => row.local_day)
    .filter((day) => day >= days.first && day <= days.last)
    .sort((a, b) => b - a);
  const firstDay = entryDays[limit - 1] ?? days.first;
  const onPage = <Row extends { local_day: number }>(rows: Row[]): Row[] =>
    rows.filter((row) => row.local_day >= firstDay && row.local_day <= days.last);

  const entries: HistoryEntry[] = [];
  const shown = onPage([...runs, ...outdone.map((row) => ({ ...row, count: 1 }))]);
  (await eventsOfRows(scope, atlas.places, shown)).forEach((event, at) => {
    const date = localDate(event.spot);
    const key = event.standing === 'outdone' ? event.id : `record ${ALL_KINDS.indexOf(event.kind)} ${date}`;
    entries.push({ type: 'record', key, date, spot: event.spot, event, count: shown[at].count });
  });
  for (const visit of await visitsOfRows(db, atlas, onPage(visits))) {
    entries.push({ type: 'visit', key: visit.id, date: localDate(visit.spot), spot: visit.spot, visit });
  }
  const spotOf = await readSpots(
    db,
    atlas.places,
    onPage(crossings).map((row) => row.fix_id),
  );
  for (const { parallel, fix_id: fixId } of onPage(crossings)) {
    const spot = spotOf(fixId);
    entries.push({
      type: 'crossing',
      key: parallel,
      date: localDate(spot),
      spot,
      parallel: parallel as Parallel,
    });
  }

  const descending = (a: string, b: string): number => (a < b ? 1 : a > b ? -1 : 0);
  entries.sort(
    (a, b) => descending(a.date, b.date) || b.spot.takenAt - a.spot.takenAt || descending(b.key, a.key),
  );
  return { entries, next: entryDays.some((day) => day < firstDay) ? dateOfDay(firstDay - 1) : null };
}

export function createHistory(database: Database, atlas: Atlas): History {
  return {
    list: (filter, limit = Infinity) => reading(database, (scope) => list(scope, atlas, filter, limit)),

    unfold: (kind, date) =>
      reading(database, async (scope) => {
        const rows = await scope.db
          .selectFrom('record_events')
          .selectAll()
          .where('local_day', '=', dayOfDate(date))
          .where('kind', '=', kind)
          .orderBy('value', 'desc')
          .execute();
        return eventsOfRows(scope, atlas.places, rows);
      }),
  };
}
