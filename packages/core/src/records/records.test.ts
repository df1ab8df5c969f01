import { distanceKm } from '@milestones/atlas/distance';
import { at } from '@milestones/test/histories/legs';
import { openTraveller } from '@milestones/test/histories/open-traveller';
import { BERLIN, BOULDER, PARIS, ROME, SYDNEY, TROMSO } from '@milestones/test/histories/places';
import { openTestJournal } from '@milestones/test/node/open-test-journal';
import { dayOfDate, HOUR_MS } from '../time/local-time';
import { rangeOfPeriod } from '../time/period';

const T = Date.UTC(2027, 2, 1, 15);
const north = (lat, hours, more = {}) => at({ lat, lon: -105 }, T + hours * HOUR_MS, more);
const walkNorth = (...lats) => lats.map((lat, hours) => north(lat, hours));
const currentId = async (journal, kind = 'north') => (await journal.records.current())[kind].id;

test('distance is the haversine on a sphere of 6,371 km', () => {
  expect(distanceKm(0, 0, 0, 180)).toBeCloseTo(20_015.087, 3);
  expect(distanceKm(51.5074, -0.1278, 48.8566, 2.3522)).toBeCloseTo(343.556, 2);
  expect(distanceKm(0, 179.5, 0, -179.5)).toBeCloseTo(111.195, 3);
});

test('a record needs a whole threshold, rounding errors aside', async () => {
  const { singly, values } = await openTraveller(BOULDER);
  await singly(walkNorth(40, 40.05, 40.2, 40.2999, 40.3));
  expect(await values('north')).toEqual([40, 40.2, 40.3]);
  expect(await values('farthest')).toHaveLength(4);
});

test('a change of threshold binds later fixes only', async () => {
  const { journal, deliver, values } = await openTraveller(BOULDER);
  await deliver(...walkNorth(40, 40.15));
  await journal.settings.update({ thresholdLatDeg: 1 });
  await deliver(north(40.9, 5), north(41.2, 6));
  await journal.settings.update({ home: { ...PARIS, label: 'Paris' } });
  expect(await values('north')).toEqual([40, 40.15, 41.2]);
  await expect(journal.settings.update({ thresholdLatDeg: 0, units: 'imperial' })).rejects.toMatchObject({
    field: 'thresholdLatDeg',
    message: 'Enter a threshold between 0.0001° and 90°.',
  });
  expect(await journal.settings.get()).toMatchObject({ thresholdLatDeg: 1, units: 'metric' });
});

test('with no home five kinds work, and a new home measures Farthest again in silence', async () => {
  const { journal, notifications } = await openTestJournal();
  await journal.fixes.addByHand({ ...PARIS, date: '2020-01-01', altitudeM: 35 });
  await journal.fixes.addByHand({ ...ROME, date: '2021-01-01' });
  expect(await journal.records.current()).toMatchObject({
    farthest: null,
    highest: { value: 35 },
    south: { value: -41.89 },
  });
  await journal.settings.update({ home: { ...BERLIN, label: 'Berlin' } });
  expect((await journal.records.current()).farthest.spot).toMatchObject(ROME);
  await journal.settings.update({ home: { ...ROME, label: 'Rome' } });
  expect((await journal.records.current()).farthest.spot).toMatchObject({
    ...PARIS,
    placeName: 'Tour Eiffel',
    city: 'Paris',
  });
  expect(notifications.state.sent).toEqual([]);
});

test('an old photo outdoes later events, but one with a note stays in History', async () => {
  const { journal, deliver, addPhotos, values } = await openTraveller(BOULDER);
  await deliver(...walkNorth(40, 40.2, 40.4));
  const noted = await currentId(journal);
  await journal.records.setNote(noted, '  Windy. ');
  const importId = await addPhotos(at(TROMSO, '2015-02-01T12:00Z'));

  expect(await values('north')).toEqual([69.65]);
  const { entries } = await journal.history.list({ kind: 'north' });
  expect(entries.map(({ event }) => [event.value, event.standing, event.note])).toEqual([
    [40.4, 'outdone', 'Windy.'],
    [69.65, 'current', null],
  ]);

  await journal.ledger.write((write) => write.removeImport(importId));
  expect(await values('north')).toEqual([40, 40.2, 40.4]);
  await addPhotos(at(TROMSO, '2015-02-01T12:00Z'));
  await journal.records.remove(noted);
  expect([await journal.records.get(noted), await values('north')]).toEqual([null, [69.65]]);
});

test('undoing an import keeps the fixes that were there before, and any with a note', async () => {
  const { journal, deliver, addPhotos, values } = await openTraveller(BOULDER);
  await deliver(north(40, 0, { accuracyM: 100 }));
  const importId = await addPhotos(north(40, 0, { accuracyM: 5 }), north(41, 5), north(42, 9));
  await journal.records.setNote(await currentId(journal), 'Ours');
  expect((await journal.ledger.write((write) => write.removeImport(importId))).result).toEqual({
    removedCount: 1,
    keptCount: 1,
    sharedCount: 0,
  });
  expect(await values('north')).toEqual([40, 42]);
  expect((await journal.records.current()).south.spot).toMatchObject({ source: 'tracked', accuracyM: 5 });
});

describe('deleting an event', () => {
  test('promotes the best that remains, not a twin from the same stay, and can be undone', async () => {
    const { journal, deliver, values } = await openTraveller(BOULDER);
    await deliver(...walkNorth(40.15, 40.5, 40.51, 40.45, 40.15));
    const undo = await journal.records.remove(await currentId(journal));
    expect(await values('north')).toEqual([40.15]);
    expect((await journal.records.current()).farthest.spot.lat).toBe(40.51);
    await undo();
    expect(await values('north')).toEqual([40.15, 40.5]);
  });

  test('nothing that arrives within the stay brings it back, but going there again does', async () => {
    const { journal, deliver, addPhotos, values } = await openTraveller(BOULDER);
    await deliver(north(40, 0), north(40.5, 2), north(40.5, 4));
    await journal.records.remove(await currentId(journal));
    await addPhotos(north(40.52, 1.9), north(40, 3));
    await deliver(north(40.49, 5));
    expect(await values('north')).toEqual([40]);
    await deliver(north(40, 7), north(40.5, 48));
    expect(await values('north')).toEqual([40, 40.5]);
  });

  test('a tablet at home does not cut the stay short', async () => {
    const { journal, deliver, values } = await openTraveller(BOULDER);
    await deliver(north(40.5, 2), north(40.5, 4));
    await journal.tracking.deliver({ readings: [north(40, 0), north(40, 3)], receiver: 'tablet' });
    await journal.records.remove(await currentId(journal));
    expect(await values('north')).toEqual([40]);
  });

  test('a fix that it had masked becomes a record, in silence', async () => {
    const { journal, deliver, values, notifications } = await openTraveller(BOULDER);
    await deliver(...walkNorth(40, 41, 40.5));
    const alerts = notifications.state.sent.length;
    await journal.records.remove(await currentId(journal));
    expect(await values('north')).toEqual([40, 40.5]);
    expect(notifications.state.sent).toHaveLength(alerts);
  });

  test.each(['2020-06-01', '2020-06-02'])('adding the place by hand again, for %s, counts', async (date) => {
    const { journal, values } = await openTraveller(BOULDER);
    const { fixId } = await journal.fixes.addByHand({ ...TROMSO, date: '2020-06-01', altitudeM: 10 });
    await journal.records.remove(await currentId(journal));
    await journal.fixes.neverHere(fixId);
    await journal.fixes.addByHand({ ...TROMSO, date, altitudeM: 420 });
    expect([await values('north'), await values('highest')]).toEqual([[69.65], [420]]);
  });
});

describe('what the user types', () => {
  test('today is stamped now and another day at local noon', async () => {
    const { journal, clock } = await openTraveller(BOULDER);
    const timeOf = async (date) =>
      (await journal.fixes.get((await journal.fixes.addByHand({ ...SYDNEY, date })).fixId)).takenAt;
    expect(await timeOf('2027-06-15')).toBe(clock.now());
    expect(await timeOf('2020-01-01')).toBe(Date.parse('2020-01-01T12:00+11:00'));
    expect(await timeOf('1965-07-01')).toBe(Date.parse('1965-07-01T12:00+10:00'));
  });

  test.each([
    [{ date: '2027-06-17' }, 'date'],
    [{ date: '2021-02-30' }, 'date'],
    [{ date: 'soon' }, 'date'],
    [{ altitudeM: 9000 }, 'altitudeM'],
    [{ altitudeM: NaN }, 'altitudeM'],
    [{ lat: 0, lon: 0 }, 'place'],
    [{ lat: 95 }, 'place'],
    [{ placeName: 'x'.repeat(201) }, 'placeName'],
  ])('%j is refused, and nothing is stored', async (fault, field) => {
    const { journal, values } = await openTraveller(BOULDER);
    await expect(journal.fixes.addByHand({ ...ROME, date: '2020-01-01', ...fault })).rejects.toMatchObject({
      field,
    });
    expect(await values('north')).toEqual([]);
  });

  test('a correction moves the record in history, keeps its id and note, and is no spike', async () => {
    const { journal, deliver, values } = await openTraveller(BOULDER);
    await deliver(north(40, -0.01), north(40, 0.01), north(42, 24), north(45, 48));
    const { id, spot } = (await journal.records.current()).north;
    await journal.records.setNote(id, 'Cold');
    await journal.fixes.correct(spot.fixId, { date: '2027-03-01', altitudeM: 900, placeName: 'The cabin' });
    expect(await values('north')).toEqual([40, 45]);
    expect(await journal.records.get(id)).toMatchObject({
      note: 'Cold',
      spot: { takenAt: T, altitudeM: 900, placeName: 'The cabin' },
    });
    expect(await values('highest')).toEqual([30, 900]);
  });
});

test('a deletion does not reach a visit years later, though no fix lies between', async () => {
  const { journal, addPhotos, deliver, values } = await openTraveller(BERLIN);
  await addPhotos(at(BERLIN, '2018-01-05T12:00Z'), at(TROMSO, '2019-01-05T12:00Z'));
  await journal.records.remove(await currentId(journal));
  await addPhotos(at(TROMSO, '2019-02-20T12:00Z'));
  expect(await values('north')).toEqual([BERLIN.lat]);
  await deliver(at(TROMSO, T));
  expect(await values('north')).toEqual([BERLIN.lat, TROMSO.lat]);
});

test('deleting the records of a drive one by one leaves no twin from the way back', async () => {
  const { journal, deliver, values } = await openTraveller(BOULDER);
  await deliver(...walkNorth(40, 40.2, 40.4, 40.2, 40));
  await journal.records.remove(await currentId(journal));
  await journal.records.remove(await currentId(journal));
  expect(await values('north')).toEqual([40]);
});

test('a period has its own bests, which follow deletions and say when they pass the record', async () => {
  const { journal, addPhotos } = await openTraveller(BERLIN);
  await addPhotos(
    at(TROMSO, '2019-01-05T12:00Z'),
    at(PARIS, '2020-03-05T12:00Z', { altitudeM: 310 }),
    at(ROME, '2020-08-05T12:00Z'),
    at({ lat: 69.7, lon: 18.96 }, '2021-01-05T12:00Z'),
  );
  const bests = (period) => journal.records.bests(rangeOfPeriod(period));
  expect(await journal.records.months()).toEqual(['2021-01', '2020-08', '2020-03', '2019-01']);
  expect((await bests('2020')).north).toMatchObject({ value: PARIS.lat, eventId: null, beyondRecord: false });
  expect((await bests('2021-01')).north).toMatchObject({ value: 69.7, eventId: null, beyondRecord: true });
  expect((await bests('2019')).north).toMatchObject({ eventId: await currentId(journal), isRecord: true });
  expect((await bests('2019')).south).toMatchObject({ eventId: expect.any(String), isRecord: false });
  expect((await bests('2018')).north).toBeNull();
  for (const period of ['2018', '2020', '2021-01'])
    expect(await journal.records.best('south', rangeOfPeriod(period))).toEqual((await bests(period)).south);
  expect(await journal.records.peaks(rangeOfPeriod('2020'))).toEqual([
    { day: dayOfDate('2020-03-05'), altitudeM: 310 },
    { day: dayOfDate('2020-08-05'), altitudeM: 30 },
  ]);

  await journal.records.remove((await bests('2020')).highest.eventId);
  expect((await bests('2020')).highest.value).toBe(30);
  expect(await journal.records.peaks(rangeOfPeriod('2020'))).toEqual([
    { day: dayOfDate('2020-08-05'), altitudeM: 30 },
  ]);
});

test('what is next names a place that really beats the record, until nothing can', async () => {
  const { journal, addPhotos, values } = await openTraveller(BERLIN);
  await addPhotos(at(TROMSO, '2019-01-05T12:00Z'), at({ lat: -89.99, lon: 10 }, '2020-01-05T12:00Z'));
  const { value, place } = await journal.records.next('north');
  expect(value).toBeCloseTo(69.75);
  await journal.fixes.addByHand({ ...place, date: '2022-01-01' });
  expect(await values('north')).toEqual([69.65, place.lat]);
  expect(await journal.records.next('south')).toBeNull();
});
