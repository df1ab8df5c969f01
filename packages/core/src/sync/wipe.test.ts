import { backUp } from '@milestones/test/servers/backup';
import { startTestServer } from '@milestones/test/servers/test-server';
import { idOf, measurementOf } from '@milestones/test/sync/facts';
import { importSteps, readPresentSteps, undoImport } from '@milestones/test/sync/imports';
import { factsIn, walk } from '@milestones/test/sync/syncing-phone';
import { createTestAccount, syncInOrder } from '@milestones/test/sync/test-account';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/local-time';

const YEAR_MS = 365 * DAY_MS;
const BOULDER = { lat: 40, lon: -105, label: 'Boulder' };
const PARIS = { lat: 48.86, lon: 2.35, label: 'Paris' };

let serverTime = Date.UTC(2027, 5, 15);
let server, account, phone, tablet;

beforeAll(async () => (server = await startTestServer({ now: () => serverTime })));
afterAll(() => server.close());
beforeEach(async () => {
  account = createTestAccount(server, () => serverTime);
  // The offset gives the phone's writes the later stamps, so they win every conflict.
  phone = await account.openSignedInDevice(YEAR_MS);
  tablet = await account.openSignedInDevice();
});
afterEach(async () => expect(await account.close()).toEqual([]));

const writeNote = ({ journal }, text) =>
  journal.ledger.write((write) => write.setMark('record_events', idOf(1), 'note', text));

const trackFix = ({ journal: { ledger } }, accuracyM) =>
  ledger.write((write) =>
    write.addFixes([measurementOf(0, { accuracyM })], {
      source: 'tracked',
      track: ledger.deviceId,
      importId: null,
    }),
  );

const countSupersededWrites = ({ sqlite }) =>
  sqlite.prepare('select count(*) from superseded_writes').pluck().get();

async function wipeAccount() {
  serverTime += MINUTE_MS;
  await phone.sync.deleteAllData();
  await phone.sync.syncNow();
  serverTime += MINUTE_MS;
}

/** Leaves the server with the phone's rows from before the wipe. The phone's next sync repeats the wipe. */
async function wipeAccountAndRestoreBackup() {
  await phone.sync.syncNow();
  const restoreBackup = await backUp(server.database);
  await wipeAccount();
  await restoreBackup();
}

describe('after a server backup undoes a wipe', () => {
  test('a note that lost a conflict with a wiped note survives the repeated wipe', async () => {
    await writeNote(phone, 'Before the wipe');
    await wipeAccountAndRestoreBackup();
    await writeNote(tablet, 'After the wipe');

    await syncInOrder(tablet, phone, tablet);

    expect((await account.readServerFacts()).marks).toMatchObject([{ value: 'After the wipe' }]);
  });

  test('a fix that lost a conflict with a wiped fix survives the repeated wipe', async () => {
    await trackFix(phone, 5);
    await wipeAccountAndRestoreBackup();
    await trackFix(tablet, 20);
    const expected = await factsIn(tablet.journal);

    await syncInOrder(tablet, phone, tablet);

    expect(await account.readServerFacts()).toEqual(expected);
  });

  test('a fix that won a conflict does not keep the measurement of the wiped fix', async () => {
    const thirdDevice = await account.openSignedInDevice(2 * YEAR_MS);
    await trackFix(phone, 5);
    await wipeAccountAndRestoreBackup();
    await trackFix(thirdDevice, 20);

    await syncInOrder(thirdDevice, phone, thirdDevice);

    expect((await account.readServerFacts()).fixes).toMatchObject([{ accuracyM: 20 }]);
  });

  test('a device that signs in gets its own home back when the wipe is repeated', async () => {
    await phone.journal.settings.update({ home: BOULDER });
    await wipeAccountAndRestoreBackup();
    const newDevice = await account.openDevice();
    await newDevice.journal.settings.update({ home: PARIS });
    await newDevice.signIn(account.email);

    await syncInOrder(phone, newDevice);

    expect((await newDevice.journal.settings.get()).home).toEqual(PARIS);
  });

  test('a wiped fix stays deleted when its neighbours in the same track are measured again', async () => {
    await walk(phone.journal, 0, 3);
    await syncInOrder(phone, tablet);
    await wipeAccountAndRestoreBackup();
    const measurements = [0, 2].map((step) => measurementOf(step, { accuracyM: 1 }));
    await tablet.journal.ledger.write((write) =>
      write.addFixes(measurements, { source: 'file', track: 'watch', importId: null }),
    );

    await syncInOrder(tablet, phone, tablet);

    expect((await account.readServerFacts()).fixes).toMatchObject(measurements);
  });

  test('a fix that an undo moved to a wiped import is deleted by the repeated wipe', async () => {
    const thirdDevice = await account.openSignedInDevice(2 * YEAR_MS);
    await importSteps(phone, [0]);
    await wipeAccountAndRestoreBackup();
    const importId = await importSteps(thirdDevice, [0]);
    await thirdDevice.sync.syncNow();
    await undoImport(thirdDevice, importId);

    await syncInOrder(thirdDevice, phone, thirdDevice);

    expect(await readPresentSteps(thirdDevice)).toEqual([]);
  });
});

test('a note that lost a conflict with a wiped note survives when a newer backup brings the wipe back', async () => {
  await writeNote(phone, 'Before the wipe');
  await phone.sync.syncNow();
  const restoreOlderBackup = await backUp(server.database, 0);
  await wipeAccount();
  const restoreNewerBackup = await backUp(server.database, 1);
  await restoreOlderBackup();
  await writeNote(tablet, 'After the wipe');
  await tablet.sync.syncNow();
  await restoreNewerBackup();

  await tablet.sync.syncNow();

  expect((await account.readServerFacts()).marks).toMatchObject([{ value: 'After the wipe' }]);
});

describe('a local write that a pull superseded', () => {
  beforeEach(async () => {
    await writeNote(tablet, 'Superseded');
    await writeNote(phone, 'Current');
    await syncInOrder(phone, tablet);
  });

  test('is deleted by a later wipe', async () => {
    await wipeAccount();

    await tablet.sync.syncNow();

    expect((await factsIn(tablet.journal)).marks).toEqual([]);
    expect(countSupersededWrites(tablet)).toBe(0);
  });

  test('is deleted by a later wipe even if the clock was set back', async () => {
    tablet.clock.now = () => serverTime - HOUR_MS;
    await wipeAccount();
    serverTime += 2 * HOUR_MS;

    await tablet.sync.syncNow();

    expect((await factsIn(tablet.journal)).marks).toEqual([]);
  });

  test('is deleted with the account', async () => {
    await tablet.sync.deleteAccount();

    expect(countSupersededWrites(tablet)).toBe(0);
  });

  test.each([
    { ageDays: 89, expectedCount: 1 },
    { ageDays: 91, expectedCount: 0 },
  ])('has $expectedCount archived copies after $ageDays days', async ({ ageDays, expectedCount }) => {
    serverTime += ageDays * DAY_MS;

    await tablet.sync.syncNow();

    expect(countSupersededWrites(tablet)).toBe(expectedCount);
  });
});
