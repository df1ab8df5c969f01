import { signInOverHttp } from '@milestones/test/servers/api-client';
import { backUp } from '@milestones/test/servers/backup';
import { startTestServer } from '@milestones/test/servers/test-server';
import { fixOf, idOf, jpegOf, noteOf, PHOTO, photoOf, stampOf } from '@milestones/test/sync/facts';

const THUMBNAIL = `/photos/thumb/${idOf(1)}`;
let now = Date.UTC(2027, 0, 1);
let server;
beforeAll(async () => (server = await startTestServer({ now: () => now })));
afterAll(() => server.close());

async function userWithData(email) {
  const user = await signInOverHttp(server, email);
  const facts = { fixes: [fixOf(1)], marks: [noteOf(1, user.email), photoOf(1)] };
  const { head } = (await user.call('POST /sync/push', facts)).body;
  await user.call(`PUT ${THUMBNAIL}`, jpegOf(1));
  const [{ id }] = await server.database.query('SELECT id FROM users WHERE email = $1', [user.email]);
  const pull = async (query = '') => (await user.call(`GET /sync/pull?${query}`)).body;
  return { ...user, id, facts, head, pull };
}

async function tablesHolding({ id }) {
  const tables = await server.database.query(
    `SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'user_id'`,
  );
  const selects = tables.map(
    ({ table_name }) => `SELECT '${table_name}' AS name FROM ${table_name} WHERE user_id = $1`,
  );
  return (await server.database.query(selects.join(' UNION '), [id])).map(({ name }) => name);
}

test("one user can neither read nor change another's rows and thumbnails, even under equal ids", async () => {
  const ada = await userWithData();
  const bob = await signInOverHttp(server);
  expect((await bob.call('GET /sync/pull')).body).toMatchObject({ fixes: [], marks: [] });
  expect((await bob.call(`GET /sync/pull?since=${ada.head}`)).status).toBe(409);
  expect((await bob.call(`GET ${THUMBNAIL}`)).status).toBe(404);
  expect((await bob.call(`PUT ${THUMBNAIL}`, jpegOf(2))).status).toBe(404);

  const later = {
    fixes: [fixOf(1, { deleted: true, stamp: stampOf(9) })],
    marks: [noteOf(1, 'Bob', 9), photoOf(1)],
  };
  await bob.call('POST /sync/push', later);
  await bob.call(`PUT ${THUMBNAIL}`, jpegOf(2));
  expect((await bob.call('GET /sync/pull')).body).toMatchObject(later);
  expect((await bob.call(`GET ${THUMBNAIL}`)).body).toEqual(jpegOf(2));
  await bob.call('POST /sync/push', { marks: [photoOf(1, null, 9)] });
  await bob.call('POST /sync/wipe');
  await bob.call('DELETE /account');

  expect(await ada.pull()).toMatchObject({ ...ada.facts, head: ada.head });
  expect((await ada.call(`GET ${THUMBNAIL}`)).body).toEqual(jpegOf(1));
});

test('a thumbnail goes when its photo does, but not for a removal that came too late', async () => {
  const { call } = await userWithData();
  await call('POST /sync/push', { marks: [photoOf(1, PHOTO, 5), photoOf(1, null, 4)] });
  expect((await call(`GET ${THUMBNAIL}`)).status).toBe(200);
  await call('POST /sync/push', { marks: [photoOf(1, null, 6)] });
  expect((await call(`PUT ${THUMBNAIL}`, jpegOf(1))).status).toBe(404);
  expect((await call(`GET ${THUMBNAIL}`)).status).toBe(404);
});

test('a wipe leaves only the sessions, and tells a late device how long ago it was', async () => {
  const user = await userWithData();
  const { cursor } = (await user.call('POST /sync/wipe')).body;
  now += 90_000;
  expect((await user.call('POST /sync/push', { since: user.head, ...user.facts })).body).toMatchObject({
    code: 'wiped',
    agoMs: 90_000,
    cursor,
  });
  expect(await tablesHolding(user)).toEqual(['sessions']);
  expect(await user.pull(`since=${cursor}`)).toMatchObject({ fixes: [], marks: [], cursor });
});

test("a deleted account leaves nothing, and its wipes have no hold on the address's next account", async () => {
  const user = await userWithData();
  const { cursor } = (await user.call('POST /sync/wipe')).body;
  await userWithData(user.email);
  await user.call('DELETE /account');
  expect(await tablesHolding(user)).toEqual([]);
  expect(await user.pull()).toMatchObject({ code: 'unauthorized' });

  now += 1000;
  const next = await userWithData(user.email);
  expect(await next.pull(`since=${cursor}`)).toMatchObject({ code: 'restored' });
  await next.call('POST /sync/wipe', { repeat: cursor });
  expect(await next.pull()).toMatchObject(next.facts);
});

test('a restore from backup is noticed, even once another device has moved the counter on', async () => {
  const user = await userWithData();
  const restore = await backUp(server.database);
  const lost = (await user.call('POST /sync/push', { fixes: [fixOf(2)] })).body.head;
  await restore();
  for (const step of [3, 4, 5]) {
    expect(await user.pull(`since=${user.head}&seen=${user.head},${lost}`)).toMatchObject({
      code: 'restored',
    });
    await user.call('POST /sync/push', { fixes: [fixOf(step)] });
  }
  expect((await user.pull(`since=${user.head}`)).fixes).toHaveLength(3);
});

test('a wipe that a backup undid is repeated once, under its first time', async () => {
  const user = await userWithData();
  const restore = await backUp(server.database);
  const { cursor } = (await user.call('POST /sync/wipe')).body;
  await restore();
  now += 5000;
  expect(await user.pull(`since=${cursor}`)).toMatchObject({ code: 'wipe_lost' });

  await user.call('POST /sync/wipe', { repeat: cursor });
  await user.call('POST /sync/push', { since: cursor, fixes: [fixOf(2)] });
  await user.call('POST /sync/wipe', { repeat: cursor });
  expect(await user.pull()).toMatchObject({ fixes: [fixOf(2)], marks: [] });
  expect(await user.pull(`since=${user.head}`)).toMatchObject({ code: 'wiped', agoMs: 5000, repeated: true });
});
