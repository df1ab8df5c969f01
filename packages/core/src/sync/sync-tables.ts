import type { Entity } from '@milestones/protocol/marks';
import type { Kysely } from 'kysely';
import type { Database, Tables } from '../storage/schema';

/** A row that left the queue unsent. It stands for as long as the row has this stamp. */
export interface Refusal {
  /** A fix has the entity `fixes` and an empty field. A thumbnail goes by its photo reference. */
  entity: Entity | 'fixes';
  field: string;
  id: string;
  stamp: string;
  queued_at: number;
  reason: string;
}

type SyncTables = {
  sync_refusals: Refusal;
  /** Thumbnails that the server is known to hold, with the stamp that their reference had. */
  sync_thumbnails: { id: string; stamp: string };
};

export const withSync = (db: Database): Kysely<Tables & SyncTables> => db.$extendTables<SyncTables>();

export async function clearSyncTables(db: Database): Promise<void> {
  for (const table of ['sync_refusals', 'sync_thumbnails'] as const) {
    await withSync(db).deleteFrom(table).execute();
  }
}
