import { sql } from 'kysely';
import type { Database } from '../storage/schema';
import type { RefusedRow } from './sync';
import { withSync, type Refusal } from './sync-tables';

const SHOWN = 20;

const SUBJECTS: Record<Refusal['entity'], string> = {
  fixes: 'A location',
  settings: 'A setting',
  past_homes: 'A past home',
  fix_edits: 'A correction',
  fix_origins: 'Locations that were added twice',
  record_events: 'A change to a record',
  region_visits: 'A deleted visit',
  photo_refs: 'A photo',
  trips: 'A trip’s name',
  imports: 'An import’s summary',
};

const STANDING = sql`
  sync_refusals as refusal where stamp = coalesce(
    (select stamp from fixes where refusal.entity = 'fixes' and id = refusal.id),
    (select stamp from marks where (entity, field, id) = (refusal.entity, refusal.field, refusal.id)))`;

export async function refuse(db: Database, refusal: Refusal): Promise<void> {
  await withSync(db).replaceInto('sync_refusals').values(refusal).execute();
}

export async function countRefused(db: Database): Promise<number> {
  return (await sql<{ count: number }>`select count(*) as count from ${STANDING}`.execute(db)).rows[0].count;
}

export async function listRefused(db: Database): Promise<RefusedRow[]> {
  const { rows } = await sql<Refusal>`select * from ${STANDING} order by stamp desc limit ${SHOWN}`.execute(
    db,
  );
  return rows.map(({ entity, field, id, reason }) => ({
    key: `${entity} ${field} ${id}`,
    subject: field === 'note' ? 'A note' : SUBJECTS[entity],
    reason,
  }));
}

export async function requeueRefused(db: Database): Promise<void> {
  await sql`
    update fixes set queued_at = refusal.queued_at from sync_refusals as refusal
    where refusal.entity = 'fixes' and (fixes.id, fixes.stamp) = (refusal.id, refusal.stamp)`.execute(db);
  await sql`
    update marks set queued_at = refusal.queued_at from sync_refusals as refusal
    where (marks.entity, marks.field, marks.id, marks.stamp)
      = (refusal.entity, refusal.field, refusal.id, refusal.stamp)`.execute(db);
  await withSync(db).deleteFrom('sync_refusals').execute();
}
