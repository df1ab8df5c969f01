import { at } from '@milestones/test/histories/legs';
import { openTraveller } from '@milestones/test/histories/open-traveller';
import { BERLIN, BOULDER, PARIS, SYDNEY, TOKYO } from '@milestones/test/histories/places';
import { DAY_MS } from '../time/local-time';
import { rangeOfPeriod } from '../time/period';

const daysOf = async (journal) =>
  Object.fromEntries(
    (await journal.regions.days('country')).map(({ region, years }) => [region.code, years]),
  );

test('territories and DC are shown, but counted apart', async () => {
  const { journal, addPhotos, visited } = await openTraveller(BOULDER);
  await addPhotos(
    at({ lat: 4.93, lon: -52.33 }, '2020-01-01'),
    at({ lat: 38.8893, lon: -77.0502 }, '2021-01-01'),
    at(BOULDER, '2022-01-01'),
  );
  expect([await visited(), await visited('us_state')]).toEqual([
    ['GF', 'US'],
    ['US-DC', 'US-CO'],
  ]);
  expect(await journal.regions.counts()).toEqual({
    countries: 1,
    territories: 1,
    usStates: 1,
    continents: 2,
  });
  const days = (await journal.regions.days('all')).map(
    ({ region, total }) => `${region.level} ${region.code} ${total}`,
  );
  expect(days.sort()).toEqual([
    'continent NA 2',
    'continent SA 1',
    'country GF 1',
    'country US 2',
    'us_state US-CO 1',
    'us_state US-DC 1',
  ]);
});

test('the first visit is the earliest fix, whenever it arrives', async () => {
  const { journal, deliver, addPhotos } = await openTraveller(BERLIN);
  await deliver(at(PARIS, '2026-05-01T12:00Z'));
  await addPhotos(at(PARIS, '2011-05-01T12:00Z'), at(TOKYO, '2012-05-01T12:00Z'));
  const visits = await journal.regions.visits(rangeOfPeriod('2026'));
  expect(visits.map(({ region, spot }) => [region.code, spot.source])).toEqual([
    ['EU', 'photo'],
    ['FR', 'photo'],
  ]);
});

test('a deleted visit takes its continent, and stays deleted until the user goes there or says so', async () => {
  const { journal, clock, deliver, addPhotos, visited } = await openTraveller(BERLIN);
  await addPhotos(at(BERLIN, '2010-01-01'), at(TOKYO, '2020-01-01'));
  const undo = await journal.regions.remove('country', 'JP');
  await addPhotos(at(TOKYO, '2015-01-01'));
  expect([await visited(), await visited('continent'), await journal.trips.list()]).toEqual([
    ['DE'],
    ['EU'],
    [],
  ]);
  expect(Object.keys(await daysOf(journal))).toEqual(['DE']);
  await undo();
  expect(await visited('continent')).toEqual(['EU', 'AS']);

  await journal.regions.remove('country', 'JP');
  await journal.regions.addByHand('country', 'JP', '2018-04-01');
  expect((await daysOf(journal)).JP).toEqual([{ year: 2018, days: 1 }]);

  await journal.regions.remove('country', 'JP');
  expect(await visited()).toEqual(['DE']);
  clock.advance(DAY_MS);
  await deliver(at(TOKYO, clock.now()));
  expect((await daysOf(journal)).JP).toEqual([{ year: 2027, days: 1 }]);
});

test('days go by the local date: New Year abroad, the date line, and a day in two countries', async () => {
  const { journal, addPhotos } = await openTraveller(BERLIN);
  await addPhotos(
    at(SYDNEY, '2019-12-31T23:50+11:00'),
    at(SYDNEY, '2020-01-01T00:10+11:00'),
    at({ lat: -13.83, lon: -171.76 }, '2020-01-03T09:00+14:00'),
    at({ lat: -14.28, lon: -170.7 }, '2020-01-02T10:00-11:00'),
    at({ lat: -14.28, lon: -170.7 }, '2020-01-03T10:00-11:00'),
  );
  expect(await daysOf(journal)).toEqual({
    AU: [
      { year: 2020, days: 1 },
      { year: 2019, days: 1 },
    ],
    WS: [{ year: 2020, days: 1 }],
    AS: [{ year: 2020, days: 2 }],
  });
  expect(await journal.trips.list()).toMatchObject([
    { from: '2019-12-31', to: '2020-01-03', countries: ['AU', 'WS', 'AS'] },
  ]);
  expect(await journal.trips.daysAway(rangeOfPeriod('2020'))).toBe(3);
});
