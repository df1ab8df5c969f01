import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Bundle, Platform } from './expo';

/** Node and Chromium have all of these, so no other test would notice. */
const NOT_IN_HERMES =
  /\.(toSorted|modifyEnd|formatRange|throwIfAborted)\(|\bIntl\.(DisplayNames|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter)\b|\bTemporal\.[A-Z]|\bcrypto\.(randomUUID|getRandomValues|subtle)\b|\bWebAssembly\.|\bArray\.fromAsync\b|\bnew FinalizationRegistry\b|\.(keys|values|entries)\(\)\s*\.(map|filter|find|some|every|reduce|flatMap|toArray)\(/g;

/** Uses that were read, and found to be guarded or never reached. */
const HARMLESS = [
  // In `randomBytes`, and we use only the hashes.
  '@noble/hashes: crypto.getRandomValues',
  // For a select with an end modifier. SQLite has no row locks, so only `modifyEnd` could add one.
  'kysely: .toSorted(',
];

const COMMENTS = /\/\*[^]*?\*\/|^\s*\/\/.*/gm;

const packageOf = (path: string): string => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? path;

export async function checkBundle(platform: Platform, { modules, assets }: Bundle): Promise<void> {
  const paths = [...modules.keys()];
  const packages = new Set(paths.map(packageOf));

  await test(`${platform} bundle: it holds the screens, the atlas and its own platform's widgets and maps`, () => {
    assert.ok(paths.some((path) => path.endsWith('packages/ui/src/root.tsx')));
    const atlas = assets.map(({ type }) => type).filter((type) => type === 'bin' || type === 'db');
    assert.deepEqual(atlas.sort(), ['bin', 'bin', 'db']);
    assert.deepEqual(
      ['expo-widgets', 'react-native-maps', 'react-native-android-widget'].filter((name) =>
        packages.has(name),
      ),
      platform === 'ios' ? ['expo-widgets', 'react-native-maps'] : ['react-native-android-widget'],
    );
  });

  await test(`${platform} bundle: it holds no stand-in, test, preview or server`, () => {
    const ours = paths.filter((path) => !path.includes('node_modules'));
    assert.deepEqual(
      ours.filter((path) => /(^|\/)(test|apps\/preview|apps\/server)\/|\.test\./.test(path)),
      [],
    );
  });

  await test(`${platform} bundle: nothing in it needs what Hermes lacks`, () => {
    const uses = [...modules].flatMap(([path, source]) =>
      (source.replace(COMMENTS, '').match(NOT_IN_HERMES) ?? []).map((use) => `${packageOf(path)}: ${use}`),
    );
    assert.deepEqual(
      [...new Set(uses)].filter((use) => !HARMLESS.includes(use)),
      [],
    );
  });
}
