import type { Region, RegionLevel } from '@milestones/atlas/atlas';
import { sql } from 'kysely';
import type { Journal } from '../journal';
import { links } from '../links';
import type { Notice } from '../ports/notifications';
import { ALL_KINDS, KINDS } from '../records/kinds';
import { countRegions } from '../regions/regions';
import type { Units } from '../settings/settings';
import type { Database } from '../storage/schema';
import type { Format } from '../text/format';
import { listOf } from '../text/list';
import { sharedFormat } from '../text/shared-format';
import { DAY_MS, dayOfDate } from '../time/local-time';
import { rangeOfPeriod, type Period } from '../time/period';
import { isYear } from './periods';

const MOST_NAMES = 4;
const LEVELS: readonly RegionLevel[] = ['country', 'us_state', 'continent'];

export const summaryId = (period: Period): string => `summary-${period}`;

/** A road trip beats one kind hundreds of times, so each kind counts once, by its last and therefore best event. */
async function recordsLine(
  db: Database,
  first: number,
  last: number,
  format: Format,
): Promise<string | null> {
  const { rows } = await sql<{ best: number | null }>`
    select (
      select value from record_events
      where kind = kinds.value and taken_at between ${(first - 1) * DAY_MS} and ${(last + 2) * DAY_MS}
        and local_day between ${first} and ${last}
      order by taken_at desc, fix_id desc limit 1
    ) as best from json_each(${JSON.stringify(ALL_KINDS)}) as kinds order by kinds.key`.execute(db);
  const named = ALL_KINDS.flatMap((kind, index) => {
    const { best } = rows[index];
    return best === null ? [] : `${KINDS[kind].shortTitle} ${format.value(kind, best)}`;
  });
  return named.length === 0 ? null : `${format.count(named.length, 'new record')}: ${named.join(' · ')}`;
}

function regionsLine(regions: Region[], format: Format): string | null {
  if (regions.length === 0) return null;
  const { countries, territories, usStates, continents } = countRegions(
    regions.map((region) => ({ region })),
  );
  const counts = [
    countries > 0 && format.count(countries, 'new country', 'new countries'),
    territories > 0 && format.count(territories, 'new territory', 'new territories'),
    usStates > 0 && format.count(usStates, 'new state'),
    continents > 0 && format.count(continents, 'new continent'),
  ].filter((count) => count !== false);
  const names = LEVELS.flatMap((level) => regions.filter((region) => region.level === level)).map(
    ({ name }) => name,
  );
  // The District of Columbia is in none of the counts.
  return `${listOf(counts) || 'First visit'}: ${listOf(names, MOST_NAMES)}`;
}

/** What was new in a period, by when the user was there. Null if nothing was. */
export async function readSummary(journal: Journal, period: Period, units: Units): Promise<Notice | null> {
  const { db } = journal.ledger;
  const format = sharedFormat(journal.ports.system.locale(), units);
  const { from, to } = rangeOfPeriod(period);
  const [first, last] = [dayOfDate(from), dayOfDate(to)];

  const visits = await db
    .selectFrom('region_visits')
    .select(['level', 'code'])
    .where((where) => where.between('local_day', first, last))
    .orderBy('taken_at')
    .execute();
  const regions = visits.map(({ level, code }) => journal.atlas.regions.get(level, code));
  const lines = [await recordsLine(db, first, last, format), regionsLine(regions, format)].filter(Boolean);
  if (lines.length === 0) return null;

  return {
    id: summaryId(period),
    title: `Your ${format.period(period)}`,
    body: lines.join('\n'),
    link: isYear(period) ? links.year(Number(period)) : links.history(period),
    sound: true,
  };
}
