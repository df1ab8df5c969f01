import { isProblem } from '@milestones/protocol/api/problem';
import { sql } from 'kysely';
import type { Ledger, Write } from '../ledger/ledger';
import type { Thumbnails } from '../ports/thumbnails';
import { anyOf } from '../storage/bulk';
import { readMark } from '../storage/marks';
import type { Database } from '../storage/schema';
import { QUEUED_WITHOUT_WRITE } from '../storage/write-time';
import type { Backend } from './backend';
import { refuse } from './refusals';
import { withSync } from './sync-tables';

/** A photo reference at one stamp. The server drops a removed photo's thumbnail, so Undo has to send it again. */
interface PhotoRef {
  id: string;
  stamp: string;
}

interface Parties {
  ledger: Ledger;
  thumbnails: Thumbnails;
  backend: Backend;
}

const LIVE_PHOTO = sql`photo.entity = 'photo_refs' and photo.field = 'photo' and photo.value is not null`;
const LIVE_URL = sql`url.entity = 'photo_refs' and url.field = 'thumbUrl' and url.value is not null`;

/** @param held The ids of the thumbnails on this device. */
export async function thumbnailsToUpload(db: Database, held: string[]): Promise<PhotoRef[]> {
  const { rows } = await sql<PhotoRef>`
    select photo.id, photo.stamp from marks as photo
    where ${LIVE_PHOTO} and photo.id in ${anyOf(held)}
      and not exists (select 1 from sync_refusals
        where (entity, field, id, stamp) = ('photo_refs', 'photo', photo.id, photo.stamp))
      and not exists (select 1 from sync_thumbnails as sent cross join marks as url on url.id = sent.id
        where sent.id = photo.id and sent.stamp = photo.stamp and ${LIVE_URL})`.execute(db);
  return rows;
}

export async function thumbnailsToDownload(db: Database, held: string[]): Promise<PhotoRef[]> {
  const { rows } = await sql<PhotoRef>`
    select photo.id, photo.stamp from marks as url indexed by marks_with_thumbnail
    cross join marks as photo on photo.id = url.id
    where ${LIVE_URL} and ${LIVE_PHOTO} and url.id not in ${anyOf(held)}
    order by url.stamp`.execute(db);
  return rows;
}

const noteOnServer = (db: Database, ref: PhotoRef): Promise<unknown> =>
  withSync(db).replaceInto('sync_thumbnails').values(ref).execute();

/** Gives what is to be written down about it, if anything. */
async function upload(
  { thumbnails, backend }: Parties,
  ref: PhotoRef,
): Promise<((write: Write) => Promise<void>) | null> {
  const jpeg = await thumbnails.read(ref.id);
  if (!jpeg) return null;
  try {
    const thumbUrl = await backend.putThumbnail(ref.id, jpeg);
    return async (write) => {
      await write.setMark('photo_refs', ref.id, 'thumbUrl', thumbUrl);
      await noteOnServer(write.db, ref);
    };
  } catch (error) {
    // Its reference has yet to go up, or another device has removed it.
    if (isProblem(error, 'not_found')) return null;
    if (!isProblem(error, 'invalid_request', 'too_large')) throw error;
    const reason = error.message;
    return ({ db }) =>
      refuse(db, { ...ref, entity: 'photo_refs', field: 'photo', queued_at: QUEUED_WITHOUT_WRITE, reason });
  }
}

export async function uploadThumbnails(parties: Parties, refs: PhotoRef[]): Promise<void> {
  const outcomes = await Promise.all(refs.map((ref) => upload(parties, ref)));
  if (!outcomes.some(Boolean)) return;
  await parties.ledger.write(async (write) => {
    for (const outcome of outcomes) await outcome?.(write);
  });
}

export async function downloadThumbnails(
  { ledger, thumbnails, backend }: Parties,
  refs: PhotoRef[],
): Promise<void> {
  const download = (id: string): Promise<Uint8Array | null> =>
    backend.getThumbnail(id).catch((error: unknown) => {
      if (isProblem(error, 'not_found')) return null;
      throw error;
    });
  const jpegs = await Promise.all(refs.map(({ id }) => download(id)));

  await ledger.write(async (write) => {
    for (const [index, ref] of refs.entries()) {
      if (!(await readMark(write.db, 'photo_refs', ref.id, 'photo'))) continue;
      const jpeg = jpegs[index];
      if (jpeg) {
        await thumbnails.write(ref.id, jpeg);
        await noteOnServer(write.db, ref);
      } else {
        // This asks whichever device still has the thumbnail to send it again.
        await write.setMark('photo_refs', ref.id, 'thumbUrl', null);
      }
    }
  });
}
