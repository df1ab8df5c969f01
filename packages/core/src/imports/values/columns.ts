/** Values that go by name, as the columns of a table and the keys of an object do. */
import type { Reading } from '../../fixes/reading';
import { readDegrees, readE7 } from './degrees';
import { metresIn, readLength } from './numbers';
import { readTime, type DateOrder } from './times';

/** Of several names for one field, the earlier wins. Speeds are left out, since files rarely say their unit. */
const NAMES = {
  lat: 'latitude lat latitudee7 late7 latitudens breitengrad breite latitud latitudine y',
  lon: 'longitude lon lng long longitudee7 lnge7 longitudeew langengrad lange longitud longitudine x',
  time: 'timestamp datetime datetimeoriginal timestampms tst isotime recordedat takenat fixtime time localtime when zeitstempel zeit uhrzeit heure hora unixtime epoch starttime createdat',
  date: 'date localdate datum fecha',
  altitude: 'altitude elevation alt ele elev altitudemsl altmsl height hohe altitud',
  accuracy: 'horizontalaccuracy accuracy acc hacc genauigkeit',
  verticalAccuracy: 'verticalaccuracy altitudeaccuracy vacc vac',
  device: 'devicetag deviceid device devicename topic trackerid tid trackid trackname',
  latHemisphere: 'ns latituderef',
  lonHemisphere: 'ew longituderef',
};

type Cell = string | number | null | undefined;
type Field = keyof typeof NAMES;

/** Where each field stands, or −1. */
export interface Columns extends Record<Field, number> {
  e7: boolean;
  utc: boolean;
  altitudeUnitM: number;
  accuracyUnitM: number;
}

const NOISE = /^(gps|position|location|utc|gmt|deg|degrees|decimal|wgs84|in|m|metres|meters|ft|feet)$/;

/** "GPS Altitude (ft)" and "altitudeMeters" are both "altitude". */
const bareName = (name: string): string =>
  name
    .slice(0, 100)
    .normalize('NFKD')
    .replace(/[([].*|[\u0300-\u036f]/g, '')
    .replace(/([a-z]|GPS)([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[^a-z\d]+/)
    .filter((word) => !NOISE.test(word))
    .join('');

export function findColumns(names: readonly string[]): Columns {
  const bare = names.map(bareName);
  const find = (known: string): number =>
    bare.indexOf(known.split(' ').find((name) => bare.includes(name)) ?? ' ');
  const at = Object.fromEntries(Object.entries(NAMES).map(([field, known]) => [field, find(known)]));
  return {
    ...(at as Record<Field, number>),
    e7: /e7$/.test(bare[at.lat] ?? ''),
    utc: /utc|gmt/i.test(`${names[at.time]} ${names[at.date]}`),
    altitudeUnitM: metresIn(names[at.altitude] ?? '') ?? 1,
    accuracyUnitM: metresIn(names[at.accuracy] ?? '') ?? 1,
  };
}

/** The date and the time as one value, where they stand apart. */
export function timeIn(cells: readonly Cell[], columns: Columns): Cell {
  const time = columns.time < 0 ? '' : (cells[columns.time] ?? '');
  if (columns.date < 0) return time;
  const clock = String(time).trim();
  if (/^\d{9}|\d[-/]\d+[-/]\d|\d{4}[ ,]/.test(clock)) return time;
  const date = String(cells[columns.date] ?? '').trim();
  // Loggers write YYMMDD and HHMMSS, from which a spreadsheet drops the leading zeros.
  return /^\d{6}$/.test(date)
    ? `20${date} ${clock.replace(/^\d+$/, (digits) => digits.padStart(6, '0'))}`
    : `${date} ${clock}`;
}

// Engines are slow to find that an array has nothing at −1.
const cellAt = (cells: readonly Cell[], at: number): Cell => (at < 0 ? null : cells[at]);

function degreesOf(cell: unknown, hemisphere: unknown, e7: boolean): number {
  const degrees = e7 ? readE7(cell) : readDegrees(cell);
  return typeof hemisphere === 'string' && /^\s*[SW]/i.test(hemisphere) ? -Math.abs(degrees) : degrees;
}

export function readingIn(cells: readonly Cell[], columns: Columns, order?: DateOrder): Reading {
  const { e7, altitudeUnitM } = columns;
  const latitude = cellAt(cells, columns.lat);
  const grouping = typeof latitude === 'string' && latitude.includes(',') ? '.' : ',';
  const { time, zoneless } = readTime(timeIn(cells, columns), order);
  return {
    lat: degreesOf(latitude, cellAt(cells, columns.latHemisphere), e7),
    lon: degreesOf(cellAt(cells, columns.lon), cellAt(cells, columns.lonHemisphere), e7),
    time,
    zoneless: zoneless && !columns.utc,
    altitudeM: readLength(cellAt(cells, columns.altitude), altitudeUnitM, grouping),
    accuracyM: readLength(cellAt(cells, columns.accuracy), columns.accuracyUnitM, grouping),
    verticalAccuracyM: readLength(cellAt(cells, columns.verticalAccuracy), columns.accuracyUnitM, grouping),
  };
}

export const deviceIn = (cells: readonly Cell[], columns: Columns): string =>
  columns.device < 0
    ? ''
    : String(cells[columns.device] ?? '')
        .trim()
        .toLowerCase();

// A file's objects come in few shapes, and finding the columns costs far more than reading them.
const shapes = new Map<string, Columns>();
const MOST_SHAPES = 500;

export function readObject(object: object): { reading: Reading; device: string; positioned: boolean } {
  const names = Object.keys(object);
  const shape = names.join();
  if (shapes.size > MOST_SHAPES) shapes.clear();
  let columns = shapes.get(shape);
  if (!columns) shapes.set(shape, (columns = findColumns(names)));
  const cells = Object.values(object).map((cell: unknown) =>
    typeof cell === 'string' || typeof cell === 'number' ? cell : null,
  );
  const positioned = columns.lat >= 0 && columns.lon >= 0 && names[columns.lat].length > 1;
  return { reading: readingIn(cells, columns), device: deviceIn(cells, columns), positioned };
}
