import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fromRoot } from '../node/project-root';
import { ADDRESSES_FILE, type Addresses } from '../stand-ins/addresses';

export interface RunningServer {
  url: string;
  inbox: { url: string };
}

/** Runs Expo's command line on the preview, with no use of the network. */
export function spawnExpo(args: string[], stdio: StdioOptions): ChildProcess {
  // Metro listens on the first address of "localhost", which has to be 127.0.0.1 like everything else.
  return spawn(
    process.execPath,
    ['--dns-result-order=ipv4first', fromRoot('node_modules/expo/bin/cli'), ...args],
    {
      cwd: fromRoot('apps/preview'),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        // Headless would skip a harmless check of the packages, and print a warning about it.
        EXPO_NO_WEB_SETUP: '0',
      },
      stdio,
    },
  );
}

export const originsOf = (...ports: number[]): string[] =>
  ports.flatMap((port) => [`http://localhost:${port}`, `http://127.0.0.1:${port}`]);

export const addressesOf = (server: RunningServer | null): Omit<Addresses, 'secondPort'> => ({
  serverUrl: server?.url ?? null,
  inboxUrl: server?.inbox.url ?? null,
});

/** Tells the preview that is served from `folder` where everything is. */
export function writeAddresses(
  folder: string,
  secondPort: number,
  server: RunningServer | null,
): Promise<void> {
  return writeFile(join(folder, ADDRESSES_FILE), JSON.stringify({ ...addressesOf(server), secondPort }));
}
