import type { Region, RegionLevel } from '@milestones/atlas/atlas';
import type { Journal } from '../journal';
import { links } from '../links';
import type { Notice } from '../ports/notifications';
import { KINDS } from '../records/kinds';
import type { EventRow } from '../records/stored-events';
import { countRegions } from '../regions/regions';
import type { Units } from '../settings/settings';
import type { Format } from '../text/format';
import { listOf } from '../text/list';
import { sharedFormat } from '../text/shared-format';
import { dayOfDate } from '../time/local-time';
import { rangeOfPeriod, type Period } from '../time/period';
import { recordsSetIn } from '../year/records-set';
import { isYear } from './periods';

const MOST_NAMES = 4;
const LEVELS: readonly RegionLevel[] = ['country', 'us_state', 'continent'];

export const summaryId = (period: Period): string => `summary-${period}`;

function recordsLine(events: EventRow[], format: Format): string | null {
  const named = events.map(({ kind, value }) => `${KINDS[kind].shortTitle} ${format.value(kind, value)}`);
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
  const lines = [
    recordsLine(await recordsSetIn(db, { first, last }), format),
    regionsLine(regions, format),
  ].filter(Boolean);
  if (lines.length === 0) return null;

  return {
    id: summaryId(period),
    title: `Your ${format.period(period)}`,
    body: lines.join('\n'),
    link: isYear(period) ? links.year(Number(period)) : links.history(period),
    sound: true,
  };
}
