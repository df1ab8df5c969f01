import { countries, type TCountryCode } from 'countries-list';
import { box, ringThrough, type Ring } from './geometry';

/** Where countries-list follows politics and not the ground. */
const MAIN_CONTINENTS: Record<string, string> = { CY: 'AS', TL: 'AS' };

export function mainContinentOf(country: string): string {
  return MAIN_CONTINENTS[country] ?? countries[country as TCountryCode].continent;
}

/** What these countries have inside the ring lies on another continent than the rest of them. */
export interface ContinentCut {
  countries: string[];
  continent: string;
  ring: Ring;
}

const KARA_SEA = '83,70 77,71 72,64 69.6,65 68.9,66.2';
const URAL_WATERSHED = [
  '68.48,66.23 68,66.1 67.5,65.9 66.95,65.1 66.4,63.4 65.8,62.5 65.05,60.6 65.02,60.1 64.6,59.6 64,59.7 63.2,59.3',
  '62.3,59.4 61.6,59.35 60.9,59.4 60.2,59 59.7,58.9 59.2,59.1 58.7,59.4 58.35,59.5 57.9,59.6 57.6,59.75 57.2,59.95',
  '56.87,60.05 56.6,60.15 56.3,60.1 55.8,60.1 55.3,59.9 55.1,59.78 54.75,59.5',
];
const URAL_RIVER = [
  '54.4,59.35 53.88,59.2 53.5,59.03 53.42,59.01 53.35,59.02 53.2,59.1 52.72,58.9 52.2,58.85 51.67,58.63 51.3,58.6',
  '51.21,58.55 51.14,58.3 51.1,57.6 51.25,56.8 51.42,56.4 51.6,55.6 51.755,55.2 51.752,55.1 51.6,54.3 51.54,53.37',
  '51.47,52.6 51.4,51.9 51.22,51.43 51.18,51.38 51,51.3 50.6,51.15 50.19,51.19 49.6,51.5 49.05,51.87 48.55,51.73',
  '48,51.6 47.67,51.57 47.35,51.8 47.15,51.93 47.107,51.915 47.07,51.88 46.9,51.72',
];
const CASPIAN_SEA = '45.8,50 44.5,49 42,49.5 40,49.5';
const BOSPORUS = [
  '41.3,29.16 41.22,29.135 41.18,29.09 41.15,29.065 41.12,29.08 41.1,29.065 41.09,29.061 41.078,29.061',
  '41.065,29.05 41.045,29.034 41.03,29.005 41.01,28.995 40.95,28.98',
];
const SEA_OF_MARMARA = '40.8,28 40.6,27.3';
const DARDANELLES =
  '40.45,26.8 40.38,26.69 40.28,26.55 40.215,26.42 40.2,26.385 40.147,26.39 40.08,26.33 40.02,26.19';
const SUEZ_CANAL = [
  '31.27,32.32 31.25,32.305 31.2,32.305 31.1,32.31 30.83,32.317 30.71,32.345 30.62,32.325 30.57,32.305 30.5,32.335',
  '30.41,32.36 30.28,32.44 30.24,32.54 30.18,32.57 30.06,32.573 29.98,32.587 29.94,32.575 29.92,32.555',
];
const GULF_OF_SUEZ = '29.6,32.52 29,32.85 28.45,33.15 27.9,33.7 27.55,34.1';
const STRAIT_OF_GIBRALTAR = '35.9,-6 36,-5.3 35.8,-4.5 35.6,-1';
const WEST_OF_NEW_GUINEA =
  '2,129.65 -0.8,129.65 -1.2,129.2 -2.3,129.5 -2.7,131.2 -4.4,132.4 -5,133.6 -10,133.6';

export const CONTINENT_CUTS: ContinentCut[] = [
  {
    countries: ['RU', 'KZ'],
    continent: 'EU',
    ring: ringThrough(KARA_SEA, ...URAL_WATERSHED, ...URAL_RIVER, CASPIAN_SEA, '40,18 83,18'),
  },
  {
    countries: ['TR'],
    continent: 'EU',
    ring: ringThrough(...BOSPORUS, SEA_OF_MARMARA, DARDANELLES, '39.9,25 43,25 43,29.16'),
  },
  {
    countries: ['EG'],
    continent: 'AS',
    ring: ringThrough(...SUEZ_CANAL, GULF_OF_SUEZ, '27,35.5 32,35.5 32,32.5'),
  },
  // The Canaries, Madeira, Ceuta and Melilla.
  {
    countries: ['ES', 'PT'],
    continent: 'AF',
    ring: ringThrough(STRAIT_OF_GIBRALTAR, '26,-1 26,-20 34.5,-20'),
  },
  { countries: ['ID'], continent: 'OC', ring: ringThrough(WEST_OF_NEW_GUINEA, '-10,142 2,142') },
  // Hawaii.
  { countries: ['US'], continent: 'OC', ring: box(-179.5, 17, -153, 30) },
  // Easter Island, and Salas y Gómez.
  { countries: ['CL'], continent: 'OC', ring: box(-111, -29, -104, -25) },
  // Socotra.
  { countries: ['YE'], continent: 'AF', ring: box(51.5, 11, 55.5, 13.3) },
  // The Scattered Islands, around Madagascar.
  { countries: ['TF'], continent: 'AF', ring: box(38, -24, 56, -10) },
  // San Andrés and Providencia, Navassa, and Clipperton.
  { countries: ['CO'], continent: 'NA', ring: box(-83, 11.5, -78, 17) },
  { countries: ['UM', 'FR'], continent: 'NA', ring: box(-111, 9, -74, 20) },
];
