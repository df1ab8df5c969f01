import { ALL_KINDS } from '@milestones/core/records/kinds';
import { spreadPins } from './spread-pins';

const size = { width: 300, height: 160 };

test('the six records of a first fix open around home, each on its own side', () => {
  const stacked = ['home', ...ALL_KINDS].map((look) => ({ look, point: [150, 80] }));
  const points = spreadPins(stacked, 26, size).map(({ point: [x, y] }) => [x - 150, y - 80]);
  points.forEach(([x, y], index) => {
    expect(Math.hypot(x, y)).toBeLessThan(index === 0 ? 1 : 40);
    for (const other of points.slice(0, index))
      expect(Math.hypot(x - other[0], y - other[1])).toBeGreaterThan(25);
  });
  const [, north, south, east, west] = points;
  expect(Math.min(-north[1], south[1], east[0], -west[0])).toBeGreaterThan(20);
});

test('pins with room stay exactly where they are', () => {
  const apart = [
    { look: 'west', point: [40, 40] },
    { look: 'east', point: [70, 40] },
  ];
  expect(spreadPins(apart, 26, size)).toEqual(apart);
});
