import type { Atlas } from '@milestones/atlas/atlas';
import { firstCounted } from '../fixes/counted';
import { readSpots } from '../fixes/spots';
import { eventId, visitId } from '../ids';
import type { JournalPorts } from '../journal';
import type { Ledger, News } from '../ledger/ledger';
import { oneAtATime } from '../one-at-a-time';
import type { Notice } from '../ports/notifications';
import { ALL_KINDS, type Kind } from '../records/kinds';
import { standingEvents } from '../records/stored-events';
import { countRegions } from '../regions/regions';
import type { Settings } from '../settings/settings';
import { deviceState } from '../storage/device-state';
import type { Database } from '../storage/schema';
import type { Format } from '../text/format';
import { sharedFormat } from '../text/shared-format';
import { localDate, type LocalDate } from '../time/local-time';
import { recordsNotice, regionNotice, type NewRecord } from './notices';

export interface Alerts {
  /** Tells the user of this news, and of whatever was held and still stands. While in doubt, it holds all of it. */
  announce(news: News, isInDoubt?: () => Promise<boolean>): Promise<void>;
}

interface Waiting {
  eventIds: string[];
  visitIds: string[];
}

const NOTHING: Waiting = { eventIds: [], visitIds: [] };
// Only a kind's last event is ever announced, so older ones matter only while the later may be withdrawn.
const MOST_HELD = 200;

const held = deviceState('held-alerts', NOTHING);
const lastSounded = deviceState<Partial<Record<Kind, LocalDate>>>('sounded-alerts', {});

export function createAlerts(
  { ledger, atlas, settings }: { ledger: Ledger; atlas: Atlas; settings: Settings },
  { notifications, system }: JournalPorts,
): Alerts {
  const { db } = ledger;

  const adding = (waiting: Waiting, news: News): Waiting => ({
    eventIds: [
      ...waiting.eventIds,
      ...news.records.flatMap(({ eventId, first }) => (first ? [] : eventId)),
    ].slice(-MOST_HELD),
    visitIds: [
      ...new Set([
        ...waiting.visitIds,
        ...news.regions.map(({ region }) => visitId(region.level, region.code)),
      ]),
    ],
  });
  const isEmpty = ({ eventIds, visitIds }: Waiting): boolean => eventIds.length + visitIds.length === 0;

  async function stillStanding(db: Database, eventIds: string[]): Promise<NewRecord[]> {
    const standing = await standingEvents(db);
    const events = ALL_KINDS.flatMap((kind) => standing[kind] ?? [])
      .map((row) => ({ ...row, id: eventId(row.fix_id, row.kind) }))
      .filter(({ id }) => eventIds.includes(id));
    const spotOf = await readSpots(
      db,
      atlas.places,
      events.map((event) => event.fix_id),
    );
    return events.map((event) => ({ ...event, spot: spotOf(event.fix_id) }));
  }

  async function ofRecords(eventIds: string[], format: Format): Promise<Notice[]> {
    if (eventIds.length === 0) return [];
    const events = await db.connection().execute((connection) => stillStanding(connection, eventIds));
    if (events.length === 0) return [];
    const sounded = await lastSounded.get(db);
    const dayOf = (event: NewRecord): [Kind, LocalDate] => [event.kind, localDate(event.spot)];
    const sound = events.map(dayOf).some(([kind, date]) => sounded[kind] !== date);
    if (sound) await lastSounded.set(db, { ...sounded, ...Object.fromEntries(events.map(dayOf)) });
    return [recordsNotice(events, sound, format, atlas.regions)];
  }

  async function ofRegions(visitIds: string[], countFlights: boolean, format: Format): Promise<Notice[]> {
    if (visitIds.length === 0) return [];
    const first = await firstCounted({ db, countFlights });
    const visits = (await db.selectFrom('region_visits').selectAll().execute()).map((row) => ({
      id: visitId(row.level, row.code),
      region: atlas.regions.get(row.level, row.code),
      fixId: row.fix_id,
    }));
    return visits
      .filter(({ id, fixId }) => visitIds.includes(id) && fixId !== first?.id)
      .map((visit) => regionNotice(visit, countRegions(visits), format));
  }

  async function announce(news: News, isInDoubt?: () => Promise<boolean>): Promise<void> {
    const before = await held.get(db);
    const due = adding(before, news);
    if (isEmpty(due)) return;
    if (await isInDoubt?.()) return held.set(db, due);
    if (!isEmpty(before)) await held.set(db, NOTHING);
    const { notifyRecords, units, countFlights } = await settings.get();
    if (!notifyRecords) return;
    const format = sharedFormat(system.locale(), units);
    const notices = [
      ...(await ofRegions(due.visitIds, countFlights, format)),
      ...(await ofRecords(due.eventIds, format)),
    ];
    for (const notice of notices) await notifications.show(notice);
  }

  async function forget(): Promise<void> {
    await Promise.all([notifications.withdrawAll(), held.set(db, NOTHING), lastSounded.set(db, {})]);
  }

  // An alert that is on its way when everything is erased must not appear after the rest were withdrawn.
  const inTurn = oneAtATime((task: () => Promise<void>) => task());
  ledger.subscribe(({ erased }) => (erased ? inTurn(forget) : undefined));
  return { announce: (news, isInDoubt) => inTurn(() => announce(news, isInDoubt)) };
}
