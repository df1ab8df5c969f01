import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { FONTS } from '@milestones/ui/theme/type';
import configPlugins from 'expo/config-plugins.js';
import { APP_ID, PHONE, runExpo } from './expo';

const { Manifest } = configPlugins.AndroidConfig;

const PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECEIVE_BOOT_COMPLETED',
  'WRITE_EXTERNAL_STORAGE',
];

/** The manifests that Gradle merges into the app's. Those of Maven libraries are seen only in a real build. */
function libraryManifests(): string[] {
  const linked = <T>(command: string): T =>
    JSON.parse(runExpo('autolinking', PHONE, [command, '--platform', 'android', '--json'])) as T;
  type Source = { sourceDir: string };
  const { modules } = linked<{ modules: { projects?: Source[] }[] }>('resolve');
  const { dependencies } = linked<{ dependencies: Record<string, { platforms: { android: Source } }> }>(
    'react-native-config',
  );
  return [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

export async function checkAndroid(project: string): Promise<void> {
  const main = join(project, 'android/app/src/main');
  const code = `java/${APP_ID.replaceAll('.', '/')}`;
  const read = (path: string): string => readFileSync(join(main, path), 'utf8');
  const paths = [join(main, 'AndroidManifest.xml'), ...libraryManifests()];
  const manifests = await Promise.all(paths.map(Manifest.readAndroidManifestAsync));
  const application = Manifest.getMainApplicationOrThrow(manifests[0]);

  await test('Android: it has the permissions that it uses, and no others', () => {
    const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
    const granted = new Set(entries.map((entry) => entry['android:name']));
    for (const entry of entries) if (entry['tools:node'] === 'remove') granted.delete(entry['android:name']);
    assert.deepEqual(
      [...granted].sort(),
      PERMISSIONS.map((name) => `android.permission.${name}`),
    );
  });

  await test('Android: each widget has a receiver, and the single one a configuration screen', () => {
    const names = ['RecordWidget', 'RecordsWidget', 'RegionsWidget'];
    assert.deepEqual(
      application.receiver?.map(({ $ }) => $['android:name']),
      names.map((name) => `.widget.${name}`),
    );
    for (const name of names) assert.match(read(`${code}/widget/${name}.java`), /extends RNWidgetProvider/);
    assert.match(read('res/xml/widgetprovider_recordwidget.xml'), /android:configure=/);
    for (const font of Object.values(FONTS))
      assert.ok(existsSync(join(main, `assets/fonts/${font}.ttf`)), font);
  });

  await test('Android: only home screens may read the widgets’ pictures', () => {
    assert.match(
      read('AndroidManifest.xml'),
      /<provider [^>]*RNWidgetImageProvider[^>]*android:exported="false"/,
    );
    assert.match(read(`${code}/MainApplication.kt`), /CATEGORY_HOME.*grantUriPermission/s);
  });

  await test('Android: a system backup holds the journal, and not the keychain', () => {
    assert.match(read('AndroidManifest.xml'), /android:dataExtractionRules="@xml\/data_extraction_rules"/);
    const included = read('res/xml/data_extraction_rules.xml').match(/(?<=<include domain=")\w+/g);
    assert.deepEqual(included, ['file', 'file']);
  });

  await test('Android: it opens its links, links no Google map, and a release speaks HTTPS only', () => {
    assert.match(read('AndroidManifest.xml'), /android:scheme="milestones"/);
    assert.ok(!paths.some((path) => path.includes('react-native-maps')));
    assert.equal(application.$['android:usesCleartextTraffic'], undefined);
  });
}
