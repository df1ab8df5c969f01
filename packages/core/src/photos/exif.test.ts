import { heifFile, jpegFile } from '@milestones/test/node/photo-file';
import fc from 'fast-check';
import { isPhotoFile, readPhotoFile } from './exif';

const NOON = '2024:05:01 12:00:00';

describe.each([
  ['JPEG', jpegFile],
  ['HEIF', heifFile],
])('a %s file', (_, fileOf) => {
  const read = (exif) => readPhotoFile(fileOf(exif));

  test.each([
    ['south and west', -54.8019, -68.303],
    ['0°07′ W, where the degrees carry no sign', 51.5, -7 / 60],
    ['0,0, which it leaves to the rules', 0, 0],
  ])('gives a position %s', (_, lat, lon) => {
    expect(read({ lat, lon })).toMatchObject({ lat: expect.closeTo(lat, 7), lon: expect.closeTo(lon, 7) });
  });

  test('gives an altitude below sea level, at it, or none', () => {
    expect([-430.5, 0, undefined].map((altitudeM) => read({ altitudeM }).altitudeM)).toEqual([
      -430.5,
      0,
      null,
    ]);
  });

  test.each([
    ['a +05:45 offset', { dateTimeOriginal: NOON, offsetTimeOriginal: '+05:45' }, '2024-05-01T06:15:00Z'],
    ['a −03:30 offset', { dateTimeOriginal: NOON, offsetTimeOriginal: '-03:30' }, '2024-05-01T15:30:00Z'],
    [
      'OffsetTimeOriginal over OffsetTime',
      { dateTimeOriginal: NOON, offsetTimeOriginal: '+09:00', offsetTime: '-06:00' },
      '2024-05-01T03:00:00Z',
    ],
    [
      'OffsetTime where the other is blank',
      { dateTimeOriginal: NOON, offsetTimeOriginal: '   :  ', offsetTime: '-06:00' },
      '2024-05-01T18:00:00Z',
    ],
    [
      'a date written with dashes',
      { dateTimeOriginal: '2024-05-01T12:00:00', offsetTimeOriginal: '+0200' },
      '2024-05-01T10:00:00Z',
    ],
    [
      'the receiver’s time, where the camera’s clock was never set',
      { dateTimeOriginal: '0000:00:00 00:00:00', gpsDate: '2022:01:12', gpsTime: [7, 30, 14] },
      '2022-01-12T07:30:14Z',
    ],
  ])('reads %s', (_, exif, instant) => {
    const { time, zoneless } = read(exif);
    expect([time, zoneless]).toEqual([Date.parse(instant), undefined]);
  });

  test('keeps the camera’s wall time against a 1970 GPS date', () => {
    expect(read({ dateTimeOriginal: NOON, gpsDate: '1970:01:19', gpsTime: [23, 34, 43] })).toMatchObject({
      time: Date.parse('2024-05-01T12:00:00Z'),
      zoneless: true,
    });
  });

  test('with empty EXIF has no position and no time', () => {
    expect(read({})).toEqual({ lat: NaN, lon: NaN, time: null, altitudeM: null });
    expect(isPhotoFile(fileOf({}))).toBe(true);
  });
});

test('any position on Earth comes back to a centimetre', () => {
  const degrees = (most) => fc.integer({ min: -most * 1e7, max: most * 1e7 }).map((value) => value / 1e7);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      expect(readPhotoFile(heifFile({ lat, lon }))).toMatchObject({
        lat: expect.closeTo(lat, 7),
        lon: expect.closeTo(lon, 7),
      });
    }),
    { seed: 5 },
  );
});

test('text is no photo', () => {
  const text = Buffer.from('lat,lon,time\n1,2,3\n');
  expect(isPhotoFile(text)).toBe(false);
  expect(() => readPhotoFile(text)).toThrow();
});
