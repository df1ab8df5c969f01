import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createDevice } from '@milestones/test/stand-ins/device';
import { createCrashReports } from './crash-reports';

let received;
const rollbar = createServer(async (request, response) => {
  received.push({ url: request.url, headers: request.headers, body: await text(request) });
  response.setHeader('Connection', 'close').end('{"err":0}');
});

beforeAll(() => once(rollbar.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => void (received = []));
afterAll(() => void rollbar.close());

function start(options = {}) {
  const device = createDevice();
  const send = createCrashReports(device, {
    url: `http://127.0.0.1:${rollbar.address().port}/api/1/item/`,
    token: 'client-token',
    context: { environment: 'production', platform: 'android', version: '1.2.3' },
    isAllowed: async () => true,
    ...options,
  });
  return { ...device, send };
}

const faultAt = (line, message = 'failed') =>
  Object.assign(new Error(message), {
    stack: `Error: ${message}\n    at save (address at index.android.bundle:1:${line})`,
  });

test('these bytes, and no others, reach Rollbar', async () => {
  const message = `UNIQUE constraint failed: insert into marks values (69.6492, 18.9553, 'Tromsø', 'With Ada', 'ada@example.org') -- Bearer s3cret`;

  await start().send(Object.assign(faultAt(80, message), { home: { lat: 59.91 } }));

  expect(received).toEqual([
    {
      url: '/api/1/item/',
      headers: expect.objectContaining({
        'x-rollbar-access-token': 'client-token',
        'content-type': 'application/json',
      }),
      body:
        '{"data":{"environment":"production","platform":"android","code_version":"1.2.3","language":"javascript",' +
        '"level":"error","body":{"trace_chain":[{"exception":{"class":"Error","message":"constraint failed"},' +
        '"frames":[{"filename":"index.android.bundle","lineno":1,"colno":80,"method":"save"}]}]}}}',
    },
  ]);
});

test.each([
  ['no token is configured', { token: null }],
  ['the user has turned reports off', { isAllowed: async () => false }],
  [
    'the user’s choice cannot be read',
    { isAllowed: () => Promise.reject(new Error('file is not a database')) },
  ],
])('nothing is sent when %s', async (_, options) => {
  const { send, network } = start(options);
  await send(faultAt(1));
  expect(network.state.requests).toBe(0);
});

test('a fault is sent once, and a run sends twenty at most', async () => {
  const { send } = start();
  for (const line of [1, 1, 1]) await send(faultAt(line));
  expect(received).toHaveLength(1);
  for (let line = 2; line < 30; line++) await send(faultAt(line));
  expect(received).toHaveLength(20);
});

test('a report gives up quietly when offline, and after three seconds without a reply', async () => {
  const { send, clock, network } = start();
  network.setAirplaneMode(true);
  await expect(send(faultAt(1))).resolves.toBeUndefined();

  network.setAirplaneMode(false);
  network.transport = () => new Promise(() => {});
  const sending = send(faultAt(2));
  clock.advance(3000);
  await expect(sending).resolves.toBeUndefined();
});
