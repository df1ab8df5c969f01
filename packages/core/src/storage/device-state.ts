import type { Database } from './schema';

/** One JSON value that belongs to this device and never syncs. Erasing the facts leaves it. */
export interface DeviceState<T> {
  get(db: Database): Promise<T>;
  set(db: Database, value: T): Promise<void>;
}

export function deviceState<T>(key: string, initial: T): DeviceState<T> {
  return {
    async get(db) {
      const row = await db
        .selectFrom('device_state')
        .select('value')
        .where('key', '=', key)
        .executeTakeFirst();
      return row ? (JSON.parse(row.value) as T) : initial;
    },
    async set(db, value) {
      await db
        .replaceInto('device_state')
        .values({ key, value: JSON.stringify(value) })
        .execute();
    },
  };
}
