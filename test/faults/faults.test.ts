import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { journalTables } from '@milestones/core/storage/migrations/0001-journal';
import { HOUR_MS, MINUTE_MS } from '@milestones/core/time/local-time';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { at } from '../histories/legs';
import { openTraveller } from '../histories/open-traveller';
import { BERLIN, PARIS, ROME, TROMSO } from '../histories/places';
import { fillWithHistory } from '../histories/seeded-history';
import { openTestApp } from '../node/open-test-app';
import { openTestJournal } from '../node/open-test-journal';
import { createDevice } from '../stand-ins/device';
import { JOBS } from './jobs';

const folder = mkdtempSync(join(tmpdir(), 'milestones-faults-'));
const newFile = () => join(mkdtempSync(join(folder, 'phone-')), 'journal.db');
afterAll(() => rmSync(folder, { recursive: true }));

function contentsOf(file, tables = ['fixes', 'marks', 'spans', 'record_events', 'region_visits', 'trips']) {
  const sqlite = new Sqlite(file);
  expect(sqlite.pragma('integrity_check', { simple: true })).toBe('ok');
  const rows = tables.map((table) => sqlite.prepare(`select * from ${table}`).all());
  sqlite.close();
  return JSON.stringify(rows);
}

function dieMidway(file, job, nth) {
  const script = join(import.meta.dirname, 'die-midway.ts');
  const { signal, stderr } = spawnSync(process.execPath, ['--import', 'tsx', script, file, job, nth], {
    encoding: 'utf8',
  });
  expect(signal ?? stderr).toBe('SIGKILL');
}

async function withJournal(file, work) {
  const { journal } = await openTestJournal({ file });
  await work(journal);
  await journal.close();
}

describe('a process that is killed', () => {
  const original = newFile();
  beforeAll(() => withJournal(original, (journal) => fillWithHistory(journal, { fixes: 500, seed: 1 })));
  const copy = (file = newFile()) => (copyFileSync(original, file), file);

  test.each(Object.keys(JOBS))(
    'during %s changes nothing, and doing it again gives the whole result',
    async (job) => {
      const [file, undisturbed] = [copy(), copy()];
      for (const nth of [3, 20]) {
        dieMidway(file, job, nth);
        expect(contentsOf(file)).toBe(contentsOf(original));
      }
      for (const each of [file, undisturbed]) await withJournal(each, JOBS[job]);
      const derived = (each) => contentsOf(each, ['record_events', 'region_visits', 'trips']);
      expect(derived(file)).toBe(derived(undisturbed));
      expect(derived(file)).not.toBe(derived(original));
    },
  );

  test('during a migration leaves the old version whole, and the next start finishes it', async () => {
    const file = newFile();
    const old = new Sqlite(file);
    old.exec(`${journalTables.join(';')}; pragma user_version = 1`);
    old.prepare('attach ? as lived').run(original);
    for (const table of ['fixes', 'marks']) {
      const columnNames = old.pragma(`main.table_info(${table})`).map(({ name }) => name);
      old.exec(`insert into ${table} select ${columnNames.join()} from lived.${table}`);
    }
    old.close();
    const before = contentsOf(file, ['sqlite_schema', 'fixes', 'marks']);

    dieMidway(file, 'migration', 2);
    expect(contentsOf(file, ['sqlite_schema', 'fixes', 'marks'])).toBe(before);
    await withJournal(file, async () => {});
    expect(contentsOf(file)).toBe(contentsOf(original));
  });
});

test('on a full disk nothing is half-written, the user is told, and the fixes are saved once there is room', async () => {
  const { journal, deliver, visited, notifications, clock } = await openTraveller(BERLIN, {
    file: newFile(),
  });
  const allowPages = (count) => sql.raw(`pragma max_page_count = ${count}`).execute(journal.ledger.db);
  await deliver(at(BERLIN, clock.now() - 24 * HOUR_MS));
  const { id } = (await journal.records.current()).north;
  await allowPages(1);

  const stroll = Array.from({ length: 200 }, (_, minute) => at(PARIS, clock.now() - minute * MINUTE_MS));
  await expect(deliver(...stroll)).rejects.toThrow('out of storage');
  await expect(journal.records.setNote(id, 'Long. '.repeat(1500))).rejects.toThrow('out of storage');
  expect([await visited(), (await journal.tracking.status()).unsaved]).toEqual([['DE'], true]);
  expect(notifications.state.shown.map(({ title }) => title)).toEqual(['Your travels are not being saved']);

  await allowPages(1_000_000);
  await deliver();
  expect([await visited(), (await journal.tracking.status()).unsaved]).toEqual([['DE', 'FR'], false]);
  expect(notifications.state.shown.map(({ title }) => title).sort()).toEqual([
    '3 new records',
    'New country: France',
  ]);
  await journal.close();
});

test('a write that fails or is cancelled takes nothing with it, not even a fix delivered meanwhile', async () => {
  const { journal, deliver, visited, clock } = await openTraveller(BERLIN);
  await deliver(at(ROME, '2020-01-01'));
  const controller = new AbortController();
  const outcomes = await Promise.allSettled([
    journal.ledger.write((write) => write.erase().then(() => Promise.reject(new Error('Half-way')))),
    deliver(at(PARIS, clock.now())),
    journal.settings.update(
      { home: { ...ROME, label: 'Rome' } },
      { signal: controller.signal, onProgress: () => controller.abort() },
    ),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled', 'rejected']);
  expect([await visited(), (await journal.settings.get()).home]).toMatchObject([['IT', 'FR'], BERLIN]);
});

test.each([
  ['is damaged', (file) => writeFileSync(file, 'Not a database. '.repeat(500)), 'not a database'],
  [
    'is from a newer app',
    (file) => new Sqlite(file).exec('pragma journal_mode = wal; pragma user_version = 999').close(),
    'newer version',
  ],
])('a database that %s is refused and left as it was', async (_, make, message) => {
  const file = newFile();
  make(file);
  const bytes = readFileSync(file);
  await expect(openTestJournal({ file })).rejects.toMatchObject({
    message: expect.stringContaining(message),
  });
  expect(readFileSync(file).equals(bytes)).toBe(true);
});

test('an app update with another atlas locates every fix again', async () => {
  const file = newFile();
  const { journal, deliver } = await openTraveller(BERLIN, { file });
  await deliver(at(PARIS, '2020-01-01'));
  await journal.close();
  const { borders } = journal.atlas;
  const redrawn = {
    ...borders,
    version: 'next',
    airportAt: () => null,
    locate: () => borders.locate(ROME.lat, ROME.lon),
  };
  const updated = await openTraveller(BERLIN, { file, atlas: { ...journal.atlas, borders: redrawn } });
  expect(await updated.visited()).toEqual(['IT']);
  await updated.journal.close();
});

test('erased facts cannot be read back from the files', async () => {
  const file = newFile();
  const { journal, deliver } = await openTraveller(BERLIN, { file });
  await deliver(at(TROMSO, '2020-01-01'));
  const { id, spot } = (await journal.records.current()).north;
  await journal.records.setNote(id, 'Northern lights');
  const traces = () => {
    const bytes = Buffer.concat(
      readdirSync(join(file, '..')).map((name) => readFileSync(join(file, '..', name))),
    );
    return ['Northern lights', spot.fixId, spot.placeName].filter((text) => bytes.includes(text));
  };
  expect(traces()).toHaveLength(3);
  await journal.ledger.write((write) => write.erase());
  await journal.ledger.settled();
  expect(traces()).toEqual([]);
  await journal.close();
});

test('an erasure that was cut short after its commit is finished at the next start, once', async () => {
  const killed = newFile();
  await withJournal(newFile(), async ({ ledger }) => {
    const onCommit = () => sql`vacuum into ${killed}`.execute(ledger.db);
    await ledger.write((write) => write.erase(), { onCommit });
  });

  const { notifications } = createDevice();
  for (const left of [0, 1]) {
    await notifications.show({ id: 'records', title: 'New record', body: 'Tromsø', link: '', sound: true });
    const { app } = await openTestApp({ file: killed, ports: { notifications } });
    await app.close();
    expect(notifications.state.shown).toHaveLength(left);
  }
});
