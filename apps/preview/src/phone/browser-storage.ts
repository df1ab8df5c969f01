import borders from '@milestones/atlas/dist/borders.bin';
import gazetteer from '@milestones/atlas/dist/gazetteer.db';
import shapes from '@milestones/atlas/dist/shapes.bin';
import { oneAtATime } from '@milestones/core/one-at-a-time';
import type { Storage } from '@milestones/core/ports/storage';
import { createSqlConnection } from '@milestones/phone/sql-connection';
import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

async function download(asset: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(asset).uri);
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}

/** expo-sqlite's browser build, whose files outlast a reload. */
export function createBrowserStorage(): Storage {
  // Its worker sets itself up on the first call, and breaks if a second arrives meanwhile.
  const connect = oneAtATime((open: () => Promise<SQLiteDatabase>) => open().then(createSqlConnection));
  // That takes as long as fetching the borders, which come first. A failure shows when the app's database opens.
  connect(() => openDatabaseAsync(':memory:')).catch(() => undefined);
  return {
    async openDatabase() {
      const connection = await connect(() => openDatabaseAsync('milestones.db'));
      // A browser charges by the number of reads and writes, and hardly by their size.
      await connection.all('pragma page_size = 32768', []);
      return connection;
    },
    readAsset: (name) => download({ borders, shapes }[name]),
    async openGazetteer() {
      const bytes = await download(gazetteer);
      return connect(() => deserializeDatabaseAsync(bytes));
    },
  };
}

/** Only one page at a time can hold the files. Resolves once this one does, which lasts until it closes. */
export function lockStorage(onWait: () => void): Promise<void> {
  return new Promise((resolve) => {
    const hold = (): Promise<never> => new Promise(() => resolve());
    void navigator.locks.request('storage', { ifAvailable: true }, (lock) => {
      if (lock) return hold();
      onWait();
      return navigator.locks.request('storage', hold);
    });
  });
}

/** Call it before any database is opened. */
export async function eraseStorage(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
}
