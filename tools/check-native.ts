// Builds all that can be built for a phone without Apple's or Google's SDK, and asserts on what comes out.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAndroid } from './native/check-android';
import { checkBundle } from './native/check-bundle';
import { checkIos } from './native/check-ios';
import { exportBundle, PLATFORMS, prebuild } from './native/expo';

const folder = mkdtempSync(join(tmpdir(), 'milestones-native-'));
try {
  const project = prebuild(folder);
  await checkIos(project);
  await checkAndroid(project);
  for (const platform of PLATFORMS) await checkBundle(platform, exportBundle(folder, platform));
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
} finally {
  rmSync(folder, { recursive: true });
}
