import { faults } from '../parsers/faults';
import { openJson } from '../parsers/json';
import { openXml } from '../parsers/xml';
import { csv } from './csv';
import type { Parser, Sink, TextFormat } from './format';
import { geoJson } from './geojson';
import { googleEdits } from './google-edits';
import { googlePlaces } from './google-places';
import { googleRecords } from './google-records';
import { googleSemantic } from './google-semantic';
import { googleSettings } from './google-settings';
import { googleTimeline } from './google-timeline';
import { gpx } from './gpx';
import { jsonPoints } from './json-points';
import { kml } from './kml';
import { ownTracks } from './owntracks';

// Every format is listed here and nowhere else. In each list the first to recognise the content reads it.
const JSON_FORMATS = [
  googleRecords,
  googleTimeline,
  googleSemantic,
  googleEdits,
  googleSettings,
  googlePlaces,
  geoJson,
  jsonPoints,
];
const XML_FORMATS = [gpx, kml];
const TEXT_FORMATS: TextFormat[] = [
  (head, sink): Parser | null =>
    /^(\{|\[\s*([{[\]]|$))/.test(head.trimStart()) ? openJson(JSON_FORMATS, sink) : null,
  (head, sink): Parser | null => (head.trimStart().startsWith('<') ? openXml(XML_FORMATS, sink) : null),
  ownTracks,
  csv,
];

/** Chooses a parser by a file's first bytes, which it has yet to be given. Names prove nothing. */
export function openParser(firstBytes: Uint8Array, sink: Sink): Parser {
  const head = new TextDecoder().decode(firstBytes);
  if (head.trim() === '') throw faults.empty();
  // UTF-16, whose zero bytes would otherwise come out as some fault of its columns or tags.
  if (/^\ufffd{2}/.test(head) && head.slice(2, 4).includes('\0')) throw faults.notUtf8();
  for (const open of TEXT_FORMATS) {
    const parser = open(head, sink);
    if (parser) return parser;
  }
  throw faults.unknown(/^[ -~]{3,40}/.exec(head.trimStart())?.[0]);
}
