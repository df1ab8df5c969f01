import { at, flight } from '@milestones/test/histories/legs';
import { openTraveller } from '@milestones/test/histories/open-traveller';
import { BERLIN, DXB, HEL, NRT, PARIS, ROME, TOKYO } from '@milestones/test/histories/places';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/local-time';

const may = (day, hour = 10) => Date.UTC(2026, 4, day, hour);
const daily = (place, first, last, hour) =>
  Array.from({ length: last - first + 1 }, (_, day) => at(place, may(first + day, hour)));
const tripsOf = async (journal) =>
  (await journal.trips.list())
    .reverse()
    .map(({ name, from, to }) => `${name} ${from.slice(8)}–${to.slice(8)}`);
const daysOf = async (journal) =>
  Object.fromEntries(
    (await journal.regions.days('country')).map(({ region, total }) => [region.code, total]),
  );

test('a trip ends with a return, or with a week of silence', async () => {
  const { journal, addPhotos } = await openTraveller(BERLIN);
  const potsdam = { lat: 52.4, lon: 13.06 };
  await addPhotos(
    at(PARIS, may(1)),
    at(potsdam, may(2)),
    at(PARIS, may(3)),
    at(ROME, may(10)),
    at(ROME, may(17, 11)),
  );
  expect(await tripsOf(journal)).toEqual(['Paris 01–01', 'France and Italy 03–10', 'Rome 17–17']);
  expect(await daysOf(journal)).toEqual({ FR: 2, IT: 2, DE: 1 });
});

test('a layover is a country of the trip and a day there, but not its name', async () => {
  const { journal, deliver, addPhotos } = await openTraveller(HEL);
  const out = flight(HEL, DXB, may(1, 3), 10 * MINUTE_MS);
  const on = flight(DXB, NRT, out.at(-1).time + 2 * HOUR_MS, 10 * MINUTE_MS);
  await deliver(at(HEL, may(1, 3)), ...out, ...on, ...daily(TOKYO, 2, 8), at(HEL, may(10)));
  await addPhotos(at(TOKYO, may(4, 3)));

  const trip = await journal.trips.get((await journal.trips.list())[0].id);
  expect(trip).toMatchObject({
    name: 'Tokyo',
    countries: ['AE', 'JP'],
    photoSpots: [{ takenAt: may(4, 3) }],
  });
  expect(trip.route.slice(0, 3)).toEqual([DXB, NRT, TOKYO]);
  expect(trip.records.map(({ kind }) => kind)).toEqual(['south', 'east', 'farthest']);
  expect(await daysOf(journal)).toEqual({ JP: 7, FI: 2, AE: 1 });
});

test('a tablet left at home neither ends a trip nor adds home days, fix by fix too', async () => {
  const { journal } = await openTraveller(BERLIN);
  const phone = [
    at(BERLIN, may(2, 5)),
    at(ROME, may(2)),
    at(ROME, may(5)),
    at(ROME, may(6)),
    at(BERLIN, may(7)),
  ];
  const deliveries = [
    ...phone.map((reading) => ({ readings: [reading] })),
    ...daily(BERLIN, 1, 8, 3)
      .concat(daily(BERLIN, 1, 8, 15))
      .map((reading) => ({ readings: [reading], receiver: 'tablet' })),
  ];
  for (const delivery of deliveries.sort((a, b) => a.readings[0].time - b.readings[0].time))
    await journal.tracking.deliver(delivery);
  expect(await tripsOf(journal)).toEqual(['Rome 02–06']);
  expect(await daysOf(journal)).toEqual({ DE: 4, IT: 3 });
});

test('a tablet adds no home days between the last fix away and the return', async () => {
  const { journal, deliver } = await openTraveller(BERLIN);
  await journal.tracking.deliver({ readings: daily(BERLIN, 1, 20, 12), receiver: 'tablet' });
  await deliver(...daily(TOKYO, 2, 6));
  expect(await daysOf(journal)).toEqual({ DE: 15, JP: 5 });
  await deliver(at(BERLIN, may(9)));
  expect(await daysOf(journal)).toEqual({ DE: 13, JP: 5 });
});

test('a phone that is carried about at home, or a day there added by hand, parts two trips', async () => {
  const office = { lat: 52.5, lon: 13.3 };
  for (const comeHome of [
    ({ deliver }) => deliver(at(BERLIN, may(4, 6)), at(office, may(4, 7))),
    ({ journal }) => journal.fixes.addByHand({ ...BERLIN, date: '2026-05-04' }),
  ]) {
    const traveller = await openTraveller(BERLIN);
    await traveller.addPhotos(at(ROME, may(1)), at(PARIS, may(7)));
    await comeHome(traveller);
    expect(await tripsOf(traveller.journal)).toEqual(['Rome 01–01', 'Paris 07–07']);
    expect(await daysOf(traveller.journal)).toEqual({ DE: 1, FR: 1, IT: 1 });
  }
});

test('days spent all over a city are named after it, and not its suburb farthest from home', async () => {
  const { journal, deliver } = await openTraveller(BERLIN);
  const [hotel, west, east] = [
    { lat: 38.714, lon: -9.14 },
    { lat: 38.7, lon: -9.23 },
    { lat: 38.768, lon: -9.097 },
  ];
  await deliver(...daily(hotel, 1, 5, 8), ...daily(west, 1, 5, 11), ...daily(east, 2, 4, 16));
  expect(await tripsOf(journal)).toEqual(['Lisbon 01–05']);
});

test('years at a past home are no trip, and a visit from there to the present one is', async () => {
  const { journal, addPhotos } = await openTraveller(BERLIN);
  await addPhotos(
    ...daily(PARIS, 1, 5),
    at(BERLIN, may(6)),
    ...daily(PARIS, 7, 10),
    ...daily(BERLIN, 11, 15),
    at(PARIS, may(16)),
  );
  await journal.settings.savePastHome({ ...PARIS, label: 'Paris', until: '2026-05-10' });
  expect(await tripsOf(journal)).toEqual(['Berlin 06–06', 'Paris 16–16']);
  await journal.settings.removePastHome((await journal.settings.pastHomes())[0].id);
  expect(await tripsOf(journal)).toEqual(['Paris 01–05', 'Paris 07–10', 'Paris 16–16']);
});

test('a name stays with its trip when the trip grows, and can be taken off', async () => {
  const { journal, addPhotos } = await openTraveller(BERLIN);
  const rename = async (name) => journal.trips.rename((await journal.trips.list())[0].id, name);
  await addPhotos(...daily(ROME, 5, 6));
  await rename(' Honeymoon ');
  await addPhotos(at(ROME, may(5) - 2 * DAY_MS));
  expect(await tripsOf(journal)).toEqual(['Honeymoon 03–06']);
  await rename('Our honeymoon');
  expect(await tripsOf(journal)).toEqual(['Our honeymoon 03–06']);
  await rename('');
  expect(await tripsOf(journal)).toEqual(['Rome 03–06']);
});
