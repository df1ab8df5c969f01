import { admit } from '../fixes/reading';
import type { Journal } from '../journal';
import type { Undo, Write } from '../ledger/ledger';
import type { PickedPhoto } from '../ports/photo-library';
import type { RecordEvent } from '../records/records';
import { sweepThumbnails } from './cleanup';
import { photoRefsOf, type PhotoRef } from './cover';
import { findOriginal } from './originals';
import { addPhotoRef, attachedPhotoId, digest, removePhotoRef } from './photo-refs';
import { withPhotoTables } from './photo-tables';
import type { AttachResult, PhotoPorts, Photos } from './photos';

const PICKED_AT_ONCE = 30;

type Capture = Pick<PhotoRef, 'takenAt' | 'lat' | 'lon'>;

const secondOf = ({ takenAt }: Capture): number => Math.floor((takenAt ?? NaN) / 1000);

export function createAttachments(
  { ledger, atlas, ports: { clock } }: Journal,
  { photoLibrary, thumbnails }: PhotoPorts,
): Pick<Photos, 'attach' | 'remove'> {
  function captureOf({ reading }: PickedPhoto, { spot }: RecordEvent): Capture {
    const unknown = { takenAt: null, lat: null, lon: null };
    if (!reading) return unknown;
    const placed = admit(reading, 'photo', atlas.borders, clock.now());
    if (typeof placed !== 'string') return { takenAt: placed.takenAt, lat: placed.lat, lon: placed.lon };
    // With no position of its own, its clock most likely showed the time at the record's place.
    const dated = admit({ ...reading, lat: spot.lat, lon: spot.lon }, 'photo', atlas.borders, clock.now());
    return typeof dated === 'string' ? unknown : { ...unknown, takenAt: dated.takenAt };
  }

  /** Android's picker names no asset, which leaves the capture time to go by. */
  async function isOriginalOf(
    { db }: Write,
    ref: PhotoRef,
    { assetId }: PickedPhoto,
    capture: Capture,
  ): Promise<boolean> {
    if (assetId !== null) return (await findOriginal(db, photoLibrary, ref))?.assetId === assetId;
    return secondOf(capture) === secondOf(ref);
  }

  /** False if the record has this photo already. */
  async function attachOne(
    write: Write,
    event: RecordEvent,
    picked: PickedPhoto,
    thumbnail: Uint8Array,
  ): Promise<boolean> {
    const links = withPhotoTables(write.db);
    const capture = captureOf(picked, event);
    const held = await photoRefsOf(write.db, { fixId: event.spot.fixId, eventId: event.id });

    // The capture time names a photo on every phone. The picture is for those with no time, and for shots that
    // share one, which only the phone that attached the first can tell apart.
    const byPicture = attachedPhotoId(event.id, digest(thumbnail));
    let id = capture.takenAt === null ? byPicture : attachedPhotoId(event.id, String(capture.takenAt));
    const twin = await links
      .selectFrom('photo_links')
      .select('picture')
      .where('photo_ref_id', '=', id)
      .executeTakeFirst();
    if (twin && twin.picture !== byPicture) id = byPicture;

    if (held.some((ref) => ref.id === id)) return false;
    const source = held.find((ref) => ref.eventId === null);
    if (source && (await isOriginalOf(write, source, picked, capture))) return false;

    // Later than the others even within one millisecond, so that photos keep the order they were picked in.
    const addedAt = Math.max(clock.now(), ...held.map((ref) => ref.addedAt + 1));
    await addPhotoRef(
      write,
      thumbnails,
      { id, fixId: event.spot.fixId, eventId: event.id, ...capture, addedAt },
      thumbnail,
    );
    await links
      .replaceInto('photo_links')
      .values({ photo_ref_id: id, asset_id: picked.assetId, picture: byPicture })
      .execute();
    return true;
  }

  async function attach(event: RecordEvent): Promise<AttachResult> {
    const counts = { added: 0, alreadyThere: 0, unreadable: 0 };
    const photos = await photoLibrary.pick(PICKED_AT_ONCE);
    if (photos.length === 0) return counts;
    async function attachAll(write: Write): Promise<void> {
      for (const picked of photos) {
        if (!picked.thumbnail) counts.unreadable += 1;
        else if (await attachOne(write, event, picked, picked.thumbnail)) counts.added += 1;
        else counts.alreadyThere += 1;
      }
    }
    await ledger.write(attachAll).catch(async (error: unknown) => {
      await sweepThumbnails(ledger, thumbnails);
      throw error;
    });
    return counts;
  }

  async function remove(ref: PhotoRef): Promise<Undo> {
    const thumbnail = await thumbnails.read(ref.id);
    await ledger.write((write) => removePhotoRef(write, ref.id));
    return async () => {
      await ledger.write((write) => addPhotoRef(write, thumbnails, ref, thumbnail));
    };
  }

  return { attach, remove };
}
