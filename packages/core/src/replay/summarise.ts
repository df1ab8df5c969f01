import { distanceKm, type Position } from '@milestones/atlas/distance';
import { COUNTED_COLUMNS, countedFixes, isPresent } from '../fixes/counted';
import { ALL_KINDS, KINDS } from '../records/kinds';
import type { Scope } from '../settings/account-settings';
import { insertRows, readColumns, type Columns } from '../storage/bulk';
import { E7, thresholdsOfText, type FixRow } from '../storage/fix-rows';
import { localDay, utcDay } from '../time/local-time';
import { AWAY_KM } from '../trips/find-trips';
import { pagesOfDays } from './pages';
import { bestOf, readSpans, rowOfSpan, type Span } from './spans';
import type { Stretch } from './stale';

const RULES = ALL_KINDS.map((kind) => KINDS[kind]);

interface OpenSpan extends Span {
  bests: number[];
  farthestKm: number;
}

const kmFrom = (home: Position | null, lat: number, lon: number): number =>
  home ? distanceKm(home.lat, home.lon, lat, lon) : 0;

const reopened = (span: Span, scope: Scope): OpenSpan => ({
  ...span,
  farthestKm: kmFrom(scope.homeOn(span.localDay), span.lat, span.lon),
  bests: ALL_KINDS.map((kind) => bestOf(span, kind)),
});

/** `fixes` are whole UTC days of counted fixes, in order, less those of the first day that `begun` sums up. */
function spansOf(
  fixes: Columns<Pick<FixRow, (typeof COUNTED_COLUMNS)[number]>>,
  begun: Span[],
  scope: Scope,
): Span[] {
  const spans = begun.map((span) => reopened(span, scope));
  const open = new Map(spans.map((span) => [span.track, span]));
  let today = { day: NaN, home: null as Position | null };
  let thresholds = { text: '', byKind: [0] };

  for (let at = 0; at < fixes.taken_at.length; at++) {
    const time = fixes.taken_at[at];
    const lat = fixes.lat_e7[at] / E7;
    const lon = fixes.lon_e7[at] / E7;
    const track = fixes.track[at];
    const area = fixes.area[at];
    const day = localDay(time, fixes.utc_offset_min[at]);
    if (day !== today.day) today = { day, home: scope.homeOn(day) };
    const km = kmFrom(today.home, lat, lon);
    const away = km > AWAY_KM;
    const text = fixes.thresholds[at];
    if (text !== thresholds.text) {
      thresholds = { text, byKind: RULES.map((rules) => rules.threshold(thresholdsOfText(text))) };
    }

    let span = open.get(track);
    if (span?.utcDay !== utcDay(time) || span.localDay !== day || span.area !== area || span.away !== away) {
      const previous = spans[spans.length - 1];
      span = {
        utcDay: utcDay(time),
        position: previous?.utcDay === utcDay(time) ? previous.position + 1 : 0,
        localDay: day,
        track,
        area,
        firstAt: time,
        lastAt: time,
        lat,
        lon,
        farthestKm: km,
        away,
        leftBehind: false,
        bests: RULES.map(() => -Infinity),
        thresholds: thresholds.byKind,
      };
      open.set(track, span);
      spans.push(span);
    }

    span.lastAt = time;
    if (km > span.farthestKm) {
      span.farthestKm = km;
      span.lat = lat;
      span.lon = lon;
    }
    if (span.thresholds !== thresholds.byKind)
      span.thresholds = span.thresholds.map((least, kind) => Math.min(least, thresholds.byKind[kind]));
    const altitudeM = (fixes.altitude_cm[at] ?? NaN) / 100;
    for (let kind = 0; kind < RULES.length; kind++) {
      const value = RULES[kind].value(lat, lon, altitudeM, scope.home);
      if (value > span.bests[kind]) span.bests[kind] = value;
    }
  }
  return spans;
}

/** Makes the spans of the days in a stretch again, telling `onPage` the time that it has come to. */
export async function summarise(
  scope: Scope,
  stretch: Stretch,
  onPage: (time: number) => void,
): Promise<void> {
  const { db } = scope;
  // A tracked fix comes after all that its day holds, so the day's spans go on from where they were.
  const held = await readSpans(db, utcDay(stretch.from), utcDay(stretch.from));
  const resumes = held.every((span) => span.lastAt < stretch.from);
  await db
    .deleteFrom('spans')
    .where('utc_day', '>=', utcDay(stretch.from))
    .where('utc_day', '<=', utcDay(stretch.to))
    .execute();

  let usual = { track: '', area: '', thresholds: '' };
  // Cutting pages by all present fixes reads only the index, where the counted ones would take the rows too.
  for await (const { from, to } of pagesOfDays(db.selectFrom('fixes').where(isPresent), stretch)) {
    const [begun, start] = resumes && from < stretch.from ? [held, stretch.from] : [[], from];
    const query = countedFixes(scope).where('taken_at', '>=', start).where('taken_at', '<=', to);
    const fixes = await readColumns(db, query.orderBy('taken_at').orderBy('id'), COUNTED_COLUMNS, usual);
    await insertRows(db, 'spans', spansOf(fixes, begun, scope).map(rowOfSpan));
    const last = fixes.track.length - 1;
    if (last >= 0)
      usual = { track: fixes.track[last], area: fixes.area[last], thresholds: fixes.thresholds[last] };
    onPage(to);
  }
}
