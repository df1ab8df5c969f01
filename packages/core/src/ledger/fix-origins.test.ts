import { startTestServer } from '@milestones/test/servers/test-server';
import { fixOf } from '@milestones/test/sync/facts';
import { importSteps, readPresentSteps, undoImport } from '@milestones/test/sync/imports';
import { factsIn, walk } from '@milestones/test/sync/syncing-phone';
import { createTestAccount, syncInOrder } from '@milestones/test/sync/test-account';
import { eventId } from '../ids';
import { sourcePhotoId } from '../photos/photo-refs';
import { sourcePhoto } from '../photos/source-photo';
import { MINUTE_MS } from '../time/local-time';

let serverTime = Date.UTC(2027, 5, 15);
let server, account, phone, tablet;

beforeAll(async () => (server = await startTestServer({ now: () => serverTime })));
afterAll(() => server.close());
beforeEach(async () => {
  account = createTestAccount(server, () => serverTime);
  phone = await account.openSignedInDevice();
  // The offset gives the tablet's writes the later stamps, so they win every conflict.
  tablet = await account.openSignedInDevice(MINUTE_MS);
});
afterEach(async () => expect(await account.close()).toEqual([]));

const syncBothDevices = () => syncInOrder(phone, tablet, phone, tablet, phone);
const readServerSteps = async () => readPresentSteps(await account.openSignedInDevice());
const createRange = (length) => Array.from({ length }, (_, index) => index);

describe('two devices import overlapping fixes before they sync', () => {
  let phoneImportId, tabletImportId;
  beforeEach(async () => {
    phoneImportId = await importSteps(phone, [0, 1]);
    tabletImportId = await importSteps(tablet, [1, 2]);
  });

  test("undoing the later import keeps the earlier import's fixes", async () => {
    await syncBothDevices();

    await undoImport(tablet, tabletImportId);

    expect(await readPresentSteps(tablet)).toEqual([0, 1]);
  });

  test("undoing the earlier import keeps the later import's fixes", async () => {
    await syncBothDevices();

    await undoImport(phone, phoneImportId);

    expect(await readPresentSteps(phone)).toEqual([1, 2]);
  });

  test('the displaced origin is recorded once', async () => {
    await syncBothDevices();

    const { marks } = await account.readServerFacts();

    expect(marks.filter(({ entity }) => entity === 'fix_origins')).toMatchObject([
      { value: { importId: phoneImportId, fixIds: [fixOf(1).id] } },
    ]);
  });

  test('undoing the earlier import counts the shared fixes separately', async () => {
    await syncBothDevices();

    expect(await undoImport(phone, phoneImportId)).toEqual({ removedCount: 1, keptCount: 0, sharedCount: 1 });
  });

  test('undoing the later import counts the shared fixes separately', async () => {
    await syncBothDevices();

    expect(await undoImport(tablet, tabletImportId)).toEqual({
      removedCount: 1,
      keptCount: 0,
      sharedCount: 1,
    });
  });

  test('undoing both imports deletes every fix', async () => {
    await syncBothDevices();

    await undoImport(tablet, tabletImportId);
    await undoImport(tablet, phoneImportId);

    expect(await readPresentSteps(tablet)).toEqual([]);
  });

  test('undoing both imports concurrently deletes every fix', async () => {
    await syncBothDevices();
    await undoImport(tablet, tabletImportId);
    await undoImport(phone, phoneImportId);

    await syncBothDevices();

    expect(await readServerSteps()).toEqual([]);
  });

  test("an undo before the first sync keeps the other import's fixes", async () => {
    await undoImport(tablet, tabletImportId);

    await syncBothDevices();

    expect(await readPresentSteps(phone)).toEqual([0, 1]);
  });

  test('a third device keeps the shared fix when the earlier importer never syncs again', async () => {
    await syncInOrder(phone, tablet);
    const newDevice = await account.openSignedInDevice();

    await undoImport(newDevice, tabletImportId);

    expect(await readPresentSteps(newDevice)).toEqual([0, 1]);
  });

  test('a wipe deletes the recorded origins from the other device', async () => {
    await syncBothDevices();
    serverTime += MINUTE_MS;
    await phone.sync.deleteAllData();
    serverTime += MINUTE_MS;

    await tablet.sync.syncNow();

    expect(await factsIn(tablet.journal)).toEqual({ fixes: [], marks: [] });
  });

  test('an offline undo after a wipe does not preserve the shared fix', async () => {
    await syncBothDevices();
    serverTime += MINUTE_MS;
    await phone.sync.deleteAllData();
    serverTime += MINUTE_MS;
    await undoImport(tablet, tabletImportId);

    await tablet.sync.syncNow();

    expect(await readServerSteps()).toEqual([]);
  });
});

test('a tracked fix survives the undo of an import that duplicated it', async () => {
  await walk(phone.journal, 0);
  const importId = await importSteps(tablet, [0, 1]);
  await syncBothDevices();

  await undoImport(tablet, importId);

  expect((await factsIn(tablet.journal)).fixes).toMatchObject([
    { source: 'tracked', track: phone.journal.ledger.deviceId, importId: null, deleted: false },
    { deleted: true },
  ]);
});

test('an overlap of several pull pages is preserved whole', async () => {
  const steps = createRange(2500);
  await importSteps(phone, steps);
  const importId = await importSteps(tablet, steps);
  await syncInOrder(phone, tablet);

  await undoImport(tablet, importId);

  expect(await readPresentSteps(tablet)).toEqual(steps);
});

test('a photo that the user removed stays removed when its fix changes origin', async () => {
  const fixId = fixOf(0).id;
  await importSteps(phone, [0], { source: 'photo' });
  const importId = await importSteps(tablet, [0], { source: 'photo' });
  await syncBothDevices();
  await tablet.journal.ledger.write((write) =>
    write.setMark('photo_refs', sourcePhotoId(fixId), 'photo', null),
  );

  await undoImport(tablet, importId);

  expect(await sourcePhoto(tablet.journal.ledger.db, fixId)).toBeNull();
});

test('undoing a manual entry leaves the imported fix that it replaced to its import', async () => {
  const manualEntry = { lat: 40, lon: -105.2705456, date: '2020-01-01' };
  const importId = await importSteps(phone, [0], { takenAt: Date.UTC(2020, 0, 1, 19) });
  const { fixId, undo } = await phone.journal.fixes.addByHand(manualEntry);
  expect((await factsIn(phone.journal)).fixes).toMatchObject([{ id: fixId, source: 'manual' }]);
  await undo();
  await phone.sync.restore();

  await undoImport(phone, importId);

  expect(await readPresentSteps(phone)).toEqual([]);
});

describe('an import is undone on one device while another is still uploading it', () => {
  let importId;
  beforeEach(async () => {
    importId = await importSteps(phone, createRange(300));
    let pushCount = 0;
    phone.network.transport = (url, init) =>
      url.endsWith('/push') && ++pushCount > 1
        ? Promise.reject(new TypeError('Network error'))
        : fetch(url, init);
    await syncInOrder(phone, tablet);
    phone.network.transport = fetch;
  });

  test('the remaining fixes are deleted too', async () => {
    await undoImport(tablet, importId);

    await syncInOrder(tablet, phone, tablet, tablet, phone);

    expect(await readPresentSteps(phone)).toEqual([]);
  });

  test('a fix that the undo kept stays after its note is cleared', async () => {
    const writeNote = (text) =>
      tablet.journal.ledger.write((write) =>
        write.setMark('record_events', eventId(fixOf(0).id, 'north'), 'note', text),
      );
    await writeNote('Windy');
    await undoImport(tablet, importId);
    await writeNote(null);

    await syncInOrder(tablet, phone, tablet, tablet, phone);

    expect(await readPresentSteps(phone)).toEqual([0]);
  });
});

describe('an undo is forgotten', () => {
  let signedOutDevice, accountFacts;
  beforeEach(async () => {
    const importId = await importSteps(phone, [0]);
    await phone.sync.syncNow();
    accountFacts = await factsIn(phone.journal);
    signedOutDevice = await account.openDevice(MINUTE_MS);
    await restoreFacts(signedOutDevice, accountFacts);
    await undoImport(signedOutDevice, importId);
  });

  function restoreFacts({ journal }, facts) {
    return journal.ledger.write(async (write) => {
      await write.merge(facts, { queue: true });
      await write.reconcileOrigins();
    });
  }

  test('when the device first joins an account that has the import', async () => {
    await signedOutDevice.signIn(account.email);

    expect(await readPresentSteps(signedOutDevice)).toEqual([0]);
  });

  test('when all data is deleted and the import is restored', async () => {
    await signedOutDevice.sync.deleteAllData();

    await restoreFacts(signedOutDevice, accountFacts);

    expect(await readPresentSteps(signedOutDevice)).toEqual([0]);
  });
});
