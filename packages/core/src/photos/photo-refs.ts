/**
 * The id of a photo reference is a hash of what it is about, so that two phones agree on it and a request for
 * its thumbnail gives no position away. How it is made is a stored format.
 */
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Write } from '../ledger/ledger';
import type { Thumbnails } from '../ports/thumbnails';
import type { PhotoRef } from './cover';

export const digest = (bytes: Uint8Array): string => bytesToHex(sha256(bytes));

const hashedId = (about: string): string =>
  digest(utf8ToBytes(about)).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

/** Of the photo that a fix was read from. */
export const sourcePhotoId = (fixId: string): string => hashedId(`source ${fixId}`);

export const attachedPhotoId = (eventId: string, photo: string): string =>
  hashedId(`attached ${eventId} ${photo}`);

export async function addPhotoRef(
  write: Write,
  thumbnails: Thumbnails,
  { id, ...photo }: PhotoRef,
  thumbnail: Uint8Array | null,
): Promise<void> {
  await write.setMark('photo_refs', id, 'photo', photo);
  if (thumbnail) await thumbnails.write(id, thumbnail);
}

/** The server drops the thumbnail too, so its address goes: a photo that comes back is uploaded again. */
export async function removePhotoRef(write: Write, id: string): Promise<void> {
  await write.setMark('photo_refs', id, 'photo', null);
  await write.setMark('photo_refs', id, 'thumbUrl', null);
}
