import ExifReader, { type ExifTags } from 'exifreader';
import type { Reading } from '../fixes/reading';
import { MINUTE_MS } from '../time/local-time';

const WANTED = [
  'DateTimeOriginal',
  'OffsetTimeOriginal',
  'OffsetTime',
  'GPSDateStamp',
  'GPSTimeStamp',
  'GPSLatitude',
  'GPSLatitudeRef',
  'GPSLongitude',
  'GPSLongitudeRef',
  'GPSAltitude',
  'GPSAltitudeRef',
] as const satisfies (keyof ExifTags)[];

// A file may store any tag under any type, whatever the standard says.
type Tag = { value: unknown } | undefined;
type Tags = Partial<Record<(typeof WANTED)[number], Tag>>;

const text = (tag: Tag): string => [tag?.value].join().trim();

const fraction = (value: unknown): number => (Array.isArray(value) ? value[0] / value[1] : Number(value));

/** Degrees or hours, from a whole with its minutes and seconds. Some cameras write 0/0 for a part unused. */
function sexagesimal(tag: Tag): number {
  if (!Array.isArray(tag?.value) || tag.value.length !== 3) return NaN;
  const [whole, minutes, seconds] = tag.value.map(fraction);
  return whole + (minutes || 0) / 60 + (seconds || 0) / 3600;
}

const coordinate = (amount: Tag, hemisphere: Tag): number =>
  /^[SW]/i.test(text(hemisphere)) ? -sexagesimal(amount) : sexagesimal(amount);

function altitude(tags: Tags): number | null {
  const metres = fraction(tags.GPSAltitude?.value);
  if (!Number.isFinite(metres)) return null;
  // Exif 2 has 0 for above and 1 for below. Exif 3 adds 2 and 3 in the same order.
  return Number(tags.GPSAltitudeRef?.value) % 2 === 1 ? -metres : metres;
}

/** NaN for the blanks and zeros of a camera whose clock was never set. */
function startOfDay(written: string): number {
  const [, year, month, day] = /^(\d{4})\D(\d\d)\D(\d\d)/.exec(written)?.map(Number) ?? [];
  const start = Date.UTC(year, month - 1, day);
  return new Date(start).getUTCMonth() === month - 1 ? start : NaN;
}

function offsetMs(written: string): number | null {
  const [, sign, hours, minutes] = /^([+-])(\d\d):?(\d\d)$/.exec(written.replace(/^Z$/, '+0000')) ?? [];
  return sign ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS : null;
}

function captureTime(tags: Tags): Pick<Reading, 'time' | 'zoneless'> {
  const written = text(tags.DateTimeOriginal);
  const [, hour, minute, second] = /^.{11}(\d\d)\D(\d\d)\D?(\d?\d?)/.exec(written)?.map(Number) ?? [];
  const wallTime = startOfDay(written) + ((hour * 60 + minute) * 60 + second) * 1000;
  if (Number.isFinite(wallTime)) {
    // `OffsetTime` belongs to the last edit, which may have been made back at home.
    const offset = offsetMs(text(tags.OffsetTimeOriginal)) ?? offsetMs(text(tags.OffsetTime));
    return offset === null ? { time: wallTime, zoneless: true } : { time: wallTime - offset };
  }
  // The receiver's date comes second: phones have written 1970 there, and the time of an older fix.
  const time =
    startOfDay(text(tags.GPSDateStamp)) + Math.round(sexagesimal(tags.GPSTimeStamp) * 60 * MINUTE_MS);
  return { time: Number.isFinite(time) ? time : null };
}

/** Whether a file's first 12 bytes are those of a JPEG, HEIF, AVIF, PNG, WebP or TIFF picture. */
export const isPhotoFile = (head: Uint8Array): boolean =>
  /^(\xff\xd8\xff|\x89PNG|II\*\0|MM\0\*|RIFF[^]{4}WEBP|[^]{4}ftyp(he[iv].|mif1|msf1|avif))/.test(
    String.fromCharCode(...head.subarray(0, 12)),
  );

/** When and where a photo was taken, as far as its EXIF says. Throws on bytes that are no picture. */
export function readPhotoFile(bytes: Uint8Array): Reading {
  const tags: Tags =
    ExifReader.load(bytes, { expanded: true, includeTags: { exif: [...WANTED] } }).exif ?? {};
  return {
    lat: coordinate(tags.GPSLatitude, tags.GPSLatitudeRef),
    lon: coordinate(tags.GPSLongitude, tags.GPSLongitudeRef),
    ...captureTime(tags),
    altitudeM: altitude(tags),
  };
}
