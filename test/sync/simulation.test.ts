import { mergeFix } from '@milestones/protocol/merge-fix';
import { startTestServer } from '../servers/test-server';
import { simulate } from './simulation';
import { factsIn } from './syncing-phone';

// SYNC_SEEDS=1-1000 runs a thousand, and SYNC_SEEDS=17 just that one.
const [first, last = first] = (process.env.SYNC_SEEDS ?? '1-8').split('-').map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);

const time = { now: Date.UTC(2027, 5, 15) };
let server;
beforeAll(async () => (server = await startTestServer({ now: () => time.now })));
afterAll(() => server.close());

const keyOf = (row) => `${row.entity ?? 'fixes'} ${row.id} ${row.field ?? ''}`;
const join = (held, row) => (row.entity ? (row.stamp > held.stamp ? row : held) : mergeFix(held, row));

function joinAll(rows) {
  const joined = {};
  for (const row of rows) joined[keyOf(row)] = join(joined[keyOf(row)] ?? row, row);
  return joined;
}

async function viewOf({ journal, thumbnails, sync, errors }) {
  await journal.ledger.settled();
  const facts = await factsIn(journal);
  const photos = facts.marks.filter(({ field, value }) => field === 'photo' && value);
  expect(errors.reported).toEqual([]);
  expect(sync.state()).toMatchObject({ status: 'idle', pendingCount: 0, refusedCount: 0, restoring: null });
  expect((await thumbnails.list()).sort()).toEqual(photos.map(({ id }) => id));
  return { facts, records: await journal.records.current(), visits: await journal.regions.visits() };
}

test.each(seeds)('three devices agree, lose nothing and bring nothing back: seed %i', async (seed) => {
  const { phones, writes, confirmedWipeAt, story } = await simulate({ server, time }, seed);
  try {
    const [view, ...others] = await Promise.all(phones.map(viewOf));
    for (const other of others) expect(other).toEqual(view);

    const { email } = phones[0].sync.state().account;
    const [user] = await server.database.query('SELECT * FROM users WHERE email = $1', [email]);
    const wipedAt = Number(user.wiped_at);
    expect(wipedAt).toBeGreaterThanOrEqual(confirmedWipeAt);

    // Exactly what was written since the last wipe is left, each field at its latest. Sync itself writes
    // `thumbUrl` and `origin`.
    const held = joinAll([
      ...view.facts.fixes,
      ...view.facts.marks.filter(({ field }) => field !== 'thumbUrl' && field !== 'origin'),
    ]);
    const kept = joinAll(writes.filter(({ at }) => at > wipedAt).map(({ row }) => row));
    expect(held).toEqual(kept);
  } catch (error) {
    console.error(`Seed ${seed}: ${story.join(' ')}`);
    throw error;
  } finally {
    await phones[0].sync.deleteAccount();
    for (const { sync, sqlite } of phones) await sync.close().then(() => sqlite.close());
  }
});
