import type { Atlas } from '@milestones/atlas/atlas';
import { isOnEarth } from '@milestones/atlas/distance';
import { LIMITS } from '@milestones/protocol/limits';
import { eventId, fixId } from '../ids';
import { InputError } from '../input-error';
import type { JournalPorts } from '../journal';
import type { Ledger, Undo, Write } from '../ledger/ledger';
import { setUndoably } from '../ledger/undoable';
import { ALL_KINDS } from '../records/kinds';
import { readScope, reading } from '../settings/account-settings';
import { readMark, readMarks } from '../storage/marks';
import type { Database } from '../storage/schema';
import { sharedFormat } from '../text/shared-format';
import { typedText } from '../text/typed-text';
import { DAY_MS, MINUTE_MS, localDate, localDay } from '../time/local-time';
import { today } from '../time/zones';
import type { Alerts } from '../tracking/alerts';
import { handTrack } from './track-names';
import { isPresent } from './counted';
import type { Correction, Fixes, ManualEntry } from './fixes';
import { eachCounted, listSetAside } from './list-fixes';
import { admit } from './reading';
import { rememberFix } from './remember-fix';
import type { Spot } from './spot';
import { readSpots } from './spots';
import { checkedAltitude, timeOnDate } from './typed-fix';

/** Adding a place again is the user's word that they were there, whatever they said before. */
async function clearDismissals(write: Write, id: string): Promise<void> {
  const events = ALL_KINDS.map((kind) => eventId(id, kind));
  for (const event of (await readMarks(write.db, 'record_events', 'dismissal', events)).keys()) {
    await write.setMark('record_events', event, 'dismissal', null);
  }
  if (await readMark(write.db, 'fix_edits', id, 'verdict'))
    await write.setMark('fix_edits', id, 'verdict', null);
}

export function createFixes(
  ledger: Ledger,
  atlas: Atlas,
  alerts: Alerts,
  { clock, system }: JournalPorts,
): Fixes {
  const { borders, places } = atlas;

  async function findSpot(db: Database, id: string): Promise<Spot | null> {
    const row = await db
      .selectFrom('fixes')
      .select('id')
      .where('id', '=', id)
      .where(isPresent)
      .executeTakeFirst();
    return row ? (await readSpots(db, places, [id]))(id) : null;
  }

  /** Marks only what differs, so that saving a form never overrides another phone's change to the rest. */
  async function correct(write: Write, id: string, correction: Correction): Promise<void> {
    const spot = await findSpot(write.db, id);
    if (!spot) throw new InputError('This place is no longer in your history.');
    if (correction.placeName !== undefined) {
      const name = typedText(correction.placeName, LIMITS.nameLength, 'placeName');
      if (name !== spot.placeName) await write.setMark('fix_edits', id, 'placeName', name);
    }
    if (correction.altitudeM !== undefined && correction.altitudeM !== spot.altitudeM) {
      await write.setMark('fix_edits', id, 'altitude', {
        altitudeM: await altitudeOf(write.db, correction.altitudeM),
      });
    }
    if (correction.date !== undefined && correction.date !== localDate(spot)) {
      const { takenAt, utcOffsetMin } = spot;
      const timeOfDayMs = takenAt + utcOffsetMin * MINUTE_MS - localDay(takenAt, utcOffsetMin) * DAY_MS;
      const time = timeOnDate({ ...spot, date: correction.date, timeOfDayMs }, borders, clock);
      await write.setMark('fix_edits', id, 'time', time);
    }
  }

  async function altitudeOf(db: Database, typed: number | null): Promise<number | null> {
    const { countFlights, units } = await readScope(db);
    return checkedAltitude(typed, countFlights, sharedFormat(system.locale(), units));
  }

  async function add(write: Write, entry: ManualEntry): Promise<{ fixId: string; undo: Undo }> {
    const { lat, lon, date, placeName } = entry;
    const altitudeM = await altitudeOf(write.db, entry.altitudeM ?? null);
    const time = isOnEarth(lat, lon) ? timeOnDate(entry, borders, clock).takenAt : null;
    const measured = admit({ lat, lon, time, altitudeM }, 'manual', borders, time ?? 0);
    if (typeof measured === 'string') throw new InputError('Those coordinates are not a place.', 'place');

    const id = fixId(measured.takenAt, measured.lat, measured.lon);
    const putBack = await rememberFix(write.db, id);
    const isRepeat = (await findSpot(write.db, id)) !== null;
    // A repeat's altitude goes in as a correction alone, since a measurement cannot be taken back.
    await write.addFixes([isRepeat ? { ...measured, altitudeM: null } : measured], {
      source: 'manual',
      track: handTrack(write.stamp()),
      importId: null,
    });
    await clearDismissals(write, id);
    // The same place on the same date is the same fix, which may hold other values from before.
    await correct(write, id, { date, placeName, altitudeM: altitudeM ?? (isRepeat ? undefined : null) });
    return { fixId: id, undo: async () => void (await ledger.write(putBack)) };
  }

  return {
    async addByHand(entry) {
      // Filling in the past is as quiet as an import.
      const onCommit = entry.date >= today(clock) ? alerts.announce : undefined;
      const { result, news } = await ledger.write((write) => add(write, entry), { onCommit });
      return { ...news, ...result };
    },

    get: (id) => reading(ledger.db, ({ db }) => findSpot(db, id)),

    async correct(id, correction) {
      await ledger.write((write) => correct(write, id, correction));
    },

    neverHere: (id) =>
      setUndoably(ledger, { entity: 'fix_edits', id, field: 'verdict' }, () => 'never' as const),
    countAnyway: (id) =>
      setUndoably(ledger, { entity: 'fix_edits', id, field: 'verdict' }, () => 'count' as const),
    setAside: (page) => reading(ledger.db, (scope) => listSetAside(scope, places, page)),
    eachCounted: async (take) => eachCounted(await readScope(ledger.db), take),
  };
}
