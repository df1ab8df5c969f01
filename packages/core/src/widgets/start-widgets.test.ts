import { openTestJournal } from '@milestones/test/node/open-test-journal';
import { createThumbnails } from '@milestones/test/stand-ins/thumbnails';
import { createWidgets } from '@milestones/test/stand-ins/widgets';
import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '../time/local-time';
import { FULL_PURSE, spend, waitMs } from './ration';
import { startWidgets } from './start-widgets';

const DENVER = { lat: 39.74, lon: -104.99, altitudeM: 1609 };
const PHOTO = '11111111-1111-8111-8111-111111111111';

async function start({ rationed = false, foreground = true } = {}) {
  const phone = await openTestJournal({ system: { foreground } });
  const { journal, clock } = phone;
  const ports = { widgets: createWidgets({ rationed }), thumbnails: createThumbnails() };
  let stop = () => {};
  const restart = async () => {
    stop();
    stop = startWidgets(journal, ports);
    journal.ledger.announce();
    await journal.ledger.settled();
  };
  const shown = async () => {
    await journal.ledger.settled();
    return ports.widgets.state.snapshot;
  };
  const goTo = async (place) => {
    await journal.tracking.deliver({
      readings: [{ accuracyM: 10, verticalAccuracyM: 5, time: clock.now(), ...place }],
    });
    return shown();
  };
  await restart();
  return { ...phone, ...ports, restart, shown, goTo };
}

test('the widgets start empty, and then show each record in words', async () => {
  const { journal, shown, goTo } = await start();
  expect(Object.values((await shown()).records)).toEqual(Array(6).fill(null));

  const { records, regions } = await goTo(DENVER);

  expect(records.highest).toEqual({
    value: '1,609 m',
    place: 'Denver',
    placeInFull: 'Denver, Colorado, United States',
    date: 'Jun 15, 2027',
    link: `milestones://record/${(await journal.records.current()).highest.id}`,
    photo: null,
  });
  expect(records.west.value).toBe('104.99° W');
  expect(records.farthest).toBeNull();
  expect(regions).toEqual({
    countries: { visited: 1, total: 197 },
    usStates: { visited: 1, total: 50 },
    continents: { visited: 1, total: 7 },
  });
});

test('they follow the units, a correction, and a thumbnail that arrives after its reference', async () => {
  const { journal, thumbnails, shown, goTo } = await start();
  await goTo(DENVER);
  const { id: eventId, spot } = (await journal.records.current()).highest;

  await journal.settings.update({ units: 'imperial' });
  await journal.fixes.correct(spot.fixId, { placeName: 'The Capitol steps' });
  const photo = { fixId: spot.fixId, eventId, takenAt: null, lat: null, lon: null, addedAt: 0 };
  await journal.ledger.write((write) => write.setMark('photo_refs', PHOTO, 'photo', photo));
  expect((await shown()).records.highest).toMatchObject({
    value: '5,279 ft',
    place: 'The Capitol steps',
    photo: null,
  });

  await thumbnails.write(PHOTO, new Uint8Array([255, 216]));
  journal.ledger.announce();
  expect((await shown()).records.highest.photo).toEqual({ id: PHOTO, uri: await thumbnails.uri(PHOTO) });
});

test('a record that later fixes withdraw leaves them, and a setting changed among fixes reaches them', async () => {
  const { journal, clock, shown, goTo } = await start();
  const aMinuteLater = (place) => (clock.advance(MINUTE_MS), goTo(place));
  await goTo(DENVER);
  expect((await aMinuteLater({ ...DENVER, lat: 45 })).records.north.value).toBe('45.00° N');
  expect((await aMinuteLater(DENVER)).records.north.value).toBe('39.74° N');

  await Promise.all([
    aMinuteLater(DENVER),
    journal.settings.update({ units: 'imperial' }),
    aMinuteLater(DENVER),
  ]);
  expect((await shown()).records.highest.value).toBe('5,279 ft');
});

test('only a widget whose content changed is redrawn, also after a restart in the background', async () => {
  const { clock, system, widgets, restart, shown, goTo } = await start({ foreground: false });
  await goTo(DENVER);
  expect(widgets.state.redraws).toEqual({ record: 2, records: 2, regions: 2 });

  clock.advance(30 * MINUTE_MS);
  await goTo({ ...DENVER, lat: 39.75 });
  await restart();
  expect(widgets.state.redraws).toEqual({ record: 2, records: 2, regions: 2 });

  clock.advance(30 * MINUTE_MS);
  await goTo({ ...DENVER, lat: 40 });
  expect(widgets.state.redraws).toEqual({ record: 3, records: 3, regions: 2 });

  system.setForeground(true);
  await restart();
  await shown();
  expect(widgets.state.redraws).toEqual({ record: 4, records: 4, regions: 3 });
});

test('a road trip stays within the budget, and the widgets catch up at its end', async () => {
  const { journal, clock, widgets, shown, goTo } = await start({ rationed: true, foreground: false });
  await journal.settings.update({ home: { lat: DENVER.lat, lon: DENVER.lon, label: 'Denver' } });

  for (let fix = 0; fix <= 200; fix++) {
    clock.advance(3 * MINUTE_MS);
    await goTo({ ...DENVER, lat: DENVER.lat + fix * 0.04 });
  }
  expect(widgets.state.redraws.record).toBeLessThanOrEqual(22);
  expect((await shown()).regions.usStates.visited).toBe(3);

  clock.advance(5 * MINUTE_MS);
  expect((await shown()).records.farthest.value).toBe('890 km');
});

test('deleting all data clears them at once, whatever is left of the budget', async () => {
  const { journal, clock, shown, goTo } = await start({ rationed: true, foreground: false });
  for (let fix = 0; fix < 15; fix++) {
    clock.advance(MINUTE_MS);
    await goTo({ ...DENVER, altitudeM: 1600 + fix * 60 });
  }
  expect((await shown()).records.highest.value).not.toBe('2,440 m');

  await journal.ledger.write((write) => write.erase());

  expect(Object.values((await shown()).records)).toEqual(Array(6).fill(null));
  expect((await shown()).regions.countries.visited).toBe(0);
});

test('a redraw that fails is reported, and tried again at the next change', async () => {
  const { journal, widgets, errors, shown, goTo } = await start();
  const failing = jest.spyOn(widgets, 'show').mockRejectedValue(new Error('No space left on device'));
  await goTo(DENVER);
  expect(errors.reported).not.toHaveLength(0);

  failing.mockRestore();
  journal.ledger.announce();
  expect((await shown()).records.north.value).toBe('39.74° N');
});

test('no 24 hours hold more than 40 redraws, however the changes fall', () => {
  const gaps = fc.array(fc.integer({ min: 0, max: 30 * MINUTE_MS }), { minLength: 200, maxLength: 400 });
  fc.assert(
    fc.property(gaps, (gapsMs) => {
      let purse = FULL_PURSE;
      let now = Date.UTC(2027, 0, 1);
      const redraws = [];
      for (const gap of gapsMs) {
        const wait = waitMs(purse, now, now);
        expect(wait).toBeLessThanOrEqual(60 * MINUTE_MS + 1);
        if (wait <= gap) {
          purse = spend(purse, now + wait);
          redraws.push(now + wait);
        }
        now += gap;
      }
      expect(redraws.filter((time, index) => time - redraws[index - 40] < DAY_MS)).toEqual([]);
    }),
    { seed: 7, numRuns: 20 },
  );
});
