import type { RegionCatalog } from '@milestones/atlas/atlas';
import type { Position } from '@milestones/atlas/distance';
import type { Spot } from '../fixes/spot';
import { KINDS, TOLERANCE, type Kind } from '../records/kinds';
import { offsetFromHomeKm } from '../records/offset-from-home';
import type { RegionCounts } from '../regions/regions';
import type { Units } from '../settings/settings';
import { createDateFormat, type DateFormat } from './format-dates';
import { UNITS, type Unit } from './units';
import { western } from './western';

/** `text` is the two together: "64.15° N" of "64.15°" and "N", "4,401 m" of "4,401" and "m". */
export interface Quantity {
  number: string;
  unit: string;
  text: string;
}

type Named = Pick<Spot, 'lat' | 'lon' | 'placeName' | 'city' | 'usState' | 'country'>;

/** Values as people say them, for screens, notifications and widgets alike. */
export interface Format extends DateFormat {
  readonly locale: string;
  readonly units: Units;
  number(value: number, maxDecimals?: number): string;
  /** "1 day", "1,200 days". */
  count(count: number, singular: string, plural?: string): string;
  /** "48.8584° N, 2.2945° E". */
  coordinates(position: Position): string;
  altitude(metres: number): string;
  distance(km: number): string;
  quantity(kind: Kind, value: number): Quantity;
  value(kind: Kind, value: number): string;
  /** `value` rounded up to the last digit shown, so that reaching what it says is enough. */
  atLeast(kind: Kind, value: number): string;
  /** "2,680 km north of home", "310 km from home" or "At home". */
  offsetFromHome(kind: Kind, spot: Position, home: Position): string;
  /** "Tour Eiffel" over "Paris, France"; with no name, the coordinates over the region. `line` joins them. */
  place(spot: Named, regions: RegionCatalog): { title: string; detail: string; line: string };
  /** "12 countries, 2 territories", "9/50 states" and "3/7 continents". */
  regionCounts(counts: RegionCounts): { country: string; us_state: string; continent: string };
}

const SIDES = { latitude: ['north', 'south'], longitude: ['east', 'west'] } as const;
const AT_HOME_KM = 0.1;
const DEGREE_DECIMALS = 2;
/** Shorter distances are shown to a tenth. */
const WHOLE_DISTANCE = 100;

const quantityOf = (number: string, unit: string): Quantity => ({ number, unit, text: `${number} ${unit}` });

export function createFormat(locale: string, units: Units): Format {
  const formats = new Map<number, Intl.NumberFormat>();
  const number = (value: number, most = 0, least = 0): string => {
    const key = most * 100 + least;
    const format =
      formats.get(key) ??
      new Intl.NumberFormat(western(locale), { minimumFractionDigits: least, maximumFractionDigits: most });
    formats.set(key, format);
    // What rounds to zero would otherwise keep its minus sign.
    return format.format(Math.abs(value) < 0.5 / 10 ** most ? 0 : value);
  };
  const count = (value: number, singular: string, plural = `${singular}s`): string =>
    `${number(value)} ${value === 1 ? singular : plural}`;
  const degrees = (axis: keyof typeof SIDES, value: number, decimals: number): Quantity =>
    quantityOf(
      `${number(Math.abs(value), decimals, decimals)}°`,
      SIDES[axis][value < 0 ? 1 : 0][0].toUpperCase(),
    );
  const inUnit = (value: number, { size, symbol }: Unit, decimalsBelow: number): Quantity =>
    quantityOf(number(value / size, Math.abs(value / size) < decimalsBelow ? 1 : 0), symbol);
  const altitude = (metres: number): Quantity => inUnit(metres, UNITS[units].altitude, 0);
  const distance = (km: number): Quantity => inUnit(km, UNITS[units].distance, WHOLE_DISTANCE);
  const coordinates = ({ lat, lon }: Position): string =>
    `${degrees('latitude', lat, 4).text}, ${degrees('longitude', lon, 4).text}`;

  function quantity(kind: Kind, value: number): Quantity {
    const { measures, sign } = KINDS[kind];
    if (measures === 'altitude') return altitude(value * sign);
    return measures === 'distance' ? distance(value) : degrees(measures, value * sign, DEGREE_DECIMALS);
  }

  /** What the last digit of a value stands for. */
  function stepOf(kind: Kind, value: number): number {
    const { measures } = KINDS[kind];
    if (measures === 'latitude' || measures === 'longitude') return 10 ** -DEGREE_DECIMALS;
    const { size } = UNITS[units][measures];
    return measures === 'distance' && value / size < WHOLE_DISTANCE ? size / 10 : size;
  }

  return {
    ...createDateFormat(locale),
    locale,
    units,
    number: (value, maxDecimals) => number(value, maxDecimals),
    count,
    coordinates,
    quantity,
    altitude: (metres) => altitude(metres).text,
    distance: (km) => distance(km).text,
    value: (kind, value) => quantity(kind, value).text,

    atLeast(kind, value) {
      const step = stepOf(kind, value);
      return quantity(kind, Math.ceil((value - TOLERANCE) / step) * step).text;
    },

    offsetFromHome(kind, spot, home) {
      const direct = offsetFromHomeKm('farthest', spot, home);
      if (direct < AT_HOME_KM) return 'At home';
      const { measures, sign } = KINDS[kind];
      const km = offsetFromHomeKm(kind, spot, home);
      // Nobody would say that the Cook Islands lie 30,000 km west of Auckland.
      const longWayRound = measures === 'longitude' && Math.abs(spot.lon - home.lon) > 180;
      if (measures === 'altitude' || measures === 'distance' || longWayRound)
        return `${distance(direct).text} from home`;
      if (Math.abs(km) < AT_HOME_KM) return `At home’s ${measures}`;
      return `${distance(Math.abs(km)).text} ${SIDES[measures][km * sign < 0 ? 1 : 0]} of home`;
    },

    place(spot, regions) {
      const title = spot.placeName ?? coordinates(spot);
      const around = [
        spot.city,
        spot.usState && regions.get('us_state', spot.usState).name,
        spot.country && regions.get('country', spot.country).name,
      ];
      const detail = spot.country
        ? [...new Set(around)].filter((name) => name && name !== title).join(', ')
        : 'At sea';
      return { title, detail, line: detail ? `${title}, ${detail}` : title };
    },

    regionCounts: ({ countries, territories, usStates, continents }) => ({
      country:
        count(countries, 'country', 'countries') +
        (territories > 0 ? `, ${count(territories, 'territory', 'territories')}` : ''),
      us_state: `${usStates}/50 states`,
      continent: `${continents}/7 continents`,
    }),
  };
}
