import fc from 'fast-check';
import { splitEntries } from './json-entries';

// Entries hold lists of their like, and texts that look like the seam between two of them.
const { entry } = fc.letrec((tie) => ({
  entry: fc.record({
    at: fc.oneof(fc.integer(), fc.constantFrom('},{"at"', '}, {', '}]', '\\', '°')),
    more: fc.oneof({ maxDepth: 2 }, fc.constant(null), fc.array(tie('entry'), { maxLength: 3 })),
  }),
}));

test('gives the same entries wherever the text is cut', () => {
  const list = fc.array(entry, { maxLength: 12 });
  const sameEntries = fc.property(
    list,
    list,
    fc.nat(2),
    fc.integer({ min: 1, max: 900 }),
    (first, second, indent, size) => {
      const text = JSON.stringify({ first, name: { of: 'file' }, second }, null, indent);
      const found = [];
      const splitter = splitEntries((value, key) => found.push([key, value]));
      for (let at = 0; at < text.length; at += size) splitter.write(text.slice(at, at + size));
      expect(splitter.isOpen()).toBe(false);
      expect(found).toEqual([
        ...first.map((value) => ['first', value]),
        ...second.map((value) => ['second', value]),
        [null, { first: [], name: { of: 'file' }, second: [] }],
      ]);
    },
  );
  fc.assert(sameEntries, { seed: 1, numRuns: 300 });
});

test('a broken entry among whole ones is not passed over', () => {
  const splitter = splitEntries(() => undefined);
  expect(() => splitter.write('[{"a":1},{"a":2},{"a":oops},{"a":4},{"a":5}]')).toThrow(
    '“o” is not valid JSON where it stands, after character 16',
  );
});
