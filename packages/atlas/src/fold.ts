/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
/** Latin, Greek and Cyrillic accents, and the optional vowel signs of Hebrew and Arabic. */
const ACCENT = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]/g;
const APOSTROPHE = /['`‘’ʹʻʼʾʿ]/g;
const SEPARATORS = /[^a-z0-9\u00c0-\u1fff\u2c00-\u2dff\u3005-\u3007\u3040-\u30fa\u30fc-\ud7ff]+|[،־]/;

/** The words of a name or a query, without case, accents or punctuation. */
export function foldWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT, '')
    .replace(APOSTROPHE, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter])
    .normalize('NFC')
    .split(SEPARATORS)
    .filter(Boolean);
}
