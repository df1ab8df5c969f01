import fc from 'fast-check';
import { readTime } from './times';

const spelled = ({ time, zoneless }) =>
  time === null ? null : new Date(time).toISOString().slice(0, zoneless ? -1 : undefined);

test.each([
  ['2024-03-05T11:01:32+09:00', '2024-03-05T02:01:32.000Z'],
  ['2024-03-31T11:01:32+09:00', '2024-03-31T02:01:32.000Z'],
  ['2024-03-05 11:01:32-0730', '2024-03-05T18:31:32.000Z'],
  ['2024-03-05 11:01:32+02', '2024-03-05T09:01:32.000Z'],
  [' 2024-03-05t11:01:32.1239999z\n', '2024-03-05T11:01:32.123Z'],
  ['2024-03-05 11:01:32 UTC', '2024-03-05T11:01:32.000Z'],
  ['2024-03-05T11:01:32+01:00[Europe/Paris]', '2024-03-05T10:01:32.000Z'],
  ['Tue, 05 Mar 2024 11:01:32 GMT', '2024-03-05T11:01:32.000Z'],
  ['Tue Mar 05 2024 11:01:32 GMT+0100 (CET)', '2024-03-05T10:01:32.000Z'],
  ['20240305T110132Z', '2024-03-05T11:01:32.000Z'],
  ['2024-03-05 18:00 PST', '2024-03-06T02:00:00.000Z'],
  ['1.709636492E9', '2024-03-05T11:01:32.000Z'],
  ['1,709,636,492', '2024-03-05T11:01:32.000Z'],
  [1709636492, '2024-03-05T11:01:32.000Z'],
  ['1709636492500', '2024-03-05T11:01:32.500Z'],
  ['1709636492500000', '2024-03-05T11:01:32.500Z'],
  ['2024-03-05T11:01:32', '2024-03-05T11:01:32.000'],
  ['2024/3/5 9:01 CST', '2024-03-05T09:01:00.000'],
  ['2024:03:05 11:01:32', '2024-03-05T11:01:32.000'],
  ['05.03.2024 11:01', '2024-03-05T11:01:00.000'],
  ['3/25/24 12:01 AM', '2024-03-25T00:01:00.000'],
  ['25/03/2024, 1:01:32 p.m.', '2024-03-25T13:01:32.000'],
  ['March 5, 2024 at 11:01\u202fPM', '2024-03-05T23:01:00.000'],
  ['202403051101', '2024-03-05T11:01:00.000'],
  ['5th March 2024', '2024-03-05T12:00:00.000'],
  ['5-Mar-24', '2024-03-05T12:00:00.000'],
  ['2024-03-05', '2024-03-05T12:00:00.000'],
])('%j is %s', (written, meant) => expect(spelled(readTime(written))).toBe(meant));

test.each([
  '',
  'n/a',
  '11:01:32',
  '2023-02-29T10:00:00Z',
  '2024-13-01',
  '2024-03-05 11:61',
  '03/05/2024',
  '24-03-05',
  '45356.46',
  '1.70964E+12',
  null,
  {},
  NaN,
])('%j is no time', (written) => expect(readTime(written).time).toBeNull());

test('an instant reads the same at any offset, however that is written', () => {
  const instants = fc.integer({ min: Date.UTC(1980, 0), max: Date.UTC(2100, 0) });
  const spelling = fc.tuple(fc.constantFrom('T', ' '), fc.constantFrom(':', ''));
  const sameInstant = fc.property(
    instants,
    fc.integer({ min: -48, max: 56 }),
    spelling,
    (time, quarters, [gap, colon]) => {
      const ahead = quarters * 15 * 60_000;
      const offset =
        (ahead < 0 ? '-' : '+') + new Date(Math.abs(ahead)).toISOString().slice(11, 16).replace(':', colon);
      const written = new Date(time + ahead).toISOString().replace('T', gap).replace('Z', offset);
      expect(readTime(written)).toEqual({ time, zoneless: false });
    },
  );
  fc.assert(sameInstant, { seed: 1 });
});
