import { gzipSync } from 'node:zlib';
import { ENDPOINTS } from '@milestones/protocol/api/endpoints';
import { API_LIMITS } from '@milestones/protocol/api/limits';
import { caller, signInOverHttp } from '@milestones/test/servers/api-client';
import { startTestServer } from '@milestones/test/servers/test-server';
import { fixOf, idOf, jpegOf } from '@milestones/test/sync/facts';

const PREVIEW = 'http://localhost:8081';
const JSON_TYPE = { 'Content-Type': 'application/json' };
const GZIPPED = { ...JSON_TYPE, 'Content-Encoding': 'gzip' };
const PUSH = 'POST /sync/push';
const UPLOAD = `PUT /photos/thumb/${idOf(1)}`;

let server, call;
beforeAll(async () => {
  server = await startTestServer({ allowedOrigins: [PREVIEW] });
  ({ call } = await signInOverHttp(server));
});
afterAll(() => server.close());

test('bodies travel gzipped in both directions', async () => {
  const fixes = Array.from({ length: API_LIMITS.pushRows }, (_, step) => fixOf(step));
  expect((await call(PUSH, gzipSync(JSON.stringify({ fixes })), GZIPPED)).status).toBe(200);
  const { headers, body } = await call('GET /sync/pull');
  expect([headers.get('Content-Encoding'), headers.get('Cache-Control'), body.fixes]).toEqual([
    'gzip',
    'no-store',
    fixes,
  ]);
});

test.each(
  [
    ['too many rows', 413, 'at most 200 rows', PUSH, { fixes: Array(150).fill(0), marks: Array(51).fill(0) }],
    [
      'a body that inflates past the limit',
      413,
      `${API_LIMITS.pushBytes} bytes`,
      PUSH,
      gzipSync(Buffer.alloc(API_LIMITS.pushBytes * 2, ' ')),
      GZIPPED,
    ],
    ['a large body at sign-in', 413, '4096 bytes', 'POST /auth/request-code', { email: ' '.repeat(5000) }],
    [
      'a large image',
      413,
      `${API_LIMITS.thumbnailBytes} bytes`,
      UPLOAD,
      gzipSync(Buffer.alloc(API_LIMITS.thumbnailBytes + 1)),
      { 'Content-Encoding': 'gzip' },
    ],
    ['broken gzip', 400, 'decompress', PUSH, gzipSync('{}').subarray(0, 12), GZIPPED],
    ['broken JSON', 400, 'JSON', PUSH, Buffer.from('{"fixes":'), JSON_TYPE],
    ['another encoding', 400, 'UTF-8', PUSH, Buffer.from('{"marks":["café"]}', 'latin1'), JSON_TYPE],
    ['deep nesting', 400, 'body: ', PUSH, Buffer.from('['.repeat(50_000) + ']'.repeat(50_000)), JSON_TYPE],
    ['rows under an unknown name', 400, '"rows"', PUSH, { rows: [fixOf(1)] }],
    [
      'a form',
      415,
      'application/json',
      PUSH,
      Buffer.from('a=1'),
      { 'Content-Type': 'application/x-www-form-urlencoded' },
    ],
    ['another compression', 415, 'gzipped', PUSH, {}, { 'Content-Encoding': 'br' }],
    ['an image that is no JPEG', 400, 'not a JPEG', UPLOAD, Buffer.from('<svg/>')],
    ['a malformed id', 400, 'photoRefId', 'PUT /photos/thumb/1', jpegOf()],
    ['a time for a cursor', 400, 'not a cursor', 'GET /sync/pull?since=2027-01-01T00:00:00Z'],
    ['a malformed path', 400, 'not a valid url', 'GET /photos/thumb/%zz'],
    ['an unknown path', 404, 'no such endpoint', 'GET /users'],
  ].map(([name, status, words, ...request]) => ({ name, status, words, request })),
)('$name is refused with $status and a reason', async ({ status, words, request }) => {
  expect(await call(...request)).toMatchObject({ status, body: { message: expect.stringContaining(words) } });
});

test('without a valid token, only health and sign-in answer', async () => {
  const open = [];
  for (const { method, path } of Object.values(ENDPOINTS)) {
    for (const token of [undefined, 'made-up']) {
      const { status } = await caller(server.url, token)(`${method} ${path.replace(':photoRefId', idOf(1))}`);
      if (status !== 401) open.push(path.split('/')[1]);
    }
  }
  expect(new Set(open)).toEqual(new Set(['health', 'auth']));
});

test('a browser is let in from the allowed origins alone', async () => {
  const allowed = async (Origin) =>
    (
      await call('OPTIONS /sync/push', undefined, { Origin, 'Access-Control-Request-Method': 'POST' })
    ).headers.get('Access-Control-Allow-Origin');
  expect([await allowed(PREVIEW), await allowed('https://other.example')]).toEqual([PREVIEW, null]);
});

test('the OpenAPI document has every endpoint, with the limits of the shared schemas', async () => {
  const { paths } = (await caller(server.url)('GET /openapi.json')).body;
  const operations = Object.values(paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId)).toEqual(Object.keys(ENDPOINTS));
  const { fixes } = paths['/sync/push'].post.requestBody.content['application/json'].schema.properties;
  expect(fixes.items.properties.lat).toEqual({ type: 'number', minimum: -90, maximum: 90 });
  expect(paths['/photos/thumb/{photoRefId}'].put.parameters).toMatchObject([
    { name: 'photoRefId', in: 'path' },
  ]);
});

test('an account that sends too much is told to wait, and others carry on', async () => {
  const other = await signInOverHttp(server);
  await server.database.query('UPDATE rate_limits SET count = 20000');
  expect(await call('GET /sync/pull')).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  expect((await other.call('GET /sync/pull')).status).toBe(200);
});
