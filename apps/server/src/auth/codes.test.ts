import { caller, newEmail, signInOverHttp } from '@milestones/test/servers/api-client';
import { startTestServer } from '@milestones/test/servers/test-server';
import { readSettings } from '../settings';
import { startServer } from '../start-server';

const MINUTE = 60_000;
let now = Date.UTC(2027, 0, 1);
let server, twin, call;

beforeAll(async () => {
  server = await startTestServer({
    now: () => now,
    settings: { TRUSTED_PROXIES: '127.0.0.1', LOG_LEVEL: 'silent' },
  });
  twin = await startServer(readSettings(server.environment), { now: () => now });
  call = caller(server.url);
});
afterAll(() => twin.close().then(server.close));

async function request(email) {
  await call('POST /auth/request-code', { email });
  return server.inbox.codeFor(email);
}
const verify = async (email, code, { url } = server) =>
  (await caller(url)('POST /auth/verify-code', { email, code })).status;
const otherThan = (code, by = 1) => String((Number(code) + by) % 1e6).padStart(6, '0');

test('a mailed code works once, on any instance, whatever the case and spaces of the address', async () => {
  await call('POST /auth/request-code', { email: '  Ada.Lovelace+x@Example.TEST ' });
  const code = server.inbox.codeFor('ada.lovelace+x@example.test');
  const tries = [server, twin, server].map((instance) =>
    verify('ADA.lovelace+x@example.test', code, instance),
  );
  expect((await Promise.all(tries)).sort()).toEqual([200, 401, 401]);
});

test('a code lasts ten minutes, is for one address, and gives way to a newer one', async () => {
  const [email, other] = [newEmail(), newEmail()];
  const replaced = await request(email);
  const code = await request(email);
  const othersCode = await request(other);
  expect(await verify(email, replaced)).toBe(401);
  expect(await verify(other, code)).toBe(401);
  now += 10 * MINUTE - 1;
  expect(await verify(email, code)).toBe(200);
  now += 1;
  expect(await verify(other, othersCode)).toBe(401);
});

test('the fifth try still counts, and parallel guesses get no sixth', async () => {
  const email = newEmail();
  let code = await request(email);
  for (let tries = 0; tries < 4; tries++) await verify(email, otherThan(code));
  expect(await verify(email, code)).toBe(200);

  code = await request(email);
  await Promise.all(
    Array.from({ length: 14 }, (_, n) => verify(email, otherThan(code, n + 1), n % 2 ? server : twin)),
  );
  expect(await server.database.query('SELECT max(tries) FROM sign_in_codes')).toEqual([{ max: 5 }]);
  expect(await verify(email, code)).toBe(401);
});

test('asking for new codes does not renew the budget for wrong ones', async () => {
  const email = newEmail();
  for (let round = 0; round < 4; round++) {
    const code = await request(email);
    await Promise.all([1, 2, 3, 4, 5].map((by) => verify(email, otherThan(code, by))));
  }
  const refused = await call('POST /auth/verify-code', { email, code: await request(email) });
  expect(refused).toMatchObject({ status: 429, body: { message: expect.stringContaining('in 24 hours') } });
  expect(refused.headers.get('Retry-After')).toBe('86400');
  now += 24 * 60 * MINUTE;
  expect(await verify(email, await request(email))).toBe(200);
});

test('instances share the limit on mail to one address', async () => {
  const email = newEmail();
  const asks = Array.from({ length: 14 }, (_, n) =>
    caller([server, twin][n % 2].url)('POST /auth/request-code', { email }),
  );
  expect((await Promise.all(asks)).filter(({ status }) => status === 429)).toHaveLength(4);
  expect(server.inbox.messages.filter(({ to }) => to === email)).toHaveLength(10);
});

test('behind a proxy each network has a limit of its own, and an IPv6 subscriber is one network', async () => {
  const ask = async (ip) =>
    (await call('POST /auth/request-code', { email: newEmail() }, { 'X-Forwarded-For': ip })).status;
  await server.database.query('DELETE FROM rate_limits');
  await ask('2001:db8::1');
  await server.database.query('UPDATE rate_limits SET count = 300');
  expect([await ask('2001:db8::2'), await ask('2001:db8:1::1')]).toEqual([429, 200]);
});

test('replies are the same for a known address and an unknown one', async () => {
  const { email: known } = await signInOverHttp(server);
  const repliesFor = async (email) =>
    [
      await call('POST /auth/verify-code', { email, code: '000000' }),
      await call('POST /auth/request-code', { email }),
      await call('POST /auth/verify-code', { email, code: otherThan(server.inbox.codeFor(email)) }),
    ].map(({ status, body }) => ({ status, body }));
  expect(await repliesFor(known)).toEqual(await repliesFor(newEmail()));
});

test.each(['ada..lovelace@example.test', '.ada@example.test'])(
  '%s cannot be mailed, which is a mistake and no outage',
  async (email) => {
    expect(await call('POST /auth/request-code', { email })).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('Check its spelling') },
    });
  },
);

test.each([
  'nobody',
  'a@b',
  'a@example.test, b@example.test',
  'a@example.test\r\nBcc: b@example.test',
  `${'a'.repeat(300)}@example.test`,
  7,
])('nothing is mailed to what is not one address (%#)', async (email) => {
  const sent = server.inbox.messages.length;
  expect(await call('POST /auth/request-code', { email })).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(/^email: /) },
  });
  expect(server.inbox.messages).toHaveLength(sent);
});
