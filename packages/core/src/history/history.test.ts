import { at } from '@milestones/test/histories/legs';
import { openTraveller } from '@milestones/test/histories/open-traveller';
import { BERLIN, BOULDER, SYDNEY, TROMSO } from '@milestones/test/histories/places';
import { fillWithHistory } from '@milestones/test/histories/seeded-history';
import { rangeOfTimeFrame } from '../time/period';

test('a day’s run of one kind is one entry, which unfolds', async () => {
  const { journal, deliver } = await openTraveller(BOULDER);
  const times = ['01T08:00', '01T12:00', '01T23:30', '02T00:30'];
  await deliver(...times.map((time, step) => at({ lat: 38 + step / 2, lon: -105 }, `2027-03-${time}-07:00`)));
  const { entries } = await journal.history.list({ kind: 'north' });
  expect(entries.map(({ date, count, event }) => [date, count, event.value])).toEqual([
    ['2027-03-02', 1, 39.5],
    ['2027-03-01', 3, 39],
  ]);
  expect((await journal.history.unfold('north', '2027-03-01')).map(({ value }) => value)).toEqual([
    39, 38.5, 38,
  ]);
});

test('time frames go by the date where the user was', async () => {
  const { journal, addPhotos } = await openTraveller(BERLIN);
  const times = [
    '2026-06-14T23:00',
    '2026-06-15T01:00',
    '2026-12-31T22:00',
    '2027-01-01T00:30',
    '2027-06-01T00:30',
  ];
  await addPhotos(...times.map((time, step) => at({ lat: -27.5 + step, lon: 150 }, `${time}+10:00`)));
  const count = async (frame) =>
    (await journal.history.list({ kind: 'north', ...rangeOfTimeFrame(frame, '2027-06-15') })).entries.length;
  expect(await Promise.all(['all', 'last12Months', 'thisYear', 'thisMonth'].map(count))).toEqual([
    5, 4, 2, 1,
  ]);
});

test('each great parallel is crossed once, at the first fix beyond it', async () => {
  const { journal, addPhotos } = await openTraveller(BERLIN);
  await addPhotos(at(SYDNEY, '2019-03-03'), at(TROMSO, '2020-03-03'), at(SYDNEY, '2021-03-03'));
  await addPhotos(at({ lat: 1.29, lon: 103.85 }, '2018-03-03'));
  const crossings = (await journal.history.list({})).entries.filter(({ type }) => type === 'crossing');
  expect(crossings.map(({ parallel, spot }) => `${parallel} ${spot.country}`)).toEqual([
    'Arctic Circle NO',
    'Equator AU',
    'Tropic of Capricorn AU',
    'Tropic of Cancer SG',
  ]);
});

test('pages of any size add up to the whole list', async () => {
  const { journal } = await openTraveller(BERLIN);
  await fillWithHistory(journal, { fixes: 600, seed: 4 });
  for (const [filter, limit] of [
    [{}, 1],
    [{}, 17],
    [{ kind: 'farthest' }, 2],
    [{ from: '2020-01-01' }, 5],
  ]) {
    const paged = [];
    for (let to; to !== null;) {
      const page = await journal.history.list({ ...filter, to }, limit);
      paged.push(...page.entries);
      to = page.next;
    }
    expect(paged.length).toBeGreaterThan(limit);
    expect(paged).toEqual((await journal.history.list(filter)).entries);
  }
});
