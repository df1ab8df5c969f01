import { openTestJournal } from '@milestones/test/node/open-test-journal';

const TROMSO = { lat: 69.65, lon: 18.96, date: '2020-06-01' };
let journal;

beforeEach(async () => {
  ({ journal } = await openTestJournal());
  await journal.settings.update({ home: { lat: 40, lon: -105, label: 'Boulder' } });
});
afterEach(() => journal.close());

test('undoing a place added by hand takes its day and trip away, and it can be added again', async () => {
  const { fixId, undo } = await journal.fixes.addByHand({ ...TROMSO, placeName: 'A slip' });
  await undo();
  expect(await journal.fixes.get(fixId)).toBeNull();
  expect([await journal.regions.visits(), await journal.trips.list()]).toEqual([[], []]);

  await journal.fixes.addByHand(TROMSO);
  expect(await journal.fixes.get(fixId)).toMatchObject({ placeName: 'Tromsø' });
});

test('an altitude that was undone does not return with the place', async () => {
  await (await journal.fixes.addByHand({ ...TROMSO, altitudeM: 4200 })).undo();
  const { fixId } = await journal.fixes.addByHand(TROMSO);
  expect(await journal.fixes.get(fixId)).toMatchObject({ altitudeM: null });
});

test('undoing a repeat leaves the first entry, with its values and its deleted record', async () => {
  const { fixId } = await journal.fixes.addByHand({ ...TROMSO, altitudeM: 10, placeName: 'Harbour' });
  await journal.records.remove((await journal.records.current()).north.id);
  const before = await journal.records.current();

  const { undo } = await journal.fixes.addByHand({ ...TROMSO, altitudeM: 5, placeName: 'Beach' });
  expect((await journal.records.current()).north.spot).toMatchObject({ fixId, altitudeM: 5 });
  await undo();
  expect(await journal.records.current()).toEqual(before);
});
