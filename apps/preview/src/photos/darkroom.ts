import { THUMBNAIL_PX } from '@milestones/core/ports/photo-library';
import { drawScene } from '@milestones/test/sample/scenes';
import type { Darkroom, LibraryPhoto } from '@milestones/test/stand-ins/photo-library';
import type { Shelf } from '@milestones/test/stand-ins/shelf';
import { decodeHeic } from './decode-heic';

async function toJpeg(image: HTMLImageElement | ImageBitmap, longerSide: number): Promise<Uint8Array> {
  const scale = Math.min(1, longerSide / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser has no canvas.');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return new Uint8Array(
    await (await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 })).arrayBuffer(),
  );
}

async function showable(file: Uint8Array): Promise<Uint8Array> {
  const pixels = new TextDecoder().decode(file.subarray(4, 8)) === 'ftyp' && (await decodeHeic(file));
  return pixels ? toJpeg(await createImageBitmap(pixels), Infinity) : file;
}

/** Shows a dropped file as it is, and draws a scene for a photo that has none. */
export function createDarkroom(shelf: Shelf): Darkroom {
  const uris = new Map<string, Promise<string>>();

  async function develop(photo: LibraryPhoto): Promise<string> {
    const file = await shelf.get(photo.id);
    return URL.createObjectURL(
      file ? new Blob([file.slice()]) : new Blob([drawScene(photo)], { type: 'image/svg+xml' }),
    );
  }

  function uri(photo: LibraryPhoto): Promise<string> {
    const developed = uris.get(photo.id) ?? develop(photo);
    uris.set(photo.id, developed);
    return developed;
  }

  return {
    uri,
    async keep(photo, file) {
      const kept = showable(file).then((bytes) => shelf.put(photo.id, bytes));
      uris.set(
        photo.id,
        kept.then(() => develop(photo)),
      );
      await uri(photo);
    },
    async thumbnail(photo) {
      const image = Object.assign(new Image(), { src: await uri(photo) });
      await image.decode();
      return toJpeg(image, THUMBNAIL_PX);
    },
  };
}
