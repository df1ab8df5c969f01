import { sql } from 'kysely';
import type { Ledger } from '../ledger/ledger';
import type { Thumbnails } from '../ports/thumbnails';
import { deviceState } from '../storage/device-state';
import type { Database } from '../storage/schema';
import { forgetAssets } from './photo-tables';

const sweptRemovals = deviceState('photos.sweptRemovals', '');

/** Changes whenever references are removed or erased, and costs far less than listing the thumbnails. */
async function summariseRemovals(db: Database): Promise<string> {
  const { rows } = await sql<{ summary: string }>`
    select coalesce(sum(value is null) || ':' || max(iif(value is null, stamp, '')), '') as summary
    from marks where entity = 'photo_refs' and field = 'photo'`.execute(db);
  return rows[0].summary;
}

export async function livePhotoRefIds(db: Database): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from marks where entity = 'photo_refs' and field = 'photo' and value is not null
    order by id`.execute(db);
  return rows.map(({ id }) => id);
}

/**
 * Deletes every thumbnail that has no reference. Thumbnails are written inside the transaction that adds their
 * reference, so holding the connection keeps this from taking one that is on its way in.
 */
export function sweepThumbnails(ledger: Ledger, thumbnails: Thumbnails): Promise<void> {
  return ledger.db.connection().execute(async (db) => {
    const live = new Set(await livePhotoRefIds(db));
    for (const id of await thumbnails.list()) {
      if (!live.has(id)) await thumbnails.remove(id);
    }
    await sweptRemovals.set(db, await summariseRemovals(db));
  });
}

/** Drops what the device keeps about photos once the facts behind it are gone. Returns a function that stops. */
export function startPhotoCleanup(ledger: Ledger, thumbnails: Thumbnails): () => void {
  const { db } = ledger;
  // The first change of any kind is checked, in case the app was killed before it could tidy up.
  let checked = false;
  return ledger.subscribe(async ({ marks, erased }) => {
    if (checked && !erased && !marks.has('photo_refs')) return;
    checked = true;
    if (erased) await forgetAssets(db);
    if (erased || (await summariseRemovals(db)) !== (await sweptRemovals.get(db))) {
      await sweepThumbnails(ledger, thumbnails);
    }
  });
}
