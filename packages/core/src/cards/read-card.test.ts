import { distanceKm } from '@milestones/atlas/distance';
import { at } from '@milestones/test/histories/legs';
import { BERLIN, PARIS, ROME, SYDNEY, TROMSO } from '@milestones/test/histories/places';
import { openTestApp } from '@milestones/test/node/open-test-app';
import fc from 'fast-check';
import { ALL_KINDS } from '../records/kinds';
import { blurredDistanceKm } from './home-privacy';
import { readCard } from './read-card';

const POTSDAM = { lat: 52.4, lon: 13.06 };

async function open(home, ...shots) {
  const phone = await openTestApp();
  const { app, photoLibrary } = phone;
  await app.settings.update({ home: home && { ...home, label: 'Home' } });
  photoLibrary.add(shots.map(([name, place, date]) => ({ name, ...at(place, `${date}T10:00Z`) })));
  if (shots.length > 0) await (await app.photos.draft('library')).commit();
  const recordCard = async (kind) =>
    readCard(app, { type: 'record', eventId: (await app.records.current())[kind].id });
  return { ...phone, recordCard };
}

const pictures = (card) => card.photos.map(({ original }) => original.replace('original:', ''));

test('a record away from home has its figure, place and photo', async () => {
  const { recordCard } = await open(BERLIN, ['fjord', TROMSO, '2026-02-01']);
  const card = await recordCard('north');
  expect(card).toMatchObject({ value: 69.65, date: '2026-02-01', spot: { country: 'NO' }, current: true });
  expect(pictures(card)).toEqual(['fjord']);
});

test('a record set near a home, present or past, has nothing but its kind and date', async () => {
  const { app, recordCard } = await open(BERLIN, ['garden', POTSDAM, '2026-02-01']);
  const bare = { type: 'record', current: true, date: '2026-02-01', spot: null, value: null, photos: [] };
  for (const kind of ALL_KINDS) expect(await recordCard(kind)).toEqual({ ...bare, kind });

  await app.settings.update({ home: { ...SYDNEY, label: 'Sydney' } });
  expect(await recordCard('north')).toMatchObject({ value: 52.4 });
  await app.settings.savePastHome({ ...BERLIN, label: 'Berlin', until: '2010-01-01' });
  for (const kind of ALL_KINDS) expect(await recordCard(kind)).toEqual({ ...bare, kind });
});

test('with no home set, the place where tracking began is kept off cards', async () => {
  const { app, recordCard } = await open(null, ['forum', ROME, '2020-02-01']);
  await app.tracking.deliver({ readings: [at(BERLIN, '2026-02-01T10:00Z'), at(PARIS, '2026-03-01T10:00Z')] });
  expect(await recordCard('north')).toMatchObject({ spot: null, value: null });
  expect(await recordCard('west')).toMatchObject({ spot: { country: 'FR' } });
  expect(await recordCard('south')).toMatchObject({ spot: { country: 'IT' } });
});

test('a photo taken at home stays off the card of the record that it is attached to', async () => {
  const { app, photoLibrary, recordCard } = await open(BERLIN, ['fjord', TROMSO, '2026-02-01']);
  photoLibrary.choose = async () => photoLibrary.add([{ name: 'porch', ...at(BERLIN, '2026-01-31T08:00Z') }]);
  expect(await app.photos.attach((await app.records.current()).north)).toMatchObject({ added: 1 });
  expect(pictures(await recordCard('north'))).toEqual(['fjord']);
});

test('the farthest card is the same from homes 150 km apart, and has no figure for a short way', async () => {
  const { app, recordCard } = await open(BERLIN, ['harbour', SYDNEY, '2026-02-01']);
  await app.photos.settled();
  const fromBerlin = await recordCard('farthest');
  expect(fromBerlin).toMatchObject({ value: 16_000, spot: { country: 'AU' } });
  await app.settings.update({ home: { lat: 53.63, lon: 11.41, label: 'Schwerin' } });
  expect(await recordCard('farthest')).toEqual(fromBerlin);

  await app.settings.update({ home: { lat: -37.81, lon: 144.96, label: 'Melbourne' } });
  expect(await recordCard('farthest')).toMatchObject({ value: null, spot: { country: 'AU' } });
});

test('no place tells two homes of one grid square apart, and the figure stays near the truth', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const offset = fc.record({ lat: between(-1.49, 1.49), lon: between(-1.49, 1.49) });
  const property = fc.property(
    fc.record({ row: fc.integer({ min: -29, max: 29 }), column: fc.integer({ min: -59, max: 59 }) }),
    fc.tuple(offset, offset),
    fc.record({ lat: between(-90, 90), lon: between(-180, 180) }),
    fc.constantFrom('metric', 'imperial'),
    ({ row, column }, offsets, place, units) => {
      const [home, neighbour] = offsets.map(({ lat, lon }) => ({
        lat: row * 3 + lat,
        lon: column * 3 + lon,
      }));
      const km = blurredDistanceKm(home, place, units);
      expect(blurredDistanceKm(neighbour, place, units)).toBe(km);
      const truth = distanceKm(home.lat, home.lon, place.lat, place.lon);
      expect(km === null ? truth < 2250 : Math.abs(km - truth) < 650).toBe(true);
    },
  );
  fc.assert(property, { seed: 9, numRuns: 500 });
});

test('a year has no dot or photo of a home, even of one that was a trip at the time', async () => {
  const { app } = await open(
    BERLIN,
    ['balcony', PARIS, '2026-01-05'],
    ['flat hunting', POTSDAM, '2026-02-01'],
    ['forum', ROME, '2026-03-01'],
    ['kitchen', BERLIN, '2026-09-01'],
  );
  await app.settings.savePastHome({ ...PARIS, label: 'Paris', until: '2026-06-30' });
  const card = await readCard(app, { type: 'year', year: 2026 });
  expect(card).toMatchObject({ totals: { trips: 2 }, destinations: [ROME] });
  expect(pictures(card)).toEqual(['forum']);
});

test('weekends away draw no ring of dots around home', async () => {
  const { app } = await open(
    BERLIN,
    ['Rostock', { lat: 54.09, lon: 12.1 }, '2026-02-01'],
    ['Leipzig', { lat: 51.34, lon: 12.37 }, '2026-03-01'],
    ['Poznań', { lat: 52.41, lon: 16.93 }, '2026-04-01'],
    ['forum', ROME, '2026-05-01'],
  );
  const card = await readCard(app, { type: 'year', year: 2026 });
  expect(card).toMatchObject({ totals: { trips: 4 }, destinations: [ROME] });
  expect(pictures(card)).toHaveLength(4);
});

test('the map lists regions by name, so that home’s does not lead, and needs one to show', async () => {
  const { app } = await open(
    ROME,
    ['a', ROME, '2025-01-05'],
    ['b', TROMSO, '2025-02-01'],
    ['c', PARIS, '2026-03-01'],
  );
  const regions = (level, period) => readCard(app, { type: 'regions', level, period });
  expect(await regions('country', null)).toMatchObject({
    regions: [{ code: 'FR' }, { code: 'IT' }, { code: 'NO' }],
  });
  expect(await regions('country', '2026')).toMatchObject({ regions: [{ code: 'FR' }] });
  expect(await regions('us_state', null)).toBeNull();
});
