import type { PlaceLookup } from '@milestones/atlas/atlas';
import { sql, type SqlBool } from 'kysely';
import type { Scope } from '../settings/account-settings';
import { ROWS_AT_ONCE } from '../storage/bulk';
import { readMarks } from '../storage/marks';
import { FOREVER, countedFixes, isCounted, isPresent } from './counted';
import type { Fixes, SetAsideFix } from './fixes';
import { SPOT_COLUMNS, readSpots, spotOfRow } from './spots';
import { SPIKE } from './track';

export async function listSetAside(
  { db, countFlights }: Scope,
  places: PlaceLookup,
  { offset, limit }: { offset: number; limit: number },
): ReturnType<Fixes['setAside']> {
  const setAside = sql`fixes indexed by fixes_set_aside
    where ${isPresent} and (vetted > 0 or verdict = 'never') and not (${isCounted(countFlights)})`;
  const counted = await sql<{ total: number }>`select count(*) as total from ${setAside}`.execute(db);
  const { rows } = await sql<{ id: string; reason: SetAsideFix['reason'] }>`
    select id, coalesce(verdict, iif(vetted = ${SPIKE}, 'spike', 'airborne')) as reason
    from ${setAside} order by taken_at desc, id desc limit ${limit} offset ${offset}`.execute(db);
  const spotOf = await readSpots(
    db,
    places,
    rows.map(({ id }) => id),
  );
  return { total: counted.rows[0].total, fixes: rows.map(({ id, reason }) => ({ ...spotOf(id), reason })) };
}

export async function eachCounted(scope: Scope, take: Parameters<Fixes['eachCounted']>[0]): Promise<void> {
  const ownNames = await readMarks(scope.db, 'fix_edits', 'placeName');
  for (let after = { taken_at: -FOREVER, id: '' }; ;) {
    const rows = await countedFixes(scope)
      .select([...SPOT_COLUMNS, 'track'])
      .where(sql<SqlBool>`(taken_at, id) > (${after.taken_at}, ${after.id})`)
      .orderBy('taken_at')
      .orderBy('id')
      .limit(ROWS_AT_ONCE)
      .execute();
    if (rows.length === 0) return;
    await take(rows.map((row) => Object.assign(spotOfRow(row, ownNames.get(row.id)), { track: row.track })));
    after = rows[rows.length - 1];
  }
}
