import { CompiledQuery, sql } from 'kysely';
import type { Database } from './schema';

/** One JSON value that belongs to this device and never syncs. Erasing the facts leaves it. */
export interface DeviceState<T> {
  get(db: Database): Promise<T>;
  set(db: Database, value: T): Promise<void>;
}

export function deviceState<T>(key: string, initial: T): DeviceState<T> {
  const read = CompiledQuery.raw('select value from device_state where key = ?', [key]);
  return {
    async get(db) {
      const [row] = (await db.executeQuery<{ value: string }>(read)).rows;
      return row ? (JSON.parse(row.value) as T) : initial;
    },
    async set(db, value) {
      // An unchanged value is left alone, which spares the disk a flush.
      await sql`insert into device_state values (${key}, ${JSON.stringify(value)})
        on conflict do update set value = excluded.value where value <> excluded.value`.execute(db);
    },
  };
}
