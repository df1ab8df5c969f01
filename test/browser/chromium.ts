import type { LaunchOptions } from '@playwright/test';
import { Launcher } from 'chrome-launcher';
import { existsSync } from 'node:fs';

const MISSING = 'Chromium was not found. Install it or Google Chrome, or set CHROME_PATH to its program.';

const UNWANTED_FEATURES = [
  // Each new window would draw its address bar's pop-ups, at nearly a second of CPU a test.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup',
  // This list replaces Playwright's own, of which these keep Chromium off the network and its pages predictable.
  'AimEnabled,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,Translate',
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,PaintHolding',
];

function installedChromium(): string | undefined {
  try {
    return Launcher.getFirstInstallation();
  } catch {
    // On Linux it throws where there is none.
    return undefined;
  }
}

/** CHROME_PATH, or else Chromium or Chrome from PATH or its usual places. Without one, ends the program with a line that says so. */
export function chromiumOptions(): LaunchOptions {
  const executablePath = process.env.CHROME_PATH || installedChromium();
  if (!executablePath || !existsSync(executablePath)) {
    console.error(MISSING);
    process.exit(1);
  }
  // Without a graphics card, emulating one costs several times the work of drawing in software.
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${UNWANTED_FEATURES.join()}`],
  };
}
