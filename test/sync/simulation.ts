/** Three phones with the real client share one account on the real server, while everything between them goes wrong. */
import { gunzipSync } from 'node:zlib';
import { InputError } from '@milestones/core/input-error';
import { DAY_MS, MINUTE_MS } from '@milestones/core/time/local-time';
import type { Facts } from '@milestones/protocol/api/sync';
import type { Fix } from '@milestones/protocol/fix';
import type { Mark } from '@milestones/protocol/marks';
import { newEmail } from '../servers/api-client';
import { backUp } from '../servers/backup';
import type { TestServer } from '../servers/test-server';
import { seededRandom } from '../stand-ins/randomness';
import { factsIn, openPhoneWithoutTimers, type SyncingPhone } from './syncing-phone';
import { importFixes, USER_ACTIONS, type Roll } from './user-actions';

/** The server's clock reads `time.now`, the true time. */
export interface World {
  server: TestServer;
  time: { now: number };
}

export interface Outcome {
  /** The three, and a fourth that joined at the end and so holds just what the server does. */
  phones: SyncingPhone[];
  /** Every version of a row that a user wrote, with the true time. */
  writes: { row: Fix | Mark; at: number }[];
  /** The true time of the last wipe that a user saw succeed, or 0. */
  confirmedWipeAt: number;
  story: string[];
}

const STEPS = 60;
const CLOCK_ERRORS = [0, 365 * DAY_MS, -365 * DAY_MS];

function rolling(seed: number): Roll {
  const random = seededRandom(seed);
  return (sides) => Math.floor(random() * sides);
}

function rowsIn({ body }: RequestInit): number {
  const { fixes, marks } = JSON.parse(gunzipSync(body as Uint8Array).toString()) as Facts;
  return fixes.length + marks.length;
}

function unreliable(roll: Roll): SyncingPhone['network']['transport'] {
  const pushes: [string, RequestInit][] = [];
  const sendUnheard = async (url: string, init: RequestInit): Promise<unknown> =>
    (await fetch(url, { ...init, signal: null })).arrayBuffer();
  return async (url, init) => {
    const fault = ['lost request', 'lost reply', 'repeat', 'late repeat'].at(roll(24));
    // The small batches that follow travel side by side.
    if (url.endsWith('/push') && rowsIn(init) > roll(12) + 1) return new Response(null, { status: 413 });
    if (fault === 'lost request') throw new TypeError(fault);
    if (url.endsWith('/push')) pushes.push([url, init]);
    if (fault === 'lost reply' || fault === 'repeat') await sendUnheard(url, init);
    if (fault === 'lost reply') throw new TypeError(fault);
    if (fault === 'late repeat' && pushes.length > 0) await sendUnheard(...pushes[roll(pushes.length)]);
    return fetch(url, init);
  };
}

export async function simulate({ server, time }: World, seed: number): Promise<Outcome> {
  const roll = rolling(seed);
  const email = newEmail();
  const outcome: Outcome = { phones: [], writes: [], confirmedWipeAt: 0, story: [] };
  const { phones } = outcome;

  async function addPhone(clockError: number): Promise<SyncingPhone> {
    const phone = await openPhoneWithoutTimers(server, () => time.now + clockError, roll(2 ** 30));
    phones.push(phone);
    return phone;
  }

  async function act(phone: SyncingPhone, action: typeof importFixes): Promise<void> {
    const rowsHeld = async (): Promise<(Fix | Mark)[]> => Object.values(await factsIn(phone.journal)).flat();
    const before = new Set((await rowsHeld()).map((row) => JSON.stringify(row)));
    await action(phone, roll);
    await phone.journal.ledger.settled();
    const written = (await rowsHeld()).filter((row) => !before.has(JSON.stringify(row)));
    outcome.writes.push(...written.map((row) => ({ row, at: time.now })));
  }

  function doSomething(phone: SyncingPhone): Promise<void> {
    const actions = Object.entries(USER_ACTIONS);
    const [name, action] = actions[roll(3) === 0 ? 0 : roll(actions.length)];
    outcome.story.push(name);
    return act(phone, action);
  }

  /** Lends a phone another network for a while. */
  async function over(
    phone: SyncingPhone,
    transport: typeof phone.network.transport,
    work: () => Promise<void>,
  ): Promise<void> {
    const usual = phone.network.transport;
    phone.network.transport = transport;
    await work();
    phone.network.transport = usual;
  }

  async function sync(phone: SyncingPhone): Promise<void> {
    await phone.sync.syncNow();
    // A backup knows nothing of the tokens given out since.
    if (phone.sync.state().signInNeeded) await over(phone, fetch, () => phone.signIn(email));
  }

  for (const clockError of CLOCK_ERRORS) {
    const phone = await addPhone(clockError);
    await act(phone, importFixes);
    await phone.signIn(email);
    phone.network.transport = unreliable(rolling(roll(2 ** 30)));
  }
  // With two, a restore can also move the server forward, or onto a history that it had left.
  const backups = [await backUp(server.database, 0), await backUp(server.database, 1)];

  const EVENTS: Record<string, [weight: number, (phone: SyncingPhone) => Promise<unknown>]> = {
    write: [20, doSomething],
    sync: [12, sync],
    allSync: [3, () => Promise.all(phones.map((phone) => phone.sync.syncNow()))],
    writeDuringPush: [
      3,
      (phone) => {
        let pushes = 0;
        const interrupted: typeof phone.network.transport = async (url, init) => {
          if (url.endsWith('/push') && pushes++ === 0) await doSomething(phone);
          return fetch(url, init);
        };
        return over(phone, interrupted, () => phone.sync.syncNow());
      },
    ],
    kill: [
      4,
      async (phone) => {
        let statements = roll(60);
        phone.diesAt = () => statements-- === 0;
        await phone.sync.syncNow();
        await phone.restart();
      },
    ],
    restoreFromCloud: [1, (phone) => phone.sync.restore()],
    wipe: [
      1,
      async (phone) => {
        try {
          await phone.sync.deleteAllData();
          outcome.confirmedWipeAt = time.now;
        } catch (error) {
          if (!(error instanceof InputError)) throw error;
        }
        await phone.sync.syncNow();
      },
    ],
    backUpServer: [
      2,
      async () => {
        const slot = roll(backups.length);
        backups[slot] = await backUp(server.database, slot);
      },
    ],
    restoreServer: [2, () => backups[roll(backups.length)]()],
  };
  const deck = Object.keys(EVENTS).flatMap((name) => Array<string>(EVENTS[name][0]).fill(name));

  for (let step = 0; step < STEPS; step++) {
    time.now += 1000 + roll(4 * MINUTE_MS);
    const [name, index] = [deck[roll(deck.length)], roll(phones.length)];
    outcome.story.push(`${index}:${name}`);
    await EVENTS[name][1](phones[index]);
  }

  await (await addPhone(0)).signIn(email);
  for (const phone of phones) phone.network.transport = fetch;
  // A repeated wipe, the uploads that follow it, and their way to the others each take a round.
  for (let round = 0; round < 4; round++) for (const phone of phones) await sync(phone);
  return outcome;
}
