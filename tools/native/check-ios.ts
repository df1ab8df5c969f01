import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { ALL_KINDS } from '@milestones/core/records/kinds';
import plist from 'plist';
import { APP_ID } from './expo';

const GROUP = `group.${APP_ID}`;

export async function checkIos(project: string): Promise<void> {
  const read = (path: string): string => readFileSync(join(project, 'ios', path), 'utf8');
  const readPlist = (path: string): Record<string, unknown> => ({ ...(plist.parse(read(path)) as object) });
  const info = readPlist('Milestones/Info.plist');
  const xcode = read('Milestones.xcodeproj/project.pbxproj');

  await test('iOS: the widget extension is a target with three widgets', () => {
    assert.match(xcode, /productType = "com\.apple\.product-type\.app-extension"/);
    assert.ok(xcode.includes(`${APP_ID}.widgets`));
    assert.match(
      read('ExpoWidgetsTarget/index.swift'),
      /RecordWidget\(\).*RecordsWidget\(\).*RegionsWidget\(\)/s,
    );
  });

  await test('iOS: the single widget offers every kind', () => {
    const swift = read('ExpoWidgetsTarget/RecordWidget.swift');
    assert.match(swift, /@Parameter.*\n\s*var kind: RecordWidgetKindEnum/);
    assert.deepEqual(swift.match(/(?<=^ {2}case )\w+$/gm), ALL_KINDS);
  });

  await test('iOS: both targets have the app group, and no other entitlement', () => {
    for (const target of ['Milestones', 'ExpoWidgetsTarget']) {
      assert.deepEqual(readPlist(`${target}/${target}.entitlements`), {
        'com.apple.security.application-groups': [GROUP],
      });
      assert.equal(readPlist(`${target}/Info.plist`).ExpoWidgetsAppGroupIdentifier, GROUP);
    }
  });

  await test('iOS: location is the only work in the background', () => {
    assert.deepEqual(info.UIBackgroundModes, ['location']);
    assert.equal(info.NSSupportsLiveActivities, undefined);
  });

  await test('iOS: it adopts scenes, and starts React Native even when none connects', () => {
    assert.match(JSON.stringify(info.UIApplicationSceneManifest), /EXExpoAppSceneDelegate/);
    const delegate = read('Milestones/AppDelegate.swift');
    assert.match(delegate, /ExpoReactNativeFactoryProvider.*initializeReactHost.*return super\.application/s);
    assert.doesNotMatch(delegate, /startReactNative/);
  });

  await test('iOS: it asks for location and photos in its own words, and for nothing else', () => {
    // The development launcher's, which a build phase takes out of a release.
    const launcher = 'NSLocalNetworkUsageDescription';
    assert.ok(xcode.includes(`Delete :${launcher}`));
    const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription') && key !== launcher);
    assert.deepEqual(asked.sort(), [
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // Never asked for. App Store Connect wants it of any app that links expo-location.
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of asked) assert.match(String(info[key]), /Milestones /);
  });

  await test('iOS: a release speaks HTTPS only', () => {
    const security = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false };
    assert.deepEqual({ ...(info.NSAppTransportSecurity as object) }, security);
  });

  await test('iOS: it opens its links, and runs on an iPad', () => {
    assert.match(JSON.stringify(info.CFBundleURLTypes), /"milestones"/);
    assert.deepEqual(new Set(xcode.match(/(?<=TARGETED_DEVICE_FAMILY = ).*(?=;)/g)), new Set(['"1,2"']));
  });
}
