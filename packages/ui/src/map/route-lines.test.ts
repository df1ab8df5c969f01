import { DXB, NRT, SYDNEY, TOKYO } from '@milestones/test/histories/places';
import { routeLines } from './route-lines';

const ends = (route) =>
  routeLines(route, 'red').map(({ points, dashed }) => [points[0], dashed ? 'flown' : 'to', points.at(-1)]);

test('flights are dashed, and the lines join up', () => {
  expect(ends([DXB, NRT, TOKYO, NRT, SYDNEY, DXB])).toEqual([
    [DXB, 'flown', NRT],
    [NRT, 'to', NRT],
    [NRT, 'flown', DXB],
  ]);
});

test('a single position has no line', () => {
  expect([ends([]), ends([TOKYO])]).toEqual([[], []]);
});
