/**
 * The container of borders.bin and shapes.bin, made to be used where it lies, without parsing:
 *
 *     preamble    four little-endian 32-bit words: magic, format, header length, body length
 *     header      JSON as UTF-16, which Hermes reads natively
 *     body        32-bit words
 */
const PACK_MAGIC = 0x534c5441;
const PACK_FORMAT = 1;
const PREAMBLE_WORDS = 4;

export interface Pack<Header> {
  header: Header;
  words: Int32Array;
}

export function readPack<Header>(file: Uint8Array): Pack<Header> {
  const bytes = file.byteOffset % 4 === 0 ? file : new Uint8Array(file);
  const all = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  const [magic, format, headerWords, bodyWords] = [all[0], all[1], all[2], all[3]];
  if (
    magic !== PACK_MAGIC ||
    format !== PACK_FORMAT ||
    all.length !== PREAMBLE_WORDS + headerWords + bodyWords
  ) {
    throw new Error('An atlas file is damaged, or belongs to another version of the app.');
  }
  const text = new Uint16Array(bytes.buffer, bytes.byteOffset + PREAMBLE_WORDS * 4, headerWords * 2);
  return {
    header: JSON.parse(Reflect.apply(String.fromCharCode, null, text) as string) as Header,
    words: all.subarray(PREAMBLE_WORDS + headerWords),
  };
}

export function writePack<Header>({ header, words }: Pack<Header>): Uint8Array {
  const json = JSON.stringify(header);
  const headerWords = Math.ceil(json.length / 2);
  const all = new Int32Array(PREAMBLE_WORDS + headerWords + words.length);
  all.set([PACK_MAGIC, PACK_FORMAT, headerWords, words.length]);
  const units = json.padEnd(headerWords * 2).split('');
  new Uint16Array(all.buffer, PREAMBLE_WORDS * 4).set(units.map((unit) => unit.charCodeAt(0)));
  all.set(words, PREAMBLE_WORDS + headerWords);
  return new Uint8Array(all.buffer);
}
