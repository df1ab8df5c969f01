import { setImmediate } from 'node:timers/promises';
import { ProblemError } from '@milestones/protocol/api/problem';
import { openTestJournal } from '@milestones/test/node/open-test-journal';
import { createBackend } from '@milestones/test/stand-ins/backend';
import { createThumbnails } from '@milestones/test/stand-ins/thumbnails';
import { idOf, jpegOf, measurementOf, PHOTO } from '@milestones/test/sync/facts';
import { walk } from '@milestones/test/sync/syncing-phone';
import { linkAccount } from '../account/link-account';
import { readMark } from '../storage/marks';
import { UnreachableError } from './backend';
import { startEngine } from './engine';

let journal, clock, errors, backend, thumbnails, engine;

beforeEach(async () => {
  const phone = await openTestJournal({ atlas: journal?.atlas });
  ({ journal, clock, errors } = phone);
  [backend, thumbnails] = [createBackend(), createThumbnails()];
  await journal.ledger.write((write) =>
    linkAccount(write, { email: 'ada@example.test', serverUrl: 'https://example.test' }, clock.now()),
  );
  engine = await startEngine(journal, { ...phone, thumbnails }, () => backend);
  await engine.syncNow();
  backend.calls.length = 0;
});
afterEach(async () => {
  await engine.close();
  await journal.close();
  expect(errors.reported).toEqual([]);
});

const mark = (...what) => journal.ledger.write((write) => write.setMark(...what));
const note = (id, text) => mark('record_events', idOf(id), 'note', text);
const thumbUrl = (id) => readMark(journal.ledger.db, 'photo_refs', idOf(id), 'thumbUrl');
const pushed = (list) => backend.pushes.flatMap((facts) => facts[list]);
const failing = (name, error) => (call) => call === name && Promise.reject(error);

async function attachPhoto(id) {
  await thumbnails.write(idOf(id), jpegOf(id));
  await mark('photo_refs', idOf(id), 'photo', PHOTO);
}

async function wait(ms) {
  clock.advance(ms);
  await setImmediate();
}

test('a write goes up by itself, in one request', async () => {
  await walk(journal, 0);
  await journal.ledger.settled();
  expect(engine.state().pendingCount).toBe(1);
  await wait(1000);
  expect(backend.calls).toEqual(['push']);
  expect(engine.state()).toMatchObject({ status: 'idle', pendingCount: 0, lastSyncedAt: clock.now() });
});

test('rows go 200 at a time and only once, with marks ahead of fixes', async () => {
  await walk(journal, 0, 450);
  await note(1, 'Windy');
  await engine.syncNow();
  expect(backend.calls).toEqual(['push', 'push', 'push']);
  await engine.syncNow();
  expect(backend.pushes.map(({ marks, fixes }) => [marks.length, fixes.length])).toEqual([
    [1, 199],
    [0, 200],
    [0, 51],
  ]);
});

test('offline, the queue is kept, and a write does not cut the wait short', async () => {
  backend.reachable = false;
  await note(1, 'Windy');
  await wait(1000);
  backend.reachable = true;
  await note(2, 'Calm');
  await wait(29_000);
  expect(engine.state()).toMatchObject({
    status: 'offline',
    pendingCount: 2,
    error: 'The server can’t be reached.',
  });
  await wait(1000);
  expect(engine.state()).toMatchObject({ status: 'idle', pendingCount: 0, error: null });
});

test('a session that ends between attempts is shown at the next', async () => {
  backend = null;
  await wait(30_000);
  expect(engine.state()).toMatchObject({ status: 'error', signInNeeded: true });
});

test('a note edited, or a fix measured better, during its own push goes up again', async () => {
  await note(1, 'Draft');
  await walk(journal, 0, 2);
  backend.during = async () => {
    backend.during = () => undefined;
    await note(1, 'Final');
    const origin = { source: 'file', track: 'watch', importId: null };
    await journal.ledger.write((write) => write.addFixes([measurementOf(1, { accuracyM: 3 })], origin));
  };
  await engine.syncNow();
  expect(backend.pushes[1]).toMatchObject({
    marks: [{ value: 'Final' }],
    fixes: [{ ...pushed('fixes')[1], accuracyM: 3 }],
  });
});

test('a refused row stays on the device and is shown, blocks nothing, and goes up once edited or retried', async () => {
  backend.reasonToRefuse = (row) => (row.value === 'Bad' || row.lat === 40 ? 'Too odd' : null);
  await note(1, 'Bad');
  await walk(journal, 0, 2);
  await engine.syncNow();
  await engine.syncNow();
  expect(backend.pushes).toHaveLength(1);
  expect(engine.state()).toMatchObject({ status: 'idle', pendingCount: 0, refusedCount: 2 });
  expect(await engine.refusedRows()).toMatchObject([
    { subject: 'A location' },
    { subject: 'A note', reason: 'Too odd' },
  ]);

  await note(1, 'Good');
  await engine.syncNow();
  expect(engine.state().refusedCount).toBe(1);
  backend.reasonToRefuse = () => null;
  await engine.retryRefused();
  expect(backend.pushes.at(-1)).toMatchObject({ marks: [], fixes: [{ lat: 40 }] });
  expect(engine.state().refusedCount).toBe(0);
});

test('a batch that is too large is split, down to the row at fault', async () => {
  const { push } = backend;
  const tooLarge = new ProblemError({ code: 'too_large', message: 'Too large.' });
  backend.push = (position, facts) =>
    JSON.stringify(facts).length > 5000 ? Promise.reject(tooLarge) : push(position, facts);
  await note(1, 'x'.repeat(6000));
  await walk(journal, 0, 100);
  await engine.syncNow();
  expect(pushed('fixes')).toHaveLength(100);
  expect(engine.state()).toMatchObject({ status: 'idle', pendingCount: 0, refusedCount: 1 });
});

test('a failed thumbnail holds up no record, and is retried until it sets `thumbUrl`', async () => {
  backend.during = failing('putThumbnail', new UnreachableError());
  await attachPhoto(1);
  await engine.syncNow();
  await walk(journal, 0);
  await wait(1000);
  expect([pushed('marks').length, pushed('fixes').length, engine.state().pendingCount]).toEqual([1, 1, 1]);

  backend.during = () => undefined;
  await wait(60_000);
  expect(backend.thumbnails.get(idOf(1))).toEqual(jpegOf(1));
  expect(pushed('marks').at(-1)).toMatchObject({ field: 'thumbUrl', value: `/photos/thumb/${idOf(1)}` });
  expect(engine.state()).toMatchObject({ status: 'idle', pendingCount: 0 });
});

test('a thumbnail that the server will not take is shown as refused, and not sent again', async () => {
  backend.during = failing(
    'putThumbnail',
    new ProblemError({ code: 'invalid_request', message: 'Not a JPEG' }),
  );
  await attachPhoto(1);
  await engine.syncNow();
  await engine.syncNow();
  expect(backend.calls.filter((call) => call === 'putThumbnail')).toHaveLength(1);
  expect(await engine.refusedRows()).toMatchObject([{ subject: 'A photo', reason: 'Not a JPEG' }]);
});

test('a thumbnail that the server lacks is asked for once, and sent by whoever has it', async () => {
  await attachPhoto(1);
  await engine.syncNow();
  backend.thumbnails.clear();
  await thumbnails.remove(idOf(1));
  await engine.syncNow();
  await engine.syncNow();
  expect(backend.calls.filter((call) => call === 'getThumbnail')).toHaveLength(1);
  expect(await thumbUrl(1)).toBeNull();

  await thumbnails.write(idOf(1), jpegOf(1));
  journal.ledger.announce();
  await wait(1000);
  expect([backend.thumbnails.size, await thumbUrl(1)]).toEqual([1, `/photos/thumb/${idOf(1)}`]);
});
