import isoCountries from 'i18n-iso-countries';
import { foldWords } from '../../src/fold';
import { CODE_MARK } from '../../src/gazetteer-format';
import { usualCountryNames } from '../countries';
import type { Entry } from './entry';

const OTHER_NAME_COST = 15;
const LATER_WORD_COST = 20;
const SHORTEST_LATER_WORD = 3;
/** Nobody starts a search with these, and thousands of names hold them. */
const FILLERS = new Set(
  'the and del des les der den dos das sur sous upon della airport international regional municipal national'.split(
    ' ',
  ),
);

const SPELLINGS = new Map([
  ['saint', ['st']],
  ['sainte', ['ste', 'st']],
  ['sankt', ['st']],
  ['st', ['saint']],
  ['ste', ['sainte']],
  ['mount', ['mt']],
  ['mt', ['mount']],
  ['fort', ['ft']],
  ['ft', ['fort']],
]);

/** Postal codes that are neither the start of a state's name nor its initials. */
const STATE_CODES: Record<string, string> = {
  Alberta: 'AB',
  Manitoba: 'MB',
  'Newfoundland and Labrador': 'NL',
  Quebec: 'QC',
  Queensland: 'QLD',
  Saskatchewan: 'SK',
  Yukon: 'YT',
};

function spellingsOf(words: string[]): string[][] {
  const respelled = words.flatMap((word, at) =>
    (SPELLINGS.get(word) ?? []).map((other) => words.map((each, index) => (index === at ? other : each))),
  );
  return [words, ...respelled];
}

function keepBest(keys: Map<string, number>, key: string, score: number): void {
  if (key) keys.set(key, Math.max(Math.round(score), keys.get(key) ?? 0));
}

/** What finds an entry, with the score of each key. Keys hold no spaces, so "Coeur d Alene" finds Coeur d'Alene. */
export function searchKeys({
  name,
  weight,
  usualNames = [],
  otherNames = [],
  codes,
}: Entry): Map<string, number> {
  const keys = new Map<string, number>();
  if (weight === undefined) return keys;
  for (const words of [name, ...usualNames].map(foldWords)) {
    for (const spelling of spellingsOf(words)) keepBest(keys, spelling.join(''), weight);
    for (let at = 1; at < words.length; at += 1) {
      if (words[at].length < SHORTEST_LATER_WORD || FILLERS.has(words[at])) continue;
      keepBest(keys, words.slice(at).join(''), weight - LATER_WORD_COST);
    }
  }
  for (const other of otherNames) keepBest(keys, foldWords(other).join(''), weight - OTHER_NAME_COST);
  codes?.values.forEach((code) => keepBest(keys, CODE_MARK + foldWords(code).join(''), codes.weight));
  return keys;
}

/** The words that may follow a name to say where it is, each between spaces. */
export function qualifierTerms({ city, state, usState, country }: Entry): string {
  const stateWords = foldWords(state ?? '');
  // "BC", "NSW".
  const initials = stateWords.length > 1 && !usState ? stateWords.map((word) => word[0]).join('') : null;
  const countryTerms = country
    ? [country, isoCountries.alpha2ToAlpha3(country), ...usualCountryNames(country)]
    : [];
  const words = foldWords(
    [city, state, STATE_CODES[state ?? ''] ?? initials, usState, ...countryTerms].join(' '),
  );
  return ` ${[...new Set(words)].join(' ')} `;
}
