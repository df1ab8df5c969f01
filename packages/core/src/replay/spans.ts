/**
 * Spans sum up the counted fixes in a few rows a day. Everything derived is found from them, and goes back to the
 * fixes only on the days that matter, so its cost follows the length of the history and not its density.
 */
import type { Position } from '@milestones/atlas/distance';
import { sql } from 'kysely';
import { ALL_KINDS, type Kind } from '../records/kinds';
import { readColumns } from '../storage/bulk';
import { E7 } from '../storage/fix-rows';
import type { Database, SpansTable } from '../storage/schema';
import { dayOfDate } from '../time/local-time';
import type { DateRange } from '../time/period';

export interface Span extends Position {
  utcDay: number;
  position: number;
  localDay: number;
  track: string;
  area: string;
  firstAt: number;
  lastAt: number;
  away: boolean;
  leftBehind: boolean;
  /** In the order of `ALL_KINDS`; read them with `bestOf` and `reachOf`. */
  bests: (number | null)[];
  /** The least that any of its fixes is judged by. */
  thresholds: readonly number[];
}

/** Days since 1970, both included. */
export interface Days {
  first: number;
  last: number;
}

const ANY_DAY = 1e7;

export const daysOf = ({ from, to }: DateRange = {}): Days => ({
  first: from ? dayOfDate(from) : -ANY_DAY,
  last: to ? dayOfDate(to) : ANY_DAY,
});

export const bestOf = (span: Span, kind: Kind): number => span.bests[ALL_KINDS.indexOf(kind)] ?? -Infinity;

/** No fix of the span can beat a record above this. */
export const reachOf = (span: Span, kind: Kind): number =>
  bestOf(span, kind) - span.thresholds[ALL_KINDS.indexOf(kind)];

export const rowOfSpan = (span: Span): SpansTable => ({
  utc_day: span.utcDay,
  position: span.position,
  local_day: span.localDay,
  track: span.track,
  area: span.area,
  first_at: span.firstAt,
  last_at: span.lastAt,
  lat_e7: Math.round(span.lat * E7),
  lon_e7: Math.round(span.lon * E7),
  away: span.away ? 1 : 0,
  left_behind: span.leftBehind ? 1 : 0,
  bests: JSON.stringify(span.bests),
  thresholds: JSON.stringify(span.thresholds),
});

const COLUMNS = [
  'utc_day',
  'position',
  'local_day',
  'track',
  'area',
  'first_at',
  'last_at',
  'lat_e7',
  'lon_e7',
  'away',
  'left_behind',
  'bests',
  'thresholds',
] as const;

/** The spans of some UTC days, in order of their first fix. */
export async function readSpans(db: Database, first = -ANY_DAY, last = ANY_DAY): Promise<Span[]> {
  const query = db.selectFrom('spans').where('utc_day', '>=', first).where('utc_day', '<=', last);
  const columns = await readColumns(db, query.orderBy('utc_day').orderBy('position'), COLUMNS);
  const parsed = (texts: string[]): number[][] => JSON.parse(`[${texts.join()}]`) as number[][];
  const [bests, thresholds] = [parsed(columns.bests), parsed(columns.thresholds)];
  return columns.utc_day.map((utcDay, at) => ({
    utcDay,
    position: columns.position[at],
    localDay: columns.local_day[at],
    track: columns.track[at],
    area: columns.area[at],
    firstAt: columns.first_at[at],
    lastAt: columns.last_at[at],
    lat: columns.lat_e7[at] / E7,
    lon: columns.lon_e7[at] / E7,
    away: columns.away[at] === 1,
    leftBehind: columns.left_behind[at] === 1,
    bests: bests[at],
    thresholds: thresholds[at],
  }));
}

/** Where the traveller was on some local days, leaving out any device that stayed at home. */
export async function readTravelledSpans(db: Database, { first, last }: Days): Promise<Span[]> {
  const spans = await readSpans(db, first - 1, last + 1);
  return spans.filter((span) => !span.leftBehind && span.localDay >= first && span.localDay <= last);
}

export type SpanBest = Pick<Span, 'localDay' | 'track' | 'firstAt' | 'lastAt'> & { best: number };

/** The same spans, with no more than one kind needs, and without those that have no value of it. */
export async function readSpanBests(db: Database, kind: Kind, { first, last }: Days): Promise<SpanBest[]> {
  // `->` hands the number on as it is written, where `->>` might round it.
  const best = sql.raw(`bests -> ${ALL_KINDS.indexOf(kind)}`);
  const { rows } = await sql<{ spans: string }>`
    select json_group_array(json_array(local_day, track, first_at, last_at, ${best})) as spans from spans
    where utc_day between ${first - 1} and ${last + 1}
      and local_day between ${first} and ${last} and not left_behind`.execute(db);
  return (JSON.parse(rows[0].spans) as [number, string, number, number, number | null][])
    .map((row) => ({ localDay: row[0], track: row[1], firstAt: row[2], lastAt: row[3], best: row[4] }))
    .filter((span): span is SpanBest => span.best !== null);
}
