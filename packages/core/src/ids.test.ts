import fc from 'fast-check';
import { z } from 'zod';
import { eventId, fixId, parseEventId, visitId } from './ids';

const time = fc.integer({ min: Date.UTC(1900, 0, 1), max: Date.UTC(2199, 0, 1) });
const degrees = (limit) =>
  fc.integer({ min: -limit * 1e5, max: limit * 1e5 - 1 }).map((value) => value / 1e5);

test('ids are stored, so they never change', () => {
  expect(fixId(Date.UTC(2010, 7, 5, 14, 23, 59), 45.772175, 14.357659)).toBe(
    '00d00547-ff00-8cf2-8c02-012890f60000',
  );
  expect(visitId('us_state', 'US-CO')).toBe('00000000-0000-8000-8001-0055532d434f');
});

test('a second or a metre makes another fix, and less does not', () => {
  const property = fc.property(time, degrees(90), degrees(180), (takenAt, lat, lon) => {
    const id = z.uuid().parse(fixId(takenAt, lat, lon));
    expect(fixId(Math.floor(takenAt / 1000) * 1000, lat + 2e-6, lon + 2e-6)).toBe(id);
    expect(fixId(takenAt + 1000, -90, -180) > id).toBe(true);
    expect([fixId(takenAt, lat + 1e-5, lon), fixId(takenAt, lat, lon + 1e-5)]).not.toContain(id);
    expect(parseEventId(eventId(id, 'highest'))).toEqual({ fixId: id, kind: 'highest' });
  });
  fc.assert(property, { seed: 1 });
});
