import type { Atlas } from '@milestones/atlas/atlas';
import { openAtlas } from '@milestones/atlas/open-atlas';
import type { Journal } from '@milestones/core/journal';
import { openJournal } from '@milestones/core/open-journal';
import { startPhotoCleanup } from '@milestones/core/photos/cleanup';
import type { SqlConnection } from '@milestones/core/ports/storage';
import type { Thumbnails } from '@milestones/core/ports/thumbnails';
import { fixOfRow } from '@milestones/core/storage/fix-rows';
import { markOfRow } from '@milestones/core/storage/marks';
import { createSync } from '@milestones/core/sync/create-sync';
import type { HistoryChoice, Sync } from '@milestones/core/sync/sync';
import type { Facts } from '@milestones/protocol/api/sync';
import Sqlite from 'better-sqlite3';
import { connectTo, createNodeStorage } from '../node/storage';
import type { TestServer } from '../servers/test-server';
import { createClock } from '../stand-ins/clock';
import { createDevice, type Device } from '../stand-ins/device';
import { createRandomness } from '../stand-ins/randomness';
import { createSystem } from '../stand-ins/system';
import { createThumbnails } from '../stand-ins/thumbnails';
import { measurementOf } from './facts';

export interface SyncingPhone extends Device {
  journal: Journal;
  sync: Sync;
  thumbnails: Thumbnails;
  sqlite: Sqlite.Database;
  /** Sees every statement. At the first that it picks the app dies: nothing more is stored or sent. */
  diesAt: ((statement: string) => boolean) | null;
  /** Starts the app again on what it left behind. */
  restart(): Promise<void>;
  /** Resolves after the first sync. */
  signIn(email: string, history?: HistoryChoice): Promise<void>;
}

let sharedAtlas: Promise<Atlas> | undefined;

/** The real journal and sync client, on SQLite in memory unless it is handed a database. */
export async function openSyncingPhone(
  server: Pick<TestServer, 'url' | 'inbox'>,
  { sqlite = new Sqlite(':memory:'), ...given }: Partial<Device & { sqlite: Sqlite.Database }> = {},
): Promise<SyncingPhone> {
  const device = { ...createDevice(), ...given };
  const thumbnails = createThumbnails();
  const atlas = await (sharedAtlas ??= openAtlas(createNodeStorage()));
  const fate: Pick<SyncingPhone, 'diesAt'> = { diesAt: null };

  async function start(): Promise<Pick<SyncingPhone, 'journal' | 'sync'>> {
    const real = connectTo(sqlite);
    let dead = false;
    const unlessDead = <T>(work: () => Promise<T>): Promise<T> =>
      dead ? Promise.reject(new Error('Killed')) : work();
    const connection: SqlConnection = {
      all(statement, parameters) {
        dead ||= fate.diesAt?.(statement) ?? false;
        if (dead && sqlite.inTransaction) sqlite.exec('rollback');
        return unlessDead(() => real.all(statement, parameters));
      },
      close: () => Promise.resolve(),
    };
    const ports = {
      ...device,
      thumbnails,
      storage: { ...createNodeStorage(), openDatabase: () => Promise.resolve(connection) },
      errors: { report: (error: unknown) => void (dead || device.errors.report(error)) },
      network: {
        ...device.network,
        fetch: (url: string, init: RequestInit) => unlessDead(() => device.network.fetch(url, init)),
      },
    };
    const journal = await openJournal(ports, atlas);
    startPhotoCleanup(journal.ledger, thumbnails);
    return { journal, sync: await createSync(journal, ports, { serverUrl: server.url, allowHttp: true }) };
  }

  const phone: SyncingPhone = Object.assign(fate, device, await start(), {
    thumbnails,
    sqlite,
    async restart() {
      await phone.sync.close();
      await phone.journal.close();
      phone.diesAt = null;
      Object.assign(phone, await start());
    },
    async signIn(email: string, history?: HistoryChoice) {
      const { account } = await phone.sync.requestCode({ email });
      await phone.sync.signIn(account, server.inbox.codeFor(account.email), history);
      await phone.sync.syncNow();
    },
  });
  return phone;
}

/** Opens a backgrounded phone whose timers never fire, so that it syncs only when a test calls for it. */
export function openPhoneWithoutTimers(
  server: TestServer,
  getTime: () => number,
  randomSeed: number,
): Promise<SyncingPhone> {
  return openSyncingPhone(server, {
    clock: { ...createClock(), now: getTime, after: () => () => undefined },
    system: createSystem({ foreground: false }),
    randomness: createRandomness(randomSeed),
  });
}

/** Every fact that a journal holds, in a fixed order. */
export async function factsIn({ ledger: { db } }: Journal): Promise<Facts> {
  const fixes = await db.selectFrom('fixes').selectAll().orderBy('id').execute();
  const marks = await db
    .selectFrom('marks')
    .selectAll()
    .orderBy('entity')
    .orderBy('id')
    .orderBy('field')
    .execute();
  return { fixes: fixes.map(fixOfRow), marks: marks.map(markOfRow) };
}

/** Tracks `count` steps of the journey that `measurementOf` describes. */
export async function walk({ ledger }: Journal, from: number, count = 1): Promise<void> {
  const steps = Array.from({ length: count }, (_, index) => measurementOf(from + index));
  await ledger.write((write) =>
    write.addFixes(steps, { source: 'tracked', track: ledger.deviceId, importId: null }),
  );
}
