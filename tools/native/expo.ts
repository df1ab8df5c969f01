import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, statSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';

export const PLATFORMS = ['ios', 'android'] as const;

export type Platform = (typeof PLATFORMS)[number];

export interface Bundle {
  bytecodeBytes: number;
  assets: { type: string; bytes: number }[];
  /** The source of each module, by its path in the repository. */
  modules: Map<string, string>;
}

const REPOSITORY = fileURLToPath(new URL('../..', import.meta.url));
export const PHONE = join(REPOSITORY, 'apps/phone');

export const APP_ID = 'org.example.milestones';

/** Runs one of Expo's programs as for a release, offline. Its output is shown only if it fails. */
export function runExpo(program: 'cli' | 'autolinking', project: string, args: string[]): string {
  return execFileSync(
    process.execPath,
    [createRequire(import.meta.url).resolve(`expo/bin/${program}`), ...args],
    {
      cwd: project,
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        APP_ID,
        APP_VARIANT: 'production',
        SERVER_URL: 'https://sync.example.org',
      },
    },
  );
}

const readJson = <T>(path: string): T => JSON.parse(readFileSync(path, 'utf8')) as T;

/** Generates the Xcode and Gradle projects from a copy of the app, and gives the copy's folder. */
export function prebuild(folder: string): string {
  const project = join(folder, 'apps/phone');
  const generated = ['ios', 'android', '.expo', 'node_modules'];
  cpSync(PHONE, project, { recursive: true, filter: (path) => !generated.includes(relative(PHONE, path)) });
  symlinkSync(join(REPOSITORY, 'node_modules'), join(folder, 'node_modules'), 'junction');
  runExpo('cli', project, ['prebuild', '--no-install']);
  return project;
}

/** Compiles the app to Hermes bytecode. */
export function exportBundle(folder: string, platform: Platform): Bundle {
  const output = join(folder, `${platform}-bundle`);
  runExpo('cli', PHONE, ['export', '--platform', platform, '--source-maps', '--output-dir', output]);

  type Files = { bundle: string; assets: { path: string; ext: string }[] };
  const files = readJson<{ fileMetadata: Record<Platform, Files> }>(join(output, 'metadata.json'))
    .fileMetadata[platform];
  const map = readJson<{ sources: string[]; sourcesContent: (string | null)[] }>(
    join(output, `${files.bundle}.map`),
  );
  return {
    bytecodeBytes: statSync(join(output, files.bundle)).size,
    assets: files.assets.map(({ path, ext }) => ({ type: ext, bytes: statSync(join(output, path)).size })),
    modules: new Map(map.sources.map((path, index) => [path, map.sourcesContent[index] ?? ''])),
  };
}
