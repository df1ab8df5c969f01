import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';

/** Builds ExpoWidgets.bundle with the command that Xcode's build phase runs. */
function buildRuntime(): string {
  const library = dirname(require.resolve('expo-widgets/package.json'));
  const folder = mkdtempSync(join(tmpdir(), 'milestones-widgets-'));
  const output = join(folder, 'ExpoWidgets.bundle');
  const files = ['--entry-file', join(library, 'bundle/index.ts'), '--bundle-output', output];
  const command = 'export:embed --platform ios --dev false --skip-server --max-workers 1'.split(' ');
  try {
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...command, ...files], {
      cwd: dirname(__dirname),
      stdio: 'pipe',
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OVERRIDE_METRO_CONFIG: join(library, 'metro.config.js'),
      },
    });
    return readFileSync(output, 'utf8');
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Starts expo-widgets' JavaScript runtime in a bare context, and calls a layout as its Swift does. */
export function startWidgetRuntime(layout: string): (props: object, environment: object) => unknown {
  const context = createContext();
  runInContext(`${buildRuntime()}\nglobalThis.__expoWidgetLayout = (${layout});`, context);
  return (props, environment) =>
    runInContext(
      `__expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(environment)})`,
      context,
    ) as unknown;
}
