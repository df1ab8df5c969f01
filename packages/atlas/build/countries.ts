import { countries, type TCountryCode } from 'countries-list';
import isoCountries from 'i18n-iso-countries';

/** What remains are the 193 members of the UN, its two observers, Kosovo and Taiwan. */
const TERRITORIES = new Set(
  `AI AQ AS AW AX BL BM BQ BV CC CK CW CX EH FK FO GF GG GI GL GP GS GU HK HM IM IO
   JE KY MF MO MP MQ MS NC NF NU PF PM PN PR RE SH SJ SX TC TF TK UM VG VI WF YT`.split(/\s+/),
);

/** Where countries-list drops an accent, or names only a part. */
const NAMES: Record<string, string> = {
  AX: 'Åland Islands',
  BL: 'Saint Barthélemy',
  BQ: 'Caribbean Netherlands',
  CI: 'Côte d’Ivoire',
  CW: 'Curaçao',
  RE: 'Réunion',
  SH: 'Saint Helena, Ascension and Tristan da Cunha',
  ST: 'São Tomé and Príncipe',
  TL: 'Timor-Leste',
};

const EVERYDAY_NAMES: Record<string, string[]> = {
  CD: ['DRC', 'DR Congo'],
  GB: ['Britain', 'England'],
  MM: ['Burma'],
  MO: ['Macau'],
  NL: ['Holland'],
  SJ: ['Svalbard', 'Spitsbergen'],
  SZ: ['Swaziland'],
  VA: ['Vatican'],
};

const LANGUAGES = 'ar cs da de el es fi fr he hi id it ja ko nb nl pl pt ru sv th tr uk vi zh'.split(' ');

export function isTerritory(code: string): boolean {
  return TERRITORIES.has(code);
}

export function countryName(code: string): string {
  return NAMES[code] ?? countries[code as TCountryCode].name;
}

/** What a country is called in English and at home. */
export function usualCountryNames(code: string): string[] {
  const { name, native } = countries[code as TCountryCode];
  const english = isoCountries.getName(code, 'en', { select: 'all' }) ?? [];
  return [countryName(code), name, native, ...english, ...(EVERYDAY_NAMES[code] ?? [])];
}

export function foreignCountryNames(code: string): string[] {
  return LANGUAGES.flatMap((language) => isoCountries.getName(code, language, { select: 'all' }) ?? []);
}
