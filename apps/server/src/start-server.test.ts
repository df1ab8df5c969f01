import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { caller, newEmail, signInOverHttp } from '@milestones/test/servers/api-client';
import { createTestDatabase } from '@milestones/test/servers/database';
import { listen } from '@milestones/test/servers/listen';
import { startServerProcess } from '@milestones/test/servers/server-process';
import { startTestServer } from '@milestones/test/servers/test-server';
import { fixOf, idOf } from '@milestones/test/sync/facts';
import pg from 'pg';
import { readSettings } from './settings';
import { startServer } from './start-server';

let server, program;
beforeAll(async () => (server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } })));
afterAll(async () => {
  await program?.stop();
  await server.close();
});

/** Starts a push that stays inside its transaction until it is released. */
async function stalledPush(call) {
  const blocker = new pg.Client(server.database.url).on('error', () => undefined);
  await blocker.connect();
  await blocker.query('BEGIN; LOCK TABLE pushes');
  const answer = call('POST /sync/push', { fixes: [fixOf(1)] });
  const waiting = `SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`;
  while ((await blocker.query(waiting)).rowCount === 0) {
    if (!(await Promise.race([answer, setTimeout(10)]))) continue;
    await blocker.end();
    throw new Error('The push did not reach its transaction');
  }
  return {
    answer,
    cutOff: () => blocker.query(`SELECT pg_terminate_backend(pid) FROM (${waiting}) AS stalled`),
    release: () => blocker.end(),
  };
}

test('it recovers after PostgreSQL was down, and a push that was cut off left nothing', async () => {
  const { call } = await signInOverHttp(server);
  const { answer, cutOff } = await stalledPush(call);
  await cutOff();
  await server.database.setDown(true);
  expect(await answer).toMatchObject({ status: 500, body: { code: 'internal' } });
  expect((await call('GET /health')).status).toBe(503);
  // A 401 here would sign every device out.
  expect((await call('GET /sync/pull')).status).toBe(500);

  await server.database.setDown(false);
  expect(await call('GET /health')).toMatchObject({ status: 200, body: { status: 'ok' } });
  await call('POST /sync/push', { fixes: [fixOf(2)] });
  expect((await call('GET /sync/pull')).body.fixes).toEqual([fixOf(2)]);
});

test('it recovers after SMTP was down, and the failed tries are not held against the address', async () => {
  const email = newEmail();
  server.inbox.setDown(true);
  const tries = await Promise.all(
    Array.from({ length: 10 }, () => caller(server.url)('POST /auth/request-code', { email })),
  );
  expect(tries).toMatchObject(
    Array(10).fill({ status: 503, body: { message: expect.stringContaining('could not be mailed') } }),
  );
  server.inbox.setDown(false);
  expect((await (await signInOverHttp(server, email)).call('GET /sync/pull')).status).toBe(200);
});

test.each(['post-token', ''])(
  'a 5xx is logged, and reported if the token is "%s", with nothing private in either',
  async (token) => {
    const [lines, reports] = [[], []];
    const rollbar = createServer(async (request, response) => {
      reports.push({ token: request.headers['x-rollbar-access-token'], body: await text(request) });
      response.setHeader('Connection', 'close').end();
    });
    const logging = await startServer(
      readSettings({ ...server.environment, LOG_LEVEL: 'info', ROLLBAR_TOKEN: token }),
      {
        logOutput: { write: (line) => lines.push(line.replace(/"time":\d+/, '')) },
        rollbarUrl: `http://127.0.0.1:${await listen(rollbar)}`,
      },
    );
    const { call, email, sessionToken, refreshToken } = await signInOverHttp({ ...server, url: logging.url });
    const fix = fixOf(1, { track: 'Reykjavík' });
    // PostgreSQL quotes the failing value in this error.
    await server.database.query(
      'ALTER TABLE fixes ADD CONSTRAINT broken CHECK ((track || lon)::int > 0) NOT VALID',
    );
    expect((await call('POST /sync/push', { fixes: [fix] })).status).toBe(500);
    await server.database.query('ALTER TABLE fixes DROP CONSTRAINT broken');
    await call(`GET /photos/thumb/${idOf(7)}`);
    await call(`GET /${email}`);
    await logging.close();
    rollbar.close();

    expect(lines.join()).toMatch(/22P02.*"route":"\/sync\/push","status":500/s);
    expect(reports).toEqual(token ? [{ token, body: expect.stringContaining('22P02') }] : []);
    const secrets = [
      email,
      server.inbox.codeFor(email),
      sessionToken,
      refreshToken,
      '127.0.0.1',
      idOf(7),
      fix.id,
      fix.track,
      '105.27',
    ];
    expect(secrets.filter((secret) => JSON.stringify([lines, reports]).includes(secret))).toEqual([]);
  },
);

test('instances that start together migrate an empty database once', async () => {
  const database = await createTestDatabase();
  const settings = readSettings({ ...server.environment, DATABASE_URL: database.url });
  for (const instance of await Promise.all([
    startServer(settings),
    startServer(settings),
    startServer(settings),
  ])) {
    expect((await caller(instance.url)('GET /health')).status).toBe(200);
    await instance.close();
  }
  await database.drop();
});

test('it refuses a database that could not hold every note', async () => {
  const database = await createTestDatabase('LATIN1');
  const settings = readSettings({ ...server.environment, DATABASE_URL: database.url });
  await expect(startServer(settings)).rejects.toMatchObject({
    cause: { message: expect.stringContaining('has to be UTF8') },
  });
  await database.drop();
});

test('the program names each setting that it lacks, without showing a secret', async () => {
  const start = startServerProcess({
    ...server.environment,
    DATABASE_URL: '',
    SMTP_URL: 'hunter2',
    AUTH_SECRET: 'hunter2',
  });
  await expect(start).rejects.toThrow(
    /^Exit code 1: The server cannot start.\nDATABASE_URL must.*\nSMTP_URL must.*\nAUTH_SECRET must.*\n$/,
  );
  await expect(start).rejects.not.toThrow('hunter2');
});

test('on SIGTERM the program finishes the request in hand, then exits', async () => {
  program = await startServerProcess(server.environment);
  const { call } = await signInOverHttp({ ...server, url: program.url });
  const { answer, release } = await stalledPush(call);
  const exitCode = program.stop();
  while ((await call('GET /health').catch(() => null))?.status === 200) await setTimeout(10);
  await release();
  expect([(await answer).status, await exitCode]).toEqual([200, 0]);
});
