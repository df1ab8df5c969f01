import { at } from '@milestones/test/histories/legs';
import { openTraveller } from '@milestones/test/histories/open-traveller';
import { BERLIN, DXB, NRT, PARIS, ROME, SYDNEY, TOKYO, TROMSO } from '@milestones/test/histories/places';
import { openTestApp } from '@milestones/test/node/open-test-app';
import { localDate } from '../time/local-time';
import { readAlbum } from './album';
import { readHighlights } from './highlights';
import { readTripReview } from './trip-review';
import { readYearReview, readYears } from './year-review';

const countriesOf = ({ countries }) =>
  countries.map(({ region, days, first }) => `${region.code} ${days}${first ? ' new' : ''}`);

test('New Year abroad falls by the local clock, and its trip belongs to both years', async () => {
  const { journal, addPhotos } = await openTraveller(BERLIN);
  await addPhotos(
    at(BERLIN, '2025-12-20T10:00Z'),
    at(SYDNEY, '2025-12-29T02:00Z'),
    at(SYDNEY, '2025-12-31T02:00Z'),
    // It is half past midnight in Auckland.
    at({ lat: -36.85, lon: 174.76 }, '2025-12-31T11:30Z'),
    at(SYDNEY, '2026-01-02T02:00Z'),
    at(BERLIN, '2026-01-05T10:00Z'),
  );
  expect(await readYears(journal)).toEqual([2026, 2025]);

  const before = await readYearReview(journal, 2025);
  expect(before.totals).toEqual({ countries: 2, trips: 1, daysAway: 3, records: 6 });
  expect(countriesOf(before)).toEqual(['AU 2 new', 'DE 1 new']);
  expect(before.otherFirsts.map(({ code }) => code)).toEqual(['EU', 'OC']);

  const after = await readYearReview(journal, 2026);
  expect(after.totals).toEqual({ countries: 3, trips: 1, daysAway: 2, records: 3 });
  expect(countriesOf(after)).toEqual(['AU 1', 'DE 1', 'NZ 1 new']);
  expect(after.records.map(({ kind, spot }) => `${kind} ${spot.country}`)).toEqual([
    'south NZ',
    'east NZ',
    'farthest NZ',
  ]);
  expect(await readYearReview(journal, 2024)).toBeNull();
});

test('a year follows a deleted visit and an undone import', async () => {
  const { journal, addPhotos } = await openTraveller(BERLIN);
  const importId = await addPhotos(at(ROME, '2026-03-01T10:00Z'), at(TROMSO, '2026-06-01T10:00Z'));
  await journal.regions.remove('country', 'IT');
  expect((await readYearReview(journal, 2026)).totals).toMatchObject({ countries: 1, trips: 1, daysAway: 1 });
  await journal.ledger.write((write) => write.removeImport(importId));
  expect(await readYearReview(journal, 2026)).toBeNull();
});

test('a trip’s map opens without its layovers, which are still among its stops and countries', async () => {
  const { journal, deliver } = await openTraveller(BERLIN);
  await deliver(
    ...[BERLIN, DXB, NRT, TOKYO, TOKYO, TOKYO, DXB].map((place, day) =>
      at(place, `2026-05-0${day + 1}T08:00Z`),
    ),
    at(BERLIN, '2026-05-07T21:30Z'),
  );
  const { focus, stops, regions } = await readTripReview(journal, (await journal.trips.list())[0].id);
  expect(focus).toEqual(expect.arrayContaining([NRT, TOKYO]));
  expect(focus).not.toContainEqual(DXB);
  expect(stops).toEqual([
    { ...TOKYO, name: 'Tokyo' },
    { ...DXB, name: 'Dubai' },
  ]);
  expect(countriesOf(regions)).toEqual(['AE 2 new', 'JP 4 new']);
});

test('each trip’s most photographed day comes before any second day, and days at home never', async () => {
  const { journal, addPhotos } = await openTraveller(BERLIN);
  const shots = (place, date, count) =>
    Array.from({ length: count }, (_, shot) => at(place, `${date}T10:0${shot}Z`));
  await addPhotos(
    ...shots(ROME, '2026-03-01', 4),
    ...shots(ROME, '2026-03-02', 6),
    ...shots(BERLIN, '2026-04-01', 9),
    ...shots(PARIS, '2026-05-01', 1),
  );
  const highlights = await readHighlights(journal, {});
  const spots = await Promise.all(highlights.map(({ fixId }) => journal.fixes.get(fixId)));
  expect(spots.map(localDate)).toEqual(['2026-03-02', '2026-05-01', '2026-03-01']);
  const [paris, rome] = await journal.trips.list();
  expect(highlights.map(({ tripId }) => tripId)).toEqual([rome.id, paris.id, rome.id]);
});

test('an album shows a photo once, in order of time, and fills the place of one that has gone', async () => {
  const { app, photoLibrary } = await openTestApp();
  await app.settings.update({ home: { ...BERLIN, label: 'Berlin' } });
  const added = photoLibrary.add(
    [1, 2, 3, 4].map((day) => ({ name: `day ${day}`, ...at(ROME, `2026-03-0${day}T10:00Z`) })),
  );
  await (await app.photos.draft('library')).commit();
  photoLibrary.remove([added[1].id]);
  const { photoSubjects } = await readYearReview(app, 2026);
  const album = await readAlbum(app.photos, photoSubjects, { most: 2 });
  expect(album.map(({ original }) => original)).toEqual(['original:day 1', 'original:day 3']);
});
