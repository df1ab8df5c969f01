import fc from 'fast-check';
import { emptyPack, pack, unpacker } from './packed-fixes';

const scaled = (min, max, scale) =>
  fc.integer({ min: min * scale, max: max * scale }).map((whole) => whole / scale);

const measurement = fc.record({
  lat: scaled(-90, 90, 1e7),
  lon: scaled(-180, 180, 1e7),
  takenAt: fc.integer({ min: Date.UTC(1980, 0), max: Date.UTC(2200, 0) }),
  utcOffsetMin: fc.integer({ min: -1080, max: 1080 }),
  sequence: fc.nat(),
  altitudeM: fc.option(scaled(-450, 1e6, 100)),
  accuracyM: fc.option(scaled(0, 500, 100)),
  verticalAccuracyM: fc.option(scaled(0, 1e9, 100)),
  speedMps: fc.option(scaled(0, 1e9, 100)),
  flight: fc.boolean(),
});

test('fixes come back exactly as they were packed', () => {
  const roundTrip = fc.property(fc.array(measurement, { maxLength: 30 }), (fixes) => {
    const packed = emptyPack();
    for (const fix of fixes) pack(packed, fix);
    expect(Array.from({ length: packed.count }, unpacker(packed))).toEqual(fixes);
  });
  fc.assert(roundTrip, { seed: 1 });
});
