/** Each entity has a table, and each of its fields has a column there with a `_stamp` column beside it. */
import { MARK_FIELDS, type Mark } from '@milestones/protocol/marks';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { columnOf, within, type Changes, type Commit } from './columns';

async function mergeField(db: Database, { userId, version }: Commit, marks: Mark[]): Promise<boolean> {
  const name = columnOf(marks[0].field);
  const [table, value, stamp] = [marks[0].entity, name, `${name}_stamp`].map((word) => sql.id(word));
  const rows = marks.map((mark) => ({ id: mark.id, [name]: mark.value, [`${name}_stamp`]: mark.stamp }));
  const { numAffectedRows } = await sql`
    INSERT INTO ${table} AS held (user_id, version, id, ${value}, ${stamp})
    SELECT DISTINCT ON (id) ${userId}::bigint, ${version}::bigint, id, ${value}, ${stamp}
    FROM json_populate_recordset(NULL::${table}, ${JSON.stringify(rows)})
    ORDER BY id, ${stamp} DESC
    ON CONFLICT (user_id, id) DO UPDATE
    SET version = excluded.version, updated_at = now(), ${value} = excluded.${value}, ${stamp} = excluded.${stamp}
    WHERE held.${stamp} IS NULL OR held.${stamp} < excluded.${stamp}`.execute(db);
  return Boolean(numAffectedRows);
}

/** Keeps the later stamp of each field, and says whether that changed any. */
export async function mergeMarks(db: Database, commit: Commit, marks: Mark[]): Promise<boolean> {
  let changed = false;
  for (const [entity, fields] of Object.entries(MARK_FIELDS)) {
    for (const field of Object.keys(fields)) {
      const ofField = marks.filter((mark) => mark.entity === entity && mark.field === field);
      if (ofField.length > 0 && (await mergeField(db, commit, ofField))) changed = true;
    }
  }
  return changed;
}

/** For each table, a query that turns its rows back into marks. */
const AS_MARKS = Object.entries(MARK_FIELDS).map(([entity, fields]) => {
  const values = Object.keys(fields).map(
    (field) => `('${field}', to_jsonb("${columnOf(field)}"), ${columnOf(field)}_stamp)`,
  );
  return sql.raw(`
    SELECT '${entity}' AS entity, id, mark.*
    FROM ${entity}, LATERAL (VALUES ${values.join(', ')}) AS mark (field, value, stamp)
    WHERE stamp IS NOT NULL`);
});

export async function changedMarks(db: Database, changes: Changes): Promise<Mark[]> {
  const queries = AS_MARKS.map((query) => sql`${query} AND ${within(changes)}`);
  return (await sql<Mark>`${sql.join(queries, sql` UNION ALL `)}`.execute(db)).rows;
}
