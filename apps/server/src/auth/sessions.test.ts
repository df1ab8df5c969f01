import { caller, newEmail, signInOverHttp } from '@milestones/test/servers/api-client';
import { startTestServer } from '@milestones/test/servers/test-server';
import { readSettings } from '../settings';
import { startServer } from '../start-server';
import { SESSION_MS } from './sessions';

let now = Date.UTC(2027, 0, 1);
let server;
beforeAll(async () => (server = await startTestServer({ now: () => now })));
afterAll(() => server.close());

const refresh = async ({ refreshToken }) =>
  (await caller(server.url)('POST /auth/refresh', { refreshToken })).body;
const works = async ({ sessionToken }) =>
  (await caller(server.url, sessionToken)('GET /sync/pull')).status === 200;

test('tokens have 256 bits, and neither they nor codes are stored as they are', async () => {
  const { sessionToken, refreshToken, email, call } = await signInOverHttp(server);
  await call('POST /auth/request-code', { email });
  const rows = await server.database.query('SELECT * FROM tokens, sessions, sign_in_codes');
  const stored = Buffer.concat(rows.flatMap(Object.values).filter(Buffer.isBuffer));
  for (const token of [sessionToken, refreshToken]) {
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect(stored.includes(token) || stored.includes(token, 0, 'base64url')).toBe(false);
  }
  expect(stored.includes(server.inbox.codeFor(email))).toBe(false);
  expect(await works({ sessionToken: refreshToken })).toBe(false);
});

test('a session token lasts an hour, and a refresh gives another', async () => {
  const first = await signInOverHttp(server);
  now += first.expiresIn * 1000;
  expect(await works(first)).toBe(false);
  expect(await works(await refresh(first))).toBe(true);
});

test('a refresh token works until its successor is used, and after that ends the session', async () => {
  const first = await signInOverHttp(server);
  const otherDevice = await signInOverHttp(server, first.email);
  const [second] = [await refresh(first), await refresh(first)];
  const third = await refresh(second);
  expect(await works(third)).toBe(true);

  expect(await refresh(first)).toMatchObject({ code: 'unauthorized' });
  expect(await works(third)).toBe(false);
  expect(await refresh(third)).toMatchObject({ code: 'unauthorized' });
  expect(await works(otherDevice)).toBe(true);
});

test('signing out ends that session alone', async () => {
  const leaving = await signInOverHttp(server);
  const staying = await signInOverHttp(server, leaving.email);
  await leaving.call('POST /auth/sign-out', { refreshToken: leaving.refreshToken });
  expect([await works(leaving), await works(staying)]).toEqual([false, true]);
  expect(await refresh(leaving)).toMatchObject({ code: 'unauthorized' });
});

test('the clean-up takes what has expired, and leaves a session that is in use', async () => {
  const [idle, active] = [await signInOverHttp(server), await signInOverHttp(server)];
  await idle.call('POST /auth/request-code', { email: newEmail() });
  now += SESSION_MS - 1;
  const renewed = await refresh(active);
  now += 86_400_000;
  expect(await refresh(idle)).toMatchObject({ code: 'unauthorized' });

  await (await startServer(readSettings(server.environment), { now: () => now })).close();
  const count = async (table) => (await server.database.query(`SELECT FROM ${table}`)).length;
  expect(await Promise.all(['sessions', 'tokens', 'sign_in_codes', 'rate_limits'].map(count))).toEqual([
    1, 1, 0, 0,
  ]);
  expect(await works(await refresh(renewed))).toBe(true);
});
