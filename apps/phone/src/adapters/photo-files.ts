import type { Reading } from '@milestones/core/fixes/reading';
import { readPhotoFile } from '@milestones/core/photos/exif';
import { THUMBNAIL_PX } from '@milestones/core/ports/photo-library';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { readBytes } from './files';

/** A JPEG's EXIF is at most 64 KB, and comes first. */
const HEADER_BYTES = 128 * 1024;
const LARGEST_READ_WHOLE = 12 * 1024 * 1024;

export async function readExif(uri: string): Promise<Reading> {
  const file = new File(uri);
  const reading = readPhotoFile(readBytes(file, 0, HEADER_BYTES));
  // Many Android phones put a HEIF file's EXIF after the picture.
  const mayFollow = reading.time === null && Number.isNaN(reading.lat) && file.size > HEADER_BYTES;
  return mayFollow && file.size <= LARGEST_READ_WHOLE ? readPhotoFile(await file.bytes()) : reading;
}

/** The library turns the picture upright and writes no EXIF. */
export async function makeThumbnail(uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded original takes 50 MB or more, which must not wait for the garbage collector.
  const held: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    held.push(original);
    const side = Math.min(THUMBNAIL_PX, Math.max(original.width, original.height));
    const small = await context
      .resize(original.width >= original.height ? { width: side } : { height: side })
      .renderAsync();
    held.push(small);
    const saved = new File((await small.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri);
    return await saved.bytes().finally(() => saved.delete());
  } finally {
    held.forEach((object) => object.release());
  }
}
