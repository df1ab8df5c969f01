import { ALL_KINDS } from '@milestones/core/records/kinds';
import type { RecordEvent } from '@milestones/core/records/records';
import { idOf, jpegOf, measurementOf, PHOTO } from './facts';
import type { SyncingPhone } from './syncing-phone';

/** Gives a whole number below the one given. */
export type Roll = (sides: number) => number;

type Action = (phone: SyncingPhone, roll: Roll) => Promise<unknown>;

// Few places, days and ids, so that the devices keep writing to the same rows.
const PLACES = [
  { lat: 40.015, lon: -105.27, label: 'Boulder' },
  { lat: 48.857, lon: 2.352, label: 'Paris' },
  { lat: 64.146, lon: -21.942, label: 'Reykjavík' },
  { lat: -33.925, lon: 18.424, label: 'Cape Town' },
  { lat: 35.676, lon: 139.65, label: 'Tokyo' },
];
const DAYS = 20;
const IDS = 3;

const onRecord =
  (act: (phone: SyncingPhone, event: RecordEvent, roll: Roll) => Promise<unknown>): Action =>
  async (phone, roll) => {
    const event = (await phone.journal.records.current())[ALL_KINDS[roll(ALL_KINDS.length)]];
    if (event) await act(phone, event, roll);
  };

export const importFixes: Action = ({ journal }, roll) => {
  const measurements = Array.from({ length: 1 + roll(4) }, () => {
    const day = roll(DAYS);
    const { lat, lon } = PLACES[day % PLACES.length];
    return measurementOf(day * 240, { lat: Math.round(lat * 10 + day) / 10, lon, accuracyM: 5 + roll(20) });
  });
  const importId = idOf(roll(IDS));
  return journal.ledger.write((write) =>
    write.addFixes(measurements, { source: 'file', track: importId, importId }),
  );
};

export const USER_ACTIONS: Record<string, Action> = {
  importFixes,
  undoImport: ({ journal }, roll) => journal.ledger.write((write) => write.removeImport(idOf(roll(IDS)))),
  changeHome: ({ journal }, roll) => journal.settings.update({ home: PLACES[roll(PLACES.length)] }),
  changeUnits: ({ journal }, roll) => journal.settings.update({ units: roll(2) ? 'metric' : 'imperial' }),
  writeNote: onRecord(({ journal }, { id }, roll) =>
    journal.records.setNote(id, roll(4) ? `Note ${roll(1000)}` : ''),
  ),
  correctAltitude: onRecord(({ journal }, { spot }, roll) =>
    journal.fixes.correct(spot.fixId, { altitudeM: roll(4000) }),
  ),
  deleteRecord: onRecord(({ journal }, { id }) => journal.records.remove(id)),
  async deleteVisit({ journal }, roll) {
    const visits = await journal.regions.visits();
    const region = visits.at(roll(visits.length))?.region;
    if (region) await journal.regions.remove(region.level, region.code);
  },
  attachPhoto: onRecord(({ journal, thumbnails }, event, roll) =>
    journal.ledger.write(async (write) => {
      const photo = roll(IDS);
      await thumbnails.write(idOf(photo), jpegOf(photo));
      await write.setMark('photo_refs', idOf(photo), 'photo', {
        ...PHOTO,
        fixId: event.spot.fixId,
        eventId: event.id,
      });
    }),
  ),
  removePhoto: ({ journal }, roll) =>
    journal.ledger.write((write) => write.setMark('photo_refs', idOf(roll(IDS)), 'photo', null)),
};
