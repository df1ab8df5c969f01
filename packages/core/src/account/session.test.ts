import { createServer } from 'node:http';
import { newEmail } from '@milestones/test/servers/api-client';
import { listen } from '@milestones/test/servers/listen';
import { startTestServer } from '@milestones/test/servers/test-server';
import { factsIn, openSyncingPhone, walk } from '@milestones/test/sync/syncing-phone';
import Sqlite from 'better-sqlite3';

let now = Date.UTC(2027, 5, 15);
let server, phone, email;
beforeAll(async () => (server = await startTestServer({ now: () => now })));
afterAll(() => server.close());
beforeEach(async () => {
  phone = await openSyncingPhone(server);
  await phone.signIn((email = newEmail()));
});
afterEach(async () => {
  await phone.sync.close();
  expect(phone.errors.reported).toEqual([]);
});

const rowsOnServer = async (table) =>
  (
    await server.database.query(`SELECT FROM ${table} JOIN users ON users.id = user_id WHERE email = $1`, [
      email,
    ])
  ).length;

/** Syncs once with something else answering in the server's place. */
async function syncAgainst(handler) {
  const standIn = createServer(handler);
  const url = `http://127.0.0.1:${await listen(standIn)}`;
  phone.network.transport = (address, init) => fetch(address.replace(server.url, url), init);
  await phone.sync.syncNow();
  standIn.close().closeAllConnections();
}

test('tokens are kept in the keychain alone, and outlast a restart', async () => {
  const { sessionToken, refreshToken } = JSON.parse(phone.keychain.state.secrets['session.v1']);
  expect([sessionToken, refreshToken].filter((token) => phone.sqlite.serialize().includes(token))).toEqual(
    [],
  );
  await phone.restart();
  await walk(phone.journal, 0);
  await phone.sync.syncNow();
  expect(await rowsOnServer('fixes')).toBe(1);
});

test('an expired token is refreshed, even if the first reply to that is lost', async () => {
  now += 2 * 3_600_000;
  phone.network.transport = async (url, init) => {
    const response = await fetch(url, init);
    if (!url.endsWith('/refresh')) return response;
    phone.network.transport = fetch;
    throw new TypeError('Lost');
  };
  await walk(phone.journal, 0);
  await phone.sync.syncNow();
  expect(phone.sync.state()).toMatchObject({ status: 'offline', signInNeeded: false });
  await phone.sync.syncNow();
  expect(phone.sync.state()).toMatchObject({ status: 'idle', pendingCount: 0 });
});

test('when the session has ended the user is asked to sign in, and the queue waits for that', async () => {
  await server.database.query('DELETE FROM sessions');
  await walk(phone.journal, 0, 2);
  await phone.sync.syncNow();
  const { requests } = phone.network.state;
  await phone.restart();
  await phone.sync.syncNow();
  expect(phone.sync.state()).toMatchObject({
    status: 'error',
    signInNeeded: true,
    pendingCount: 2,
    account: { email },
  });
  await expect(phone.sync.deleteAllData()).rejects.toThrow('Sign in again. Nothing was deleted');
  expect(phone.network.state.requests).toBe(requests);

  await phone.signIn(email.toUpperCase());
  expect(phone.sync.state()).toMatchObject({
    status: 'idle',
    signInNeeded: false,
    error: null,
    askTracking: false,
  });
  expect(await rowsOnServer('fixes')).toBe(2);
});

test("a phone set up from another's backup asks to sign in, and a reinstall drops the tokens left behind", async () => {
  const copy = await openSyncingPhone(server, { sqlite: new Sqlite(phone.sqlite.serialize()) });
  const reinstalled = await openSyncingPhone(server, { keychain: phone.keychain });
  await Promise.all([copy.sync.syncNow(), reinstalled.sync.syncNow()]);
  expect(copy.sync.state()).toMatchObject({ signInNeeded: true, account: { email } });
  expect(reinstalled.sync.state()).toMatchObject({ status: 'off', account: null });
  expect(Object.keys(phone.keychain.state.secrets)).toEqual(['device-id']);
  expect(copy.network.state.requests + reinstalled.network.state.requests).toBe(0);
});

test('signing out ends the session and keeps the history, and then no request is made', async () => {
  await walk(phone.journal, 0);
  await phone.sync.signOut();
  const { requests } = phone.network.state;
  await walk(phone.journal, 1);
  for (const on of [true, false]) phone.network.setAirplaneMode(on);
  phone.clock.advance(86_400_000);
  await phone.sync.syncNow();
  expect([phone.sync.state().status, phone.network.state.requests, await rowsOnServer('sessions')]).toEqual([
    'off',
    requests,
    0,
  ]);
  expect((await factsIn(phone.journal)).fixes).toHaveLength(2);
});

test("moving to the user's own server takes the history there, and neither server sees the other's tokens", async () => {
  const own = await startTestServer();
  const hosts = new Map();
  phone.network.transport = (url, init) => {
    const token = init.headers.Authorization;
    if (token) hosts.set(token, new Set(hosts.get(token)).add(new URL(url).origin));
    return fetch(url, init);
  };
  await walk(phone.journal, 0, 3);
  await phone.sync.syncNow();
  const { account, leaving } = await phone.sync.requestCode({ email, serverUrl: `${own.url}/` });
  expect(leaving).toEqual({ email, serverUrl: server.url });
  await phone.sync.signIn(account, own.inbox.codeFor(email), 'merge');
  await phone.restart();
  await phone.sync.syncNow();

  expect(phone.sync.serverUrl()).toBe(own.url);
  expect(await own.database.query('SELECT FROM fixes')).toHaveLength(3);
  expect([...hosts.values()]).toEqual([new Set([server.url]), new Set([own.url])]);
  await own.close();
});

test('a redirect is not followed', async () => {
  const paths = [];
  await syncAgainst(
    ({ url }, response) => paths.push(url) && response.writeHead(307, { Location: '/elsewhere' }).end(),
  );
  expect(paths).toEqual([expect.stringContaining('/sync/pull')]);
});

test('a reply that stalls is given up after 15 s', async () => {
  await syncAgainst((_, response) => response.write('{', () => phone.clock.advance(15_000)));
  expect(phone.sync.state().status).toBe('offline');
});

test.each([
  [200, 'error'],
  [401, 'error'],
  [502, 'offline'],
])("a hotel's page with status %i acknowledges nothing and signs nobody out", async (code, status) => {
  await walk(phone.journal, 0);
  await syncAgainst((_, response) => response.writeHead(code).end('<h1>Welcome</h1>'));
  expect(phone.sync.state()).toMatchObject({ status, pendingCount: 1, signInNeeded: false });
});
