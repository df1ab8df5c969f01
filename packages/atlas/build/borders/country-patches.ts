import { box, ringThrough, type Polygon } from '../geometry';
import { readMaritimeCountries } from '../sources/outlines';

/** Corrects the country where a time zone spans a border, or where land has no zone. */
export interface CountryPatch {
  /** The countries that the zones suggest here. Null stands for no zone at all. */
  replaces: (string | null)[];
  country: string;
  /** For points that have no zone. */
  timeZone?: string;
  polygons: Polygon[];
}

export function readCountryPatches(): CountryPatch[] {
  const maritime = readMaritimeCountries();
  const outline = (code: string): Polygon[] =>
    maritime.filter((each) => each.code === code).flatMap((each) => each.polygons);
  return [
    // Northern Vietnam keeps Bangkok's time. Laos lies between the two, so a rough ring parts them exactly.
    {
      replaces: ['TH'],
      country: 'VN',
      polygons: [[ringThrough('24,101.5 21,101.5 19,103.5 18,105.2 15.5,106.5 15.5,110 24,110')]],
    },
    { replaces: ['RS'], country: 'XK', polygons: outline('XKX') },
    { replaces: [null, 'NO'], country: 'BV', timeZone: 'Etc/UTC', polygons: outline('BVT') },
    { replaces: [null, 'TF', 'AU'], country: 'HM', timeZone: 'Indian/Kerguelen', polygons: outline('HMD') },
    // Jan Mayen keeps Oslo's time, and the base at Guantánamo Bay New York's.
    { replaces: ['NO'], country: 'SJ', polygons: [[box(-11, 70, -6, 72)]] },
    { replaces: ['US'], country: 'CU', polygons: [[box(-76, 19, -74, 21)]] },
    // Antarctic stations keep the time of the countries that supply them.
    { replaces: ['AR', 'CL', 'NZ', 'ZA', 'AU'], country: 'AQ', polygons: [[box(-180, -90, 180, -60)]] },
  ];
}
