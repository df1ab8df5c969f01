import { SaxesParser } from 'saxes';
import type { Parser, Sink, XmlFormat, XmlReader } from '../formats/format';
import { IMPORT_LIMITS } from '../limits';
import { faults } from './faults';

/** Streams XML to whichever format its root element names. */
export function openXml(formats: readonly XmlFormat[], sink: Sink): Parser {
  const decoder = new TextDecoder();
  const parser = new SaxesParser();
  const path: string[] = [];
  let format: XmlFormat | undefined;
  let reader: XmlReader | undefined;
  let text = '';

  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1).toLowerCase();
    format ??= formats.find(({ root }) => root === name);
    if (!format) throw faults.unknown();
    if (path.push(name) > IMPORT_LIMITS.nesting) throw faults.tooDeep();
    reader ??= format.reader(sink);
    reader.open(name, tag.attributes);
    text = '';
  });
  parser.on('text', (more) => (text += more));
  parser.on('closetag', () => {
    reader?.close(path.pop() ?? '', text, path[path.length - 1]);
    text = '';
  });

  return {
    write: (bytes): void => void parser.write(decoder.decode(bytes, { stream: true })),
    end(): string {
      if (!format) throw faults.unknown();
      if (path.length > 0) throw faults.cutOff();
      return format.name;
    },
  };
}
