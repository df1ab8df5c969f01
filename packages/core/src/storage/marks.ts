import type { Entity, Field, Mark, MarkValue } from '@milestones/protocol/marks';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { anyOf } from './bulk';
import type { Database, MarksTable } from './schema';

export const markOfRow = ({ entity, id, field, value, stamp }: MarksTable): Mark =>
  ({ entity, id, field, stamp, value: JSON.parse(value ?? 'null') as unknown }) as Mark;

export const rowOfMark = (
  { entity, id, field, value, stamp }: Mark,
  queuedAt: number | null,
): MarksTable => ({
  entity,
  id,
  field,
  value: value === null ? null : JSON.stringify(value),
  stamp,
  queued_at: queuedAt,
  written_at: null,
});

// Spelled out: with a partial index on this column, SQLite plans a statement anew each time that it is bound.
export const isEntity = (entity: Entity): RawBuilder<SqlBool> => sql<SqlBool>`entity = ${sql.lit(entity)}`;

/** One field's values by id, without the tombstones: for some ids, or for all. */
export async function readMarks<E extends Entity, F extends Field<E>>(
  db: Database,
  entity: E,
  field: F,
  ids?: readonly string[],
): Promise<Map<string, MarkValue<E, F>>> {
  const all = db
    .selectFrom('marks')
    .select(['id', 'value'])
    .where(isEntity(entity))
    .where('field', '=', sql.lit<string>(field))
    .where('value', 'is not', null)
    .$narrowType<{ value: string }>();
  const rows = await (ids ? all.where('id', 'in', anyOf(ids)) : all).execute();
  return new Map(rows.map(({ id, value }) => [id, JSON.parse(value) as MarkValue<E, F>]));
}

export async function readMark<E extends Entity, F extends Field<E>>(
  db: Database,
  entity: E,
  id: string,
  field: F,
): Promise<MarkValue<E, F> | null> {
  return (await readMarks(db, entity, field, [id])).get(id) ?? null;
}
