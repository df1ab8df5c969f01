import fc from 'fast-check';
import { dateOfDay } from '../time/local-time';
import { createFormat } from './format';
import { listOf } from './list';
import { parseDate } from './parse-date';
import { parseAltitude, parseDegrees } from './parse-number';

const TODAY = '2027-01-07';

test('values read as people say them', () => {
  const [metric, imperial, german] = [
    createFormat('en-US', 'metric'),
    createFormat('en-US', 'imperial'),
    createFormat('de-DE', 'metric'),
  ];
  expect([metric.value('north', 64.1466), metric.value('south', 33.86), metric.value('south', -40)]).toEqual([
    '64.15° N',
    '33.86° S',
    '40.00° N',
  ]);
  expect([metric.value('west', 105), metric.value('east', -105)]).toEqual(['105.00° W', '105.00° W']);
  expect([metric, imperial, german].map((format) => format.value('highest', 4401))).toEqual([
    '4,401 m',
    '14,439 ft',
    '4.401 m',
  ]);
  expect([metric.altitude(-0.2), metric.distance(16.68), imperial.distance(2680)]).toEqual([
    '0 m',
    '16.7 km',
    '1,665 mi',
  ]);
  const home = { lat: 40, lon: -105 };
  expect(metric.offsetFromHome('north', { lat: 64.1, lon: -21 }, home)).toBe('2,680 km north of home');
  expect(metric.offsetFromHome('south', { lat: 64.1, lon: -21 }, home)).toBe('2,680 km north of home');
  expect(metric.offsetFromHome('west', { lat: -21.2, lon: -159.8 }, { lat: -36.85, lon: 174.76 })).toBe(
    '3,008 km from home',
  );
  expect(metric.offsetFromHome('west', home, home)).toBe('At home');
  expect(metric.date({ takenAt: Date.parse('2019-12-31T14:00Z'), utcOffsetMin: 660 })).toBe('Jan 1, 2020');
  expect(metric.regionCounts({ countries: 1, territories: 2, usStates: 0, continents: 3 }).country).toBe(
    '1 country, 2 territories',
  );
  expect(listOf(['A', 'B', 'C', 'D'], 3)).toBe('A, B and 2 more');
});

test.each([
  ['north', 69.754, 'metric', '69.76° N'],
  ['north', 69.65 + 0.1, 'metric', '69.75° N'],
  ['south', -39.906, 'metric', '39.90° N'],
  ['highest', 1700, 'imperial', '5,578 ft'],
  ['farthest', 12.31, 'metric', '12.4 km'],
  ['farthest', 14_553.5, 'imperial', '9,044 mi'],
])('a %s goal of %d is rounded up', (kind, value, units, text) => {
  expect(createFormat('en-US', units).atLeast(kind, value)).toBe(text);
});

test.each([
  ['0,1', 0.1],
  [' .25° ', 0.25],
  ['0,125', 0.125],
  ['2', 2],
  ['０.５', 0.5],
])('%j is %d degrees', (text, degrees) => {
  expect(parseDegrees(text)).toBe(degrees);
});

test.each([
  [' 4,401 ', 4401],
  ['4.401', 4401],
  ['4 401 m', 4401],
  ['4’401', 4401],
  ['4.401,5', 4401.5],
  ['4,401.5 Meters', 4401.5],
  ['12,5', 12.5],
  ['0.125', 0.125],
  ['−86', -86],
  ['1,000 ft', 304.8],
  ["1000'", 304.8],
])('%j is %d metres', (text, metres) => {
  expect(parseAltitude(text, 'metric')).toBeCloseTo(metres, 6);
});

test.each(['', 'high', '1,2,3', '1e3', '4.4 km', '--5', '0x10'])('%j is no number', (text) => {
  expect(() => parseAltitude(text, 'metric')).toThrow('Enter a number');
  expect(() => parseDegrees(text)).toThrow('Enter a number');
});

test.each([
  ['2019-07-04', 'en-US'],
  ['20190704', 'en-US'],
  ['7/4/19', 'en-US'],
  ['4/7/2019', 'en-GB'],
  [' 4.7.2019 ', 'en-US'],
  ['JULY 4th, 2019', 'de-DE'],
  ['4. Juli 2019', 'de-DE'],
  ['4 de julio de 2019', 'es-ES'],
  ['2019年7月4日', 'ja-JP'],
])('%j in %s is the fourth of July', (text, locale) => {
  expect(parseDate(text, locale, TODAY)).toBe('2019-07-04');
});

test('a date is read by its only possible order, or refused with the cause', () => {
  expect(['25/12/98', 'Yesterday'].map((text) => parseDate(text, 'en-US', TODAY))).toEqual([
    '1998-12-25',
    '2027-01-06',
  ]);
  expect(() => parseDate('2021-02-29', 'en-US', TODAY)).toThrow('no such day');
  expect(() => parseDate('July 2019', 'en-US', TODAY)).toThrow('Enter a day, month and year');
});

test('whatever a field is filled with can be read back', () => {
  const locales = [
    'en-US',
    'en-GB',
    'de-DE',
    'de-CH',
    'fr-FR',
    'es-ES',
    'pt-BR',
    'nl-NL',
    'sv-SE',
    'pl-PL',
    'ru-RU',
    'ja-JP',
    'th-TH',
    'ar-EG',
    'fa-IR',
    'hi-IN',
  ];
  const formats = locales.map((locale) => createFormat(locale, 'metric'));
  const property = fc.property(
    fc.constantFrom(...formats),
    fc.integer({ min: -9000, max: 20_000 }),
    (format, number) => {
      expect(parseDate(format.date(dateOfDay(number)), format.locale, TODAY)).toBe(dateOfDay(number));
      expect(parseAltitude(format.altitude(number), 'imperial')).toBe(number);
      expect(parseDegrees(format.number(number / 1000, 4))).toBe(number / 1000);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 400 });
});
