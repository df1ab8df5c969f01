import { SaxesParser } from 'saxes';
import type { Parser, Sink, XmlFormat, XmlReader } from '../formats/format';
import { IMPORT_LIMITS } from '../limits';
import { faults } from './faults';

/** Slips that other apps make, and that cannot change a position or a time. */
const HARMLESS =
  /XML declaration|disallowed character\.|outside of root|only one root|malformed (comment|character entity)/;

/** Streams XML to whichever format its root element names. */
export function openXml(formats: readonly XmlFormat[], sink: Sink): Parser {
  const decoder = new TextDecoder();
  const parser = new SaxesParser();
  const path: string[] = [];
  let format: XmlFormat | undefined;
  let reader: XmlReader | undefined;
  let text = '';
  let sinceTag = 0;
  let unfinished = '';

  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1).toLowerCase();
    format ??= formats.find(({ root }) => root === name);
    if (!format) throw faults.unknown();
    if (path.push(name) > IMPORT_LIMITS.nesting) throw faults.tooDeep();
    reader ??= format.reader(sink);
    reader.open(name, tag.attributes);
    text = '';
    sinceTag = 0;
  });
  parser.on('text', (more) => (text += more));
  parser.on('cdata', (more) => (text += more));
  parser.on('closetag', () => {
    reader?.close(path.pop() ?? '', text, path[path.length - 1]);
    text = '';
  });
  parser.on('error', ({ message }) => {
    if (HARMLESS.test(message)) return;
    throw format ? faults.damaged(`it stops being valid XML in line ${parser.line}`) : faults.unknown();
  });

  return {
    write(bytes): void {
      const more = unfinished + decoder.decode(bytes, { stream: true });
      unfinished = /&#?\w*$/.exec(more.slice(-10))?.[0] ?? '';
      // Names often hold a bare "&", and no named entity is part of a number or a time.
      parser.write(more.slice(0, more.length - unfinished.length).replace(/&(?!#\w{1,8};)/g, ' '));
      if ((sinceTag += bytes.length) > IMPORT_LIMITS.valueBytes) throw faults.valueTooLong();
    },
    end(): string {
      if (!format || path.length > 0) throw faults.cutOff();
      return format.name;
    },
  };
}
