import { newEmail } from '@milestones/test/servers/api-client';
import { backUp } from '@milestones/test/servers/backup';
import { startTestServer } from '@milestones/test/servers/test-server';
import { fixOf, idOf, jpegOf, measurementOf, PHOTO } from '@milestones/test/sync/facts';
import { factsIn, openSyncingPhone, walk } from '@milestones/test/sync/syncing-phone';

const YEAR = 365 * 86_400_000;
const BOULDER = { lat: 40, lon: -105, label: 'Boulder' };
const PARIS = { lat: 48.86, lon: 2.35, label: 'Paris' };

let now = Date.UTC(2027, 5, 15);
let server, email, phones, phone;
beforeAll(async () => (server = await startTestServer({ now: () => now })));
afterAll(() => server.close());
beforeEach(async () => {
  [email, phones] = [newEmail(), []];
  phone = await joining();
});
afterEach(async () => {
  await Promise.all(phones.map(({ sync }) => sync.close()));
  expect(phones.flatMap(({ errors }) => errors.reported)).toEqual([]);
});

async function newPhone() {
  phones.push(await openSyncingPhone(server));
  return phones.at(-1);
}
async function joining(address = email) {
  const joined = await newPhone();
  await joined.signIn(address);
  return joined;
}
/** Too short for any timer. */
function tick() {
  now += 10;
  phones.forEach(({ clock }) => clock.advance(10));
}
async function attachPhoto({ journal, thumbnails }) {
  await thumbnails.write(idOf(1), jpegOf(1));
  await journal.ledger.write((write) => write.setMark('photo_refs', idOf(1), 'photo', PHOTO));
}
const stepsOn = async ({ journal }) =>
  (await factsIn(journal)).fixes.map(({ lat }) => Math.round((lat - 40) * 1000));

test("on a first sign-in histories merge, the account's settings win, and a second device is asked about tracking", async () => {
  await phone.journal.settings.update({ home: BOULDER, thresholdAltM: 70 });
  await walk(phone.journal, 0);
  await attachPhoto(phone);
  await phone.sync.syncNow();
  await phone.journal.settings.update({ thresholdAltM: 80 });

  const tablet = await newPhone();
  tablet.clock.advance(YEAR);
  await tablet.journal.settings.update({ home: PARIS, thresholdAltM: 5, countFlights: true });
  await walk(tablet.journal, 1);
  await tablet.signIn(email);
  await phone.sync.syncNow();
  await tablet.sync.syncNow();

  expect(await factsIn(tablet.journal)).toEqual(await factsIn(phone.journal));
  expect(await stepsOn(tablet)).toEqual([0, 1]);
  expect(await tablet.thumbnails.read(idOf(1))).toEqual(jpegOf(1));
  expect([phone, tablet].map(({ sync }) => sync.state().askTracking)).toEqual([false, true]);
  await tablet.sync.answerTracking(false);
  expect(tablet.sync.state().askTracking).toBe(false);
  expect(await tablet.journal.settings.get()).toMatchObject({
    home: BOULDER,
    thresholdAltM: 80,
    countFlights: true,
    trackingEnabled: false,
  });
});

test("an import that was undone before signing in takes nothing from the account's own copy of it", async () => {
  const tablet = await newPhone();
  tablet.clock.advance(YEAR);
  for (const [index, each] of [phone, tablet].entries()) {
    const origin = { source: 'photo', track: 'photos', importId: idOf(index) };
    await each.journal.ledger.write((write) => write.addFixes([measurementOf(0)], origin));
    await attachPhoto(each);
  }
  await phone.sync.syncNow();
  await tablet.journal.ledger.write((write) => write.removeImport(idOf(1)));
  await tablet.signIn(email);
  await phone.sync.syncNow();
  for (const each of [phone, tablet]) {
    expect([await each.journal.fixes.get(fixOf(0).id), await each.thumbnails.list()]).toMatchObject([
      { lat: 40 },
      [idOf(1)],
    ]);
  }
});

test.each([
  ['merge', [0, 5]],
  ['replace', [5]],
])('another account takes a choice first: %s', async (choice, steps) => {
  const other = newEmail();
  const theirs = await joining(other);
  await walk(theirs.journal, 5);
  await walk(phone.journal, 0);
  await Promise.all([theirs.sync.syncNow(), phone.sync.syncNow()]);
  await phone.sync.signOut();

  await expect(phone.signIn(other)).rejects.toThrow('Choose');
  await phone.signIn(other, choice);
  await theirs.sync.syncNow();
  expect([await stepsOn(phone), await stepsOn(theirs), await stepsOn(await joining())]).toEqual([
    steps,
    steps,
    [0],
  ]);
});

test('a restore shows progress, sends no notification, and carries on after a kill and a full disk', async () => {
  await walk(phone.journal, 0, 3000);
  await phone.sync.syncNow();
  const fresh = await newPhone();
  fresh.diesAt = (statement) => statement === 'commit' && fresh.sync.state().restoring?.done > 0;
  await fresh.signIn(email);
  fresh.sqlite.pragma(`max_page_count = ${fresh.sqlite.pragma('page_count', { simple: true })}`);
  await fresh.restart();
  await fresh.sync.syncNow();
  expect(await stepsOn(fresh)).toHaveLength(2000);
  expect(fresh.sync.state()).toMatchObject({
    restoring: { done: 2000, total: 3000 },
    error: expect.stringContaining('out of storage'),
  });

  fresh.sqlite.pragma('max_page_count = 100000');
  const { requests } = fresh.network.state;
  await fresh.sync.syncNow();
  expect(fresh.network.state.requests).toBe(requests + 1);
  expect(fresh.sync.state()).toMatchObject({ status: 'idle', restoring: null });
  expect(await fresh.journal.records.current()).toEqual(await phone.journal.records.current());
  expect(fresh.notifications.state.sent).toEqual([]);
});

test('"Restore from cloud" brings back what the device lost, and keeps what has not synced', async () => {
  await walk(phone.journal, 0, 2);
  await phone.journal.settings.update({ home: BOULDER });
  await phone.sync.syncNow();
  await phone.journal.ledger.write((write) => write.erase());
  await walk(phone.journal, 2);
  await phone.journal.settings.update({ home: PARIS });
  await phone.sync.restore();
  expect([await stepsOn(phone), (await phone.journal.settings.get()).home]).toEqual([[0, 1, 2], PARIS]);
});

test('a server restored from backup is sent what it lost, by any device that has it', async () => {
  const tablet = await joining();
  const restoreServer = await backUp(server.database);
  await walk(phone.journal, 0, 2);
  await attachPhoto(phone);
  await phone.sync.syncNow();
  await tablet.sync.syncNow();
  await restoreServer();
  await tablet.sync.syncNow();
  const fresh = await joining();
  expect([await stepsOn(fresh), await fresh.thumbnails.read(idOf(1))]).toEqual([[0, 1], jpegOf(1)]);
});

describe('deleting all data', () => {
  beforeEach(async () => {
    await walk(phone.journal, 0);
    await attachPhoto(phone);
    await phone.sync.syncNow();
    tick();
  });

  test('leaves only a fix delivered meanwhile, even after the clock was set back', async () => {
    await walk(phone.journal, 1);
    phone.clock.advance(-YEAR);
    phone.network.transport = async (url, init) => {
      const reading = { lat: 40.007, lon: -105, time: phone.clock.now(), accuracyM: 5 };
      if (url.endsWith('/wipe')) await phone.journal.tracking.deliver({ readings: [reading] });
      return fetch(url, init);
    };
    expect(await phone.sync.deleteAllData()).toEqual({ cloud: true });
    await phone.sync.syncNow();
    for (const each of [phone, await joining()]) {
      expect([
        await stepsOn(each),
        (await factsIn(each.journal)).marks,
        await each.thumbnails.list(),
      ]).toEqual([[7], [], []]);
    }
  });

  test('reaches a device that was offline, which keeps what it wrote afterwards, however wrong its clock', async () => {
    const tablet = await joining();
    tablet.clock.advance(-YEAR);
    await walk(tablet.journal, 1);
    tick();
    await phone.sync.deleteAllData();
    tick();
    await walk(tablet.journal, 2);
    // Its queue gets round to the photo that a wiped fix was read from.
    await attachPhoto(tablet);
    await tablet.sync.syncNow();
    await phone.sync.syncNow();
    expect([await stepsOn(phone), await stepsOn(tablet), await phone.thumbnails.list()]).toEqual([
      [2],
      [2],
      [],
    ]);
    expect(tablet.sync.state().wipedAt).toBe(tablet.clock.now() - 10);
  });

  test('takes a correction off a fix that was added again afterwards', async () => {
    const tablet = await joining();
    const entry = { lat: 46, lon: 7, date: '2020-07-01', altitudeM: 500 };
    const { fixId } = await tablet.journal.fixes.addByHand(entry);
    await tablet.journal.fixes.correct(fixId, { altitudeM: 4000 });
    tick();
    await phone.sync.deleteAllData();
    tick();
    const fix = (await factsIn(tablet.journal)).fixes.find(({ id }) => id === fixId);
    await tablet.journal.ledger.write((write) =>
      write.merge({ fixes: [{ ...fix, stamp: write.stamp() }] }, { queue: true }),
    );
    for (const each of [tablet, phone]) {
      await each.sync.syncNow();
      expect(await each.journal.fixes.get(fixId)).toMatchObject({ altitudeM: 500 });
    }
  });

  test('holds when a backup undoes it, and spares what was pushed before anyone noticed', async () => {
    const tablet = await joining();
    const restoreServer = await backUp(server.database);
    await walk(tablet.journal, 1);
    tick();
    await phone.sync.deleteAllData();
    await phone.sync.syncNow();
    await restoreServer();
    tick();
    await walk(tablet.journal, 2);
    for (const each of [tablet, phone, tablet, phone]) await each.sync.syncNow();
    expect([await stepsOn(phone), await stepsOn(tablet)]).toEqual([[2], [2]]);
  });

  test('spares what was pushed while an older backup ran, when a newer one brings the wipe back', async () => {
    const tablet = await joining();
    const restoreOlder = await backUp(server.database);
    await phone.sync.deleteAllData();
    await phone.sync.syncNow();
    const restoreNewer = await backUp(server.database, 1);
    await restoreOlder();
    now += 2000;
    tablet.clock.advance(2000);
    await walk(tablet.journal, 2);
    await tablet.sync.syncNow();
    await restoreNewer();
    for (const each of [tablet, phone]) await each.sync.syncNow();
    expect([await stepsOn(phone), await stepsOn(tablet)]).toEqual([[2], [2]]);
  });

  test('when repeated, spares the older history of a device that joined since', async () => {
    const tablet = await newPhone();
    await walk(tablet.journal, 1);
    const restoreServer = await backUp(server.database);
    tick();
    await phone.sync.deleteAllData();
    await phone.sync.syncNow();
    await restoreServer();
    tick();
    await tablet.signIn(email);
    for (const each of [phone, tablet, phone]) await each.sync.syncNow();
    expect([await stepsOn(phone), await stepsOn(tablet)]).toEqual([[1], [1]]);
  });

  test('leaves a fix that races it either whole, with its record, or gone, with its alert', async () => {
    const { journal, clock, notifications, sync } = phone;
    const deliver = (lat) => journal.tracking.deliver({ readings: [{ lat, lon: -105, time: clock.now() }] });
    await sync.signOut();
    const outcomes = new Set();
    // The wipe is asked for before the delivery, and then between each two of its steps in turn.
    for (let head = 0; ; head++) {
      await deliver(40);
      await journal.ledger.settled();
      clock.advance(3_600_000);
      let [statements, wiping] = [0, head === 0 && sync.deleteAllData()];
      phone.diesAt = () => {
        if (!phone.sqlite.inTransaction && ++statements === head) wiping = sync.deleteAllData();
        return false;
      };
      await deliver(40.5);
      phone.diesAt = null;
      if (!wiping) break;
      await wiping;
      await journal.ledger.settled();
      const { north } = await journal.records.current();
      outcomes.add(`${await stepsOn(phone)}/${north?.value ?? notifications.state.shown.length}`);
      await sync.deleteAllData();
    }
    expect(outcomes).toEqual(new Set(['500/40.5', '/0']));
  });

  test('says so when the server cannot be reached, and deletes nothing', async () => {
    phone.network.setAirplaneMode(true);
    await expect(phone.sync.deleteAllData()).rejects.toThrow(/no connection.*cloud copy may still be there/);
    expect([await stepsOn(phone), await stepsOn(await joining())]).toEqual([[0], [0]]);
  });

  test('while signed out empties the device alone, and signing in brings everything back', async () => {
    await phone.sync.signOut();
    expect(await phone.sync.deleteAllData()).toEqual({ cloud: false });
    expect(await stepsOn(phone)).toEqual([]);
    await phone.signIn(email);
    expect(await stepsOn(phone)).toEqual([0]);
  });
});

test('deleting the account signs every device out, and leaves each its history', async () => {
  await walk(phone.journal, 0);
  await phone.sync.syncNow();
  const tablet = await joining();
  await phone.sync.deleteAccount();
  await tablet.sync.syncNow();
  expect([phone.sync.state().status, tablet.sync.state().signInNeeded]).toEqual(['off', true]);
  expect([await stepsOn(phone), await stepsOn(tablet), await stepsOn(await joining())]).toEqual([
    [0],
    [0],
    [],
  ]);
});
