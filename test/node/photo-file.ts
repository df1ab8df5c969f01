/** Real JPEG and HEIF files with the EXIF that a test asks for. */
import jpeg from 'jpeg-js';

export interface Exif {
  lat?: number;
  lon?: number;
  altitudeM?: number;
  /** As a camera writes it: "2024:05:01 14:30:00". */
  dateTimeOriginal?: string;
  offsetTimeOriginal?: string;
  offsetTime?: string;
  gpsDate?: string;
  gpsTime?: [hour: number, minute: number, second: number];
}

interface Value {
  type: number;
  count: number;
  bytes: Buffer;
}

const uint = (size: number, ...values: number[]): Buffer =>
  Buffer.from(values.map((value) => value.toString(16).padStart(size * 2, '0')).join(''), 'hex');
const join = (...parts: (Buffer | string)[]): Buffer => Buffer.concat(parts.map((part) => Buffer.from(part)));

const ascii = (text?: string): Value | undefined =>
  text === undefined ? undefined : { type: 2, count: text.length + 1, bytes: join(text, '\0') };
const pointer = (offset: number): Value => ({ type: 4, count: 1, bytes: uint(4, offset) });
const rationals = (values?: number[]): Value | undefined =>
  values && {
    type: 5,
    count: values.length,
    bytes: uint(4, ...values.flatMap((value) => [Math.round(value * 1e5), 1e5])),
  };

function coordinate(degrees: number | undefined, sides: string): (Value | undefined)[] {
  if (degrees === undefined) return [];
  const seconds = Math.round(Math.abs(degrees) * 3600 * 1e5) / 1e5;
  return [
    ascii(sides[degrees < 0 ? 1 : 0]),
    rationals([Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]),
  ];
}

/** A directory of tags that starts at `offset`, followed by the values too long to fit in it. */
function directory(offset: number, tags: Record<number, Value | undefined>): Buffer {
  const present = Object.entries(tags).flatMap(([tag, value]) =>
    value ? [{ tag: Number(tag), ...value }] : [],
  );
  let long: Buffer = Buffer.alloc(0);
  const entries = present.map(({ tag, type, count, bytes }) => {
    const head = join(uint(2, tag, type), uint(4, count));
    if (bytes.length <= 4) return Buffer.concat([head, bytes], 12);
    const at = offset + 6 + present.length * 12 + long.length;
    long = join(long, bytes, Buffer.alloc(bytes.length % 2));
    return join(head, uint(4, at));
  });
  return join(uint(2, entries.length), ...entries, uint(4, 0), long);
}

function exifBlock(exif: Exif): Buffer {
  const { altitudeM } = exif;
  const [latSide, lat] = coordinate(exif.lat, 'NS');
  const [lonSide, lon] = coordinate(exif.lon, 'EW');
  const timesAt = 38;
  const times = directory(timesAt, {
    0x9003: ascii(exif.dateTimeOriginal),
    0x9010: ascii(exif.offsetTime),
    0x9011: ascii(exif.offsetTimeOriginal),
  });
  const gps = directory(timesAt + times.length, {
    1: latSide,
    2: lat,
    3: lonSide,
    4: lon,
    ...(altitudeM !== undefined && {
      5: { type: 1, count: 1, bytes: uint(1, altitudeM < 0 ? 1 : 0) },
      6: rationals([Math.abs(altitudeM)]),
    }),
    7: rationals(exif.gpsTime),
    29: ascii(exif.gpsDate),
  });
  const first = directory(8, { 0x8769: pointer(timesAt), 0x8825: pointer(timesAt + times.length) });
  return join('Exif\0\0MM\0*', uint(4, 8), first, times, gps);
}

/** A small sunset. */
export function jpegFile(exif: Exif, width = 64, height = 48): Buffer {
  const data = Buffer.alloc(width * height * 4);
  for (let row = 0; row < height; row++) {
    const low = row / height;
    data.fill(
      Buffer.from([40 + 215 * low, 70 + 100 * low, 160 - 60 * low, 255]),
      row * width * 4,
      (row + 1) * width * 4,
    );
  }
  const picture = jpeg.encode({ width, height, data }, 80).data;
  const block = exifBlock(exif);
  return join(picture.subarray(0, 2), uint(2, 0xffe1, block.length + 2), block, picture.subarray(2));
}

/** A container with its EXIF after `pictureBytes` of filler: no HEVC encoder is at hand to make a picture. */
export function heifFile(exif: Exif, pictureBytes = 0): Buffer {
  const box = (type: string, ...content: (Buffer | string)[]): Buffer =>
    join(uint(4, join(...content).length + 8), type, ...content);
  const item = join(uint(4, 6), exifBlock(exif));
  const head = (itemAt: number): Buffer =>
    join(
      box('ftyp', 'heic', uint(4, 0), 'mif1heic'),
      box(
        'meta',
        uint(4, 0),
        box('hdlr', uint(4, 0, 0), 'pict', Buffer.alloc(13)),
        box('iinf', uint(2, 0, 0, 1), box('infe', uint(2, 0x0200, 0, 1, 0), 'Exif\0')),
        box('iloc', uint(2, 0, 0, 0x4400, 1, 1, 0, 1), uint(4, itemAt, item.length)),
      ),
    );
  return join(head(head(0).length + 8 + pictureBytes), box('mdat', Buffer.alloc(pictureBytes), item));
}
