/** Values that go by name, as the columns of a table and the keys of an object do. */
import type { FileReading } from '../formats/format';
import { readDegrees, readE7 } from './degrees';
import { metresIn, readLength } from './numbers';
import { aheadMs, readTime, type DateOrder } from './times';

/** Of several names for one field, the earlier wins. Speeds are left out, since files rarely say their unit. */
const NAMES = {
  lat: 'latitude lat latitudee7 late7 latitudens breitengrad breite latitud latitudine y',
  lon: 'longitude lon lng long longitudee7 lnge7 longitudeew langengrad lange longitud longitudine x',
  time: 'timestamp datetime dateandtime datetimeoriginal timestampms tst isotime recordedat takenat fixtime time localtime when zeitstempel zeit uhrzeit heure hora unixtime epoch ts starttime createdat',
  date: 'date localdate datum fecha datevisited visitdate arrivaldate startdate',
  altitude: 'altitude elevation alt ele elev altitudemsl altmsl height hohe altitud',
  altitudeUnit: 'altitudeunit altitudeunits elevationunit elevationunits',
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
  /** Of a logger that writes dates as YYMMDD. Others write DDMMYY, so six digits alone say too little. */
  columbus: boolean;
  /** Of the zone that the header names. */
  aheadMs: number | null;
  altitudeUnitM: number;
  accuracyUnitM: number;
}

const NOISE = /^(gps|position|location|deg|degrees|decimal|wgs84|in|[kcm]?m|metres|meters|ft|feet)$/;
const ZONE = /(utc|gmt)( ?[+-]\d[\d:]*)?/i;

/** "GPS Altitude (ft)" and "altitudeMeters" are both "altitude". */
const bareName = (name: string): string =>
  name
    .slice(0, 100)
    .normalize('NFKD')
    .replace(ZONE, ' ')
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
  // Beside a date of its own, that is only when the row was written.
  if (at.date >= 0 && bare[at.time] === 'createdat') at.time = -1;
  return {
    ...(at as Record<Field, number>),
    e7: /e7$/.test(bare[at.lat] ?? ''),
    columbus: bare[at.lat] === 'latitudens',
    aheadMs: aheadMs(ZONE.exec(`${names[at.time]} ${names[at.date]}`)?.[0] ?? ''),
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
  // A spreadsheet drops the leading zeros of HHMMSS, and adds midnight to a date.
  return columns.columbus && /^\d{6}$/.test(date)
    ? `20${date} ${clock.replace(/^\d+$/, (digits) => digits.padStart(6, '0'))}`
    : `${date.replace(/[T ]0?0:00[:.0]*$/, '')} ${clock}`;
}

// Engines are slow to find that an array has nothing at −1.
const cellAt = (cells: readonly Cell[], at: number): Cell => (at < 0 ? null : cells[at]);

function degreesOf(cell: unknown, hemisphere: unknown, e7: boolean): number {
  const degrees = e7 ? readE7(cell) : readDegrees(cell);
  return typeof hemisphere === 'string' && /^\s*[SW]/i.test(hemisphere) ? -Math.abs(degrees) : degrees;
}

export function readingIn(cells: readonly Cell[], columns: Columns, knownOrder?: DateOrder): FileReading {
  const { e7 } = columns;
  const unit = cellAt(cells, columns.altitudeUnit);
  const altitudeUnitM = (unit ? metresIn(String(unit)) : null) ?? columns.altitudeUnitM;
  const latitude = cellAt(cells, columns.lat);
  const grouping = typeof latitude === 'string' && latitude.includes(',') ? '.' : ',';
  const { time, zoneless, dateOnly, order, unreadable } = readTime(timeIn(cells, columns), knownOrder);
  const ahead = zoneless && !dateOnly ? columns.aheadMs : null;
  return {
    lat: degreesOf(latitude, cellAt(cells, columns.latHemisphere), e7),
    lon: degreesOf(cellAt(cells, columns.lon), cellAt(cells, columns.lonHemisphere), e7),
    time: time && time - (ahead ?? 0),
    zoneless: zoneless && ahead === null,
    dateOnly,
    order,
    unreadable,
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

export function readObject(object: object): { reading: FileReading; device: string; positioned: boolean } {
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
