import { flatten, widen } from '../cut';
import { box, ringThrough, type Polygon } from '../geometry';
import { readDrawnCountries, readMaritimeCountries, type Outline } from '../sources/outlines';

/** Corrects the country where a time zone spans a border, or where land has no zone. */
export interface CountryPatch {
  country: string;
  /** The countries that the zones suggest here. Null stands for no zone at all. */
  replaces: (string | null)[];
  /** For points that have no zone. */
  timeZone?: string;
  polygons: Polygon[];
}

/** Twelve nautical miles. */
const WATERS_DEGREES = 0.2;
const ANTARCTICA = '010';

const NORTHERN_VIETNAM = '24,101.5 21,101.5 19,103.5 18,105.2 15.5,106.5 15.5,110 24,110';
/** The side of Kosovo that faces Montenegro, Albania and North Macedonia. */
const OUTER_KOSOVO = '42.83,19.9 42.83,20.4 42.3,21.5 42.24,21.56 41.8,21.56 41.8,19.9';

function outline(outlines: Outline[], code: string): Polygon[] {
  return outlines.filter((each) => each.code === code).flatMap((each) => each.polygons);
}

/** The waters around each "lat,lon". */
function islands(positions: string): Polygon[] {
  return widen(
    ringThrough(positions).map(([lon, lat]) => [box(lon - 0.05, lat - 0.05, lon + 0.05, lat + 0.05)]),
    WATERS_DEGREES,
  );
}

function borrowedZones(): CountryPatch[] {
  return [
    // Laos parts the two countries of Bangkok's zone, so a rough ring is exact.
    { country: 'VN', replaces: ['TH'], polygons: [[ringThrough(NORTHERN_VIETNAM)]] },
    { country: 'XK', replaces: ['RS'], polygons: [[ringThrough(OUTER_KOSOVO)]] },
    { country: 'XK', replaces: ['RS'], polygons: outline(readMaritimeCountries(), 'XKX') },
    // Jan Mayen.
    { country: 'SJ', replaces: ['NO'], polygons: [[box(-11, 70, -6, 72)]] },
    // Guantánamo Bay.
    { country: 'CU', replaces: ['US'], polygons: [[box(-76, 19, -74, 21)]] },
    // Johnston Atoll and Navassa.
    {
      country: 'UM',
      replaces: ['US', 'HT'],
      polygons: [[box(-171, 16, -168, 18)], [box(-75.4, 18, -74.75, 18.8)]],
    },
    // Kure Atoll, which is part of Hawaii.
    { country: 'US', replaces: ['UM'], polygons: [[box(-179, 28, -177.9, 29)]] },
    // Antarctic stations keep the time of the countries that supply them.
    { country: 'AQ', replaces: ['AR', 'CL', 'NZ', 'ZA', 'AU'], polygons: [[box(-180, -90, 180, -60)]] },
  ];
}

function landWithoutZones(): CountryPatch[] {
  const antarctica = outline(readDrawnCountries(), ANTARCTICA).flatMap(flatten);
  const lands: [country: string, timeZone: string, polygons: Polygon[]][] = [
    ['AQ', 'Etc/UTC', widen([...antarctica, [box(-180, -90, 180, -75)]], WATERS_DEGREES)],
    ['BV', 'Etc/UTC', [[box(2.9, -54.7, 3.8, -54.15)]]],
    ['HM', 'Indian/Kerguelen', [[box(72.2, -53.45, 74.2, -52.7)]]],
    // Howland, Baker, Jarvis, Palmyra and Kingman Reef.
    ['UM', 'Etc/GMT+12', islands('0.81,-176.62 0.19,-176.48')],
    ['UM', 'Pacific/Pago_Pago', islands('-0.37,-160 5.88,-162.08 6.4,-162.4')],
    // The Scattered Islands.
    ['TF', 'Indian/Mayotte', islands('-21.48,39.68 -22.36,40.36 -17.05,42.72 -11.55,47.33')],
    ['TF', 'Indian/Reunion', islands('-15.89,54.52')],
    // Clipperton, Cocos Island, and Ashmore and Cartier.
    ['FR', 'Etc/GMT+8', islands('10.3,-109.22')],
    ['CR', 'America/Costa_Rica', islands('5.53,-87.06')],
    ['AU', 'Australia/Perth', islands('-12.25,123.05 -12.53,123.55')],
  ];
  return lands.map(([country, timeZone, polygons]) => ({ country, replaces: [null], timeZone, polygons }));
}

export function readCountryPatches(): CountryPatch[] {
  return [...borrowedZones(), ...landWithoutZones()];
}
