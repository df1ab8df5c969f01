import { openTestJournal } from '@milestones/test/node/open-test-journal';
import fc from 'fast-check';
import { HOUR_MS } from '../time/local-time';
import { startSummaries } from './start-summaries';

const LYON = { lat: 45.76, lon: 4.84 };
const REYKJAVIK = { lat: 64.15, lon: -21.94 };
const ROME = { lat: 41.89, lon: 12.51 };

async function start(now = '2027-06-15T12:00Z', timeZone = 'UTC') {
  const phone = await openTestJournal({ clock: { stoppedAt: Date.parse(now), timeZone } });
  const { journal, notifications } = phone;
  const settled = async (work) => {
    await work;
    await journal.ledger.settled();
  };
  let stop = () => {};
  const app = {
    quit: () => stop(),
    restart() {
      stop();
      stop = startSummaries(journal);
      return settled(journal.ledger.announce());
    },
    set: (changes) => settled(journal.settings.update(changes)),
    visit: (place, date) => settled(journal.fixes.addByHand({ ...place, date })),
    setClock: (time) => phone.clock.set(Date.parse(time)),
    sent: () => notifications.state.sent.filter(({ id }) => id.startsWith('summary')),
  };
  await app.set({ notifyMonthly: true, notifyYearly: true, notifyRecords: false });
  await app.visit(LYON, '2020-03-01');
  await app.restart();
  return { ...phone, ...app };
}

test('the month is summed up at nine on the 1st, local time, with the app closed', async () => {
  const app = await start('2027-06-15T12:00Z', 'America/Denver');
  await app.visit({ lat: 55.95, lon: -3.19 }, '2027-06-02');
  await app.visit(REYKJAVIK, '2027-06-10');
  app.quit();

  app.setClock('2027-07-01T08:59-06:00');
  expect(app.sent()).toEqual([]);
  app.setClock('2027-07-01T09:00-06:00');

  expect(app.sent()).toMatchObject([
    {
      title: 'Your June 2027',
      body: '2 new records: North 64.15° N · West 21.94° W\n2 new countries: United Kingdom and Iceland',
      link: 'milestones://history?period=2027-06',
    },
  ]);
});

test('1 January sends both, and the small hours of that day still count for them', async () => {
  const app = await start('2028-01-01T07:00Z');
  await app.visit(ROME, '2027-12-31');

  app.setClock('2028-01-01T09:00Z');

  expect(app.sent().map(({ link }) => link)).toEqual([
    'milestones://history?period=2027-12',
    'milestones://year/2027',
  ]);
});

test('places added now for an earlier time make no summary, nor does a period that was emptied', async () => {
  const app = await start();
  await app.visit(REYKJAVIK, '2021-08-01');
  expect(await app.notifications.pending()).toEqual([]);

  await app.visit(ROME, '2027-06-10');
  expect(await app.notifications.pending()).toHaveLength(2);
  await app.journal.fixes.neverHere((await app.journal.records.current()).south.spot.fixId);
  await app.journal.ledger.settled();

  expect(await app.notifications.pending()).toEqual([]);
});

test('each has its own switch, and waits for permission', async () => {
  const app = await start();
  app.notifications.state.permission = 'undetermined';
  await app.visit(ROME, '2027-06-10');
  expect(await app.notifications.pending()).toEqual([]);

  await app.notifications.request();
  await app.set({ notifyMonthly: false });
  expect(await app.notifications.pending()).toEqual(['summary-2027']);
  await app.set({ notifyMonthly: true, notifyYearly: false });
  expect(await app.notifications.pending()).toEqual(['summary-2027-06']);
});

test('a flight over the date line, back into the month, does not send it again', async () => {
  const app = await start('2027-06-29T12:00Z', 'Asia/Tokyo');
  await app.visit({ lat: 35.68, lon: 139.69 }, '2027-06-29');
  app.quit();
  app.setClock('2027-07-01T16:00+09:00');

  app.clock.setTimeZone('Pacific/Honolulu');
  await app.restart();
  await app.visit({ lat: 21.31, lon: -157.86 }, '2027-06-30');
  app.setClock('2027-07-03T00:00Z');

  expect(app.sent()).toHaveLength(1);
});

test('one that the system let pass is shown when the app next runs', async () => {
  const app = await start();
  await app.visit(ROME, '2027-06-10');
  app.notifications.state.scheduled[0].at.year = 2099;
  app.setClock('2027-07-01T15:00Z');
  expect(app.sent()).toEqual([]);

  await app.restart();
  await app.restart();

  expect(app.sent()).toMatchObject([{ id: 'summary-2027-06' }]);
});

test('one that could not be scheduled again is still withdrawn when its switch goes off', async () => {
  const app = await start();
  await app.visit(ROME, '2027-06-10');
  jest.spyOn(app.notifications, 'schedule').mockRejectedValueOnce(new Error('Failed to schedule'));
  await app.visit(REYKJAVIK, '2027-06-12');
  expect(app.errors.reported).toHaveLength(1);

  await app.set({ notifyMonthly: false });

  expect(await app.notifications.pending()).toEqual(['summary-2027']);
});

test('deleting all data cancels them, and a new history gets its own', async () => {
  const app = await start();
  await app.visit(ROME, '2027-06-10');

  await app.journal.ledger.write((write) => write.erase());
  await app.journal.ledger.settled();
  expect(await app.notifications.pending()).toEqual([]);

  await app.set({ notifyMonthly: true });
  await app.visit(REYKJAVIK, '2027-06-12');
  app.setClock('2027-07-01T09:00Z');
  expect(app.sent()).toMatchObject([
    { body: expect.stringContaining('1 new country and 1 new continent: Iceland and Europe') },
  ]);
});

test('a month is sent exactly once through restarts, zone changes, clock changes and switching', async () => {
  const nine = Date.parse('2027-07-01T09:00Z');
  const step = fc.oneof(
    fc.integer({ min: -40, max: 40 }).map((hours) => (app) => app.clock.set(nine + hours * HOUR_MS)),
    fc
      .constantFrom('Pacific/Kiritimati', 'Pacific/Honolulu', 'UTC')
      .map((zone) => (app) => app.clock.setTimeZone(zone)),
    fc.integer({ min: 47, max: 70 }).map((lat) => (app) => app.visit({ lat, lon: 15 }, '2027-06-20')),
    fc.constantFrom(
      (app) => app.quit(),
      (app) => app.restart(),
      (app) => app.set({ notifyMonthly: false }).then(() => app.set({ notifyMonthly: true })),
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), async (steps) => {
      const app = await start('2027-06-25T12:00Z');
      await app.visit(ROME, '2027-06-10');
      for (const take of steps) await take(app);
      await app.restart();
      app.setClock('2027-07-10T00:00Z');

      expect(app.sent().map(({ id }) => id)).toEqual(['summary-2027-06']);
      expect(app.errors.reported).toEqual([]);
      await app.journal.close();
    }),
    { seed: 12, numRuns: 30 },
  );
});
