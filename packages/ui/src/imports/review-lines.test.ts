import { createFormat } from '@milestones/core/text/format';
import { allTicked, reviewLines } from './review-lines';

const format = createFormat('en-US', 'metric');

const steps = (count, unticked = 0) =>
  Array.from({ length: count }, (_, at) => ({
    id: `${count - at}`,
    value: count - at,
    ticked: at >= unticked,
  }));
const previewOf = (candidates, record) => ({
  records: [{ kind: 'farthest', candidates, record }],
  regions: [],
});
const said = (preview, open = null) =>
  reviewLines(preview, open, format).map((line) => line.text ?? line.candidate.value);

test('thousands of steps fold away under the best, and open', () => {
  const candidates = steps(5000);
  expect(said(previewOf(candidates, candidates[0]))).toEqual([
    'New records',
    5000,
    'Show 4,999 earlier records',
  ]);
  expect(said(previewOf(candidates, candidates[0]), 'farthest')).toHaveLength(5002);
});

test.each([
  [
    steps(4, 2),
    { id: '2', value: 2 },
    [4, 3, 2, '2 km becomes the record instead.', 'Show 1 earlier record'],
    'mixed',
  ],
  [steps(1), { id: 'old', value: 9 }, [1, 'Your record stays 9 km. This one joins your history.'], true],
  [steps(2, 2), { id: 'old', value: 0.5 }, [2, 1, 'Your record stays 0.5 km.'], false],
  [steps(9, 9), null, [9, 'Farthest from home stays unset.', 'Show 8 earlier records'], false],
])('says what the record will be (%#)', (candidates, record, lines, all) => {
  expect(said(previewOf(candidates, record)).slice(1)).toEqual(lines);
  expect(allTicked(previewOf(candidates, record))).toBe(all);
});
