import { createImports } from '@milestones/core/imports/create-imports';
import { DAY_MS, MINUTE_MS } from '@milestones/core/time/local-time';
import fc from 'fast-check';
import { startTestServer } from '../servers/test-server';
import { importSteps, readPresentSteps, undoImport } from './imports';
import { factsIn, walk } from './syncing-phone';
import { createTestAccount, syncInOrder } from './test-account';

const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 10);
const CLOCK_OFFSETS_MS = [0, DAY_MS, -DAY_MS];
const STEPS = [0, 1, 2, 3];
/** An undo, a reassignment and the removal of the reassigned fix each need one round to reach every device. */
const FINAL_SYNC_ROUNDS = 4;

let serverTime = Date.UTC(2027, 5, 15);
let server;
beforeAll(async () => (server = await startTestServer({ now: () => serverTime })));
afterAll(() => server.close());

const actionArbitrary = fc.record({
  type: fc.constantFrom('import', 'import', 'import', 'undo', 'undo', 'sync', 'sync', 'sync', 'track'),
  deviceIndex: fc.nat(CLOCK_OFFSETS_MS.length - 1),
  steps: fc.subarray(STEPS, { minLength: 1 }),
  importIndex: fc.nat(),
});

/** `stepsByOrigin` is the model: for each active origin, the steps that were absent on its device when it added them. */
async function applyAction({ type, steps, importIndex }, device, stepsByOrigin) {
  const presentSteps = await readPresentSteps(device);
  const newSteps = steps.filter((step) => !presentSteps.includes(step));
  if (type === 'sync') {
    await device.sync.syncNow();
  } else if (type === 'import') {
    stepsByOrigin.set(await importSteps(device, steps), newSteps);
  } else if (type === 'track' && newSteps.length > 0) {
    await walk(device.journal, newSteps[0]);
    stepsByOrigin.set(`tracked ${newSteps[0]}`, [newSteps[0]]);
  } else if (type === 'undo') {
    const pastImports = await createImports(device.journal).past();
    if (pastImports.length === 0) return;
    const { id } = pastImports[importIndex % pastImports.length];
    await undoImport(device, id);
    stepsByOrigin.delete(id);
  }
}

async function checkActions(actions) {
  const account = createTestAccount(server, () => serverTime);
  const devices = [];
  for (const offsetMs of CLOCK_OFFSETS_MS) devices.push(await account.openSignedInDevice(offsetMs));
  const stepsByOrigin = new Map();

  for (const action of actions) {
    serverTime += MINUTE_MS;
    await applyAction(action, devices[action.deviceIndex], stepsByOrigin);
  }
  for (let round = 0; round < FINAL_SYNC_ROUNDS; round++) await syncInOrder(...devices);

  const expectedSteps = [...new Set([...stepsByOrigin.values()].flat())].sort();
  const serverFacts = await account.readServerFacts();
  for (const device of devices) {
    expect(await readPresentSteps(device)).toEqual(expectedSteps);
    expect(await factsIn(device.journal)).toEqual(serverFacts);
  }
  expect(await account.close()).toEqual([]);
}

test(
  'every device ends with exactly the fixes that an active origin added',
  () =>
    fc.assert(fc.asyncProperty(fc.array(actionArbitrary, { minLength: 12, maxLength: 30 }), checkActions), {
      seed: 1,
      numRuns: RUN_COUNT,
    }),
  RUN_COUNT * 20_000,
);
