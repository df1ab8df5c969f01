import { FACTS_VERSION } from '@milestones/protocol/api/sync';
import { fixOf, idOf, noteOf, PHOTO, photoOf, stampOf } from '@milestones/test/sync/facts';
import { factsIn, openSyncingPhone, walk } from '@milestones/test/sync/syncing-phone';
import { SETTINGS_ID } from '../ids';
import { updateLink } from './link';

const NEW_KIND = `${fixOf(0).id.slice(0, -2)}7f`;
const NEW_LEVEL = '00000000-0000-8000-8009-000000004652';
const made = { stamp: stampOf(1), skipped: false };
const markOf = (entity, id, field, value) => ({ entity, id, field, value, stamp: stampOf(1) });

const READABLE = [
  photoOf(1, { ...PHOTO, eventId: NEW_KIND, caption: 'At the top' }),
  noteOf(1, 'Windy'),
  markOf('record_events', NEW_KIND, 'dismissal', {
    ...made,
    lat: 40,
    lon: -105,
    altitudeM: null,
    track: 'phone',
    threshold: 1,
    from: 0,
    to: 2e12,
  }),
  markOf('record_events', NEW_KIND, 'note', 'Deepest'),
  markOf('region_visits', NEW_LEVEL, 'dismissal', { ...made, until: 2e12 }),
];
const PAGE = {
  fixes: [fixOf(0, { headingDeg: 90 }), fixOf(1, { source: 'watch' })],
  marks: [
    ...READABLE,
    markOf('goals', idOf(1), 'title', 'Fifty countries'),
    markOf('record_events', idOf(1), 'rating', 5),
    markOf('settings', SETTINGS_ID, 'units', 'nautical'),
  ],
  badges: [{}],
};

let phone, wholePulls;

async function newerServer(url) {
  const { pathname, searchParams } = new URL(url);
  const whole = pathname === '/sync/pull' && !searchParams.has('since');
  if (whole) wholePulls++;
  const replies = {
    '/auth/verify-code': { sessionToken: 's', refreshToken: 'r', expiresIn: 1 },
    '/sync/push': { before: '1', head: '2', refused: [] },
    '/sync/pull': { cursor: '1', head: '1', remaining: 0, fixes: [], marks: [], ...(whole && PAGE) },
  };
  return Response.json({ ...replies[pathname], quota: 1 });
}

beforeEach(async () => {
  wholePulls = 0;
  phone = await openSyncingPhone({ url: 'https://example.test', inbox: { codeFor: () => '123456' } });
  phone.network.transport = newerServer;
  await phone.signIn('ada@example.test');
});
afterEach(async () => {
  await phone.sync.close();
  expect(phone.errors.reported).toEqual([]);
});

test('from a newer server the app takes all that it can read, keeps syncing, and says that there is more', async () => {
  expect(await factsIn(phone.journal)).toEqual({ fixes: [fixOf(0)], marks: READABLE });
  expect((await phone.journal.records.current()).north.spot.fixId).toBe(fixOf(0).id);
  expect(await phone.journal.regions.visits()).toHaveLength(3);
  await walk(phone.journal, 2);
  await phone.sync.syncNow();
  expect(phone.sync.state()).toMatchObject({ status: 'idle', pendingCount: 0, updateNeeded: true });
});

test('after an update the app pulls everything again, once', async () => {
  await updateLink(phone.journal.ledger.db, { factsVersion: FACTS_VERSION - 1 });
  await phone.restart();
  await phone.sync.syncNow();
  await phone.restart();
  await phone.sync.syncNow();
  expect(wholePulls).toBe(2);
});

test("a refusal with a new code is shown in the server's words, and the queue is kept", async () => {
  const problem = { code: 'over_quota', message: 'This account is full.' };
  phone.network.transport = async () => Response.json(problem, { status: 402 });
  await walk(phone.journal, 2);
  await phone.sync.syncNow();
  expect(phone.sync.state()).toMatchObject({ status: 'error', error: problem.message, pendingCount: 1 });
});
