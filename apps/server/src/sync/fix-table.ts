import type { Fix } from '@milestones/protocol/fix';
import { mergeFix } from '@milestones/protocol/merge-fix';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/tables';
import { columnOf, within, type Changes, type Commit } from './columns';

const TYPES: Record<keyof Fix, string> = {
  id: 'uuid',
  lat: 'float8',
  lon: 'float8',
  takenAt: 'bigint',
  altitudeM: 'float8',
  accuracyM: 'float8',
  verticalAccuracyM: 'float8',
  speedMps: 'float8',
  // What rarely changes from fix to fix comes last and together, where gzip takes it as one repeat.
  utcOffsetMin: 'smallint',
  sequence: 'integer',
  flight: 'boolean',
  source: 'text',
  track: 'text',
  importId: 'uuid',
  thresholdLatDeg: 'float8',
  thresholdLonDeg: 'float8',
  thresholdAltM: 'float8',
  deleted: 'boolean',
  stamp: 'text',
};

const listOf = (item: (field: keyof Fix, column: string) => string): RawBuilder<unknown> =>
  sql.raw((Object.keys(TYPES) as (keyof Fix)[]).map((field) => item(field, columnOf(field))).join(', '));

const COLUMNS = listOf((_, column) => column);
const AS_FIELDS = listOf((field, column) => `${column} AS "${field}"`);
const TYPED_FIELDS = listOf((field) => `"${field}" ${TYPES[field]}`);
const REPLACED = listOf((_, column) => `${column} = excluded.${column}`);

const insert = ({ userId, version }: Commit, fixes: Fix[]): RawBuilder<unknown> => sql`
  INSERT INTO fixes (user_id, version, ${COLUMNS})
  SELECT ${userId}, ${version}, * FROM json_to_recordset(${JSON.stringify(fixes)}) AS (${TYPED_FIELDS})`;

/** Joins fixes with the user's own, and says whether that changed any. */
export async function mergeFixes(db: Database, commit: Commit, fixes: Fix[]): Promise<boolean> {
  if (fixes.length === 0) return false;
  const incoming = new Map<string, Fix>();
  for (const fix of fixes) incoming.set(fix.id, mergeFix(incoming.get(fix.id) ?? fix, fix));

  // Nearly all fixes are new, so one statement stores those and hands back the rest as they are held. Unlike a
  // search by id, it needs no plan, which PostgreSQL gets wrong on a table that has just been filled.
  const { rows: held } = await sql<Fix>`
    WITH stored AS (
      ${insert(commit, [...incoming.values()])}
      ON CONFLICT (user_id, id) DO UPDATE SET version = fixes.version RETURNING *
    )
    SELECT ${AS_FIELDS} FROM stored WHERE version <> ${commit.version}`.execute(db);

  const improved = held
    .map((fix) => mergeFix(fix, incoming.get(fix.id) ?? fix))
    .filter((fix, index) => fix !== held[index]);
  if (improved.length > 0) {
    await sql`
      ${insert(commit, improved)}
      ON CONFLICT (user_id, id) DO UPDATE SET version = excluded.version, updated_at = now(), ${REPLACED}
    `.execute(db);
  }
  return held.length < incoming.size || improved.length > 0;
}

export async function changedFixes(db: Database, changes: Changes): Promise<Fix[]> {
  return (await sql<Fix>`SELECT ${AS_FIELDS} FROM fixes WHERE ${within(changes)}`.execute(db)).rows;
}
