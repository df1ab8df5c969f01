import fc from 'fast-check';
import { boxAround, overlap, squareAt } from './camera';
import { clearingsOf } from './clearings';
import { boxesAlong, boxOf, placeLabels } from './labels';

const frame = { left: 0, top: 0, right: 360, bottom: 260 };

test('a name at the edge turns inwards', () => {
  const [label] = placeLabels([{ role: 'town', text: 'Akureyri', point: [350, 100] }], [], frame);
  expect(label.anchor).toBe('end');
});

test('a name steps aside from a route, and only a stop’s will cross it', () => {
  const sides = (role, points) =>
    placeLabels([{ role, text: 'Calgary', point: [180, 100] }], [], frame, boxesAlong({ points })).map(
      ({ anchor }) => anchor,
    );
  expect(sides('town', [200, 0, 200, 260])).toEqual(['end']);
  expect(sides('stop', [0, 100, 360, 100])).toEqual(['middle']);
  const crossroads = [0, 100, 360, 100, 180, 100, 180, 0, 180, 260];
  expect(['region', 'town', 'stop'].map((role) => sides(role, crossroads))).toEqual([[], [], ['start']]);
});

test('no label covers another, or the pin', () => {
  const name = fc.record({
    role: fc.constantFrom('town', 'region'),
    text: fc.string({ minLength: 2, maxLength: 24 }),
    point: fc.tuple(fc.nat(360), fc.nat(260)),
  });
  const pin = squareAt([180, 130], 13);
  fc.assert(
    fc.property(fc.array(name, { minLength: 30, maxLength: 40 }), (names) => {
      const boxes = [pin, ...placeLabels(names, [pin], frame).map(boxOf)];
      return boxes.every((box, index) => !boxes.slice(0, index).some((other) => overlap(box, other)));
    }),
    { seed: 6 },
  );
});

test('a country shaped like a horseshoe is named on its own land, and in view', () => {
  const points = [0, 0, 30, 0, 30, 90, 90, 90, 90, 0, 100, 0, 100, 100, 0, 100];
  const box = boxAround([
    [0, 0],
    [100, 100],
  ]);
  expect(clearingsOf({ points, ...box }, frame, 8)[0]).toMatchObject({ middle: [15, 50], width: 30 });
  expect(clearingsOf({ points, ...box }, { ...frame, left: 50, bottom: 40 }, 8)[0].middle).toEqual([95, 20]);
});
