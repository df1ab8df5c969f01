import fc from 'fast-check';
import { buildCrashReport } from './crash-report';

const CONTEXT = { environment: 'production', platform: 'ios', version: '1.0.0' } as const;

const chainOf = (error) => buildCrashReport(error, CONTEXT).data.body.trace_chain;

test('frames of Hermes and V8 are read, oldest first, without their folders', () => {
  const stack = [
    "TypeError: Cannot read property 'Tromsø' of undefined",
    '    at judge (address at /private/var/containers/Bundle/Application/4F/Milestones.app/main.jsbundle:1:52811)',
    '    at map (native)',
    '    at ?anon_0_ (address at index.android.bundle:1:977)',
    '    at async Object.push [as handler] (file:///home/ada/server/src/push.ts:40:7)',
    '    at C:\\Users\\ada\\server\\main.js:3:1',
  ].join('\n');

  expect(
    chainOf(Object.assign(new TypeError("Cannot read property 'Tromsø' of undefined"), { stack })),
  ).toEqual([
    {
      exception: { class: 'TypeError', message: 'Cannot read propert' },
      frames: [
        { filename: 'main.js', lineno: 3, colno: 1, method: 'anonymous' },
        { filename: 'push.ts', lineno: 40, colno: 7, method: 'Object.push' },
        { filename: 'index.android.bundle', lineno: 1, colno: 977, method: '?anon_0_' },
        { filename: 'main.jsbundle', lineno: 1, colno: 52811, method: 'judge' },
      ],
    },
  ]);
});

test('codes and causes are kept, even where the causes run in a circle', () => {
  const cause = Object.assign(new Error('Key (email)=(ada@example.org) already exists'), { code: '23505' });
  const error = Object.assign(new Error('Error code 13: database or disk is full', { cause }), {
    code: 'ERR_INTERNAL_SQLITE_ERROR',
  });
  cause.cause = error;

  expect(
    chainOf(error)
      .slice(0, 2)
      .map(({ exception }) => exception.message),
  ).toEqual(['ERR_INTERNAL_SQLITE_ERROR: database or disk is full', '23505']);
});

test('whatever an error says, its report is the same', () => {
  const words = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1 }).map((text) => `note: ${text}`),
    fc.constantFrom('69.6492, 18.9553', 'ada@example.org', 'Tromsø', 'a note\n    at Oslo (home.js:59:10)\n'),
  );
  const reports = new Set();
  fc.assert(
    fc.property(words, (text) => {
      const stack = `Error: ${text}\n    at save (app.js:1:2)`;
      const error = Object.assign(new Error(text), { stack, name: text, code: text, sql: text, cause: text });
      reports.add(JSON.stringify([error, text, { text }].map(chainOf)));
    }),
    { seed: 3 },
  );
  expect(reports.size).toBe(1);
});
