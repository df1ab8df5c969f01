import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ATLAS_FOLDER, readPackageJson } from './sources/package-files';

export function fingerprint(parts: (string | Uint8Array)[]): string {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(part);
  return hash.digest('hex').slice(0, 16);
}

/** The lookups that the build itself runs or shares a format with. */
const SHARED_SOURCE = /(-format|fold|locator|pack|distance)\.ts$/;

/** Changes with anything that the built files depend on: scripts, our own data and installed packages. */
export function fingerprintInputs(): string {
  const filesIn = (folder: string): string[] =>
    readdirSync(join(ATLAS_FOLDER, folder), { recursive: true, encoding: 'utf8' })
      .filter((file) => /(?<!\.test)\.(ts|csv)$/.test(file))
      .sort()
      .map((file) => join(ATLAS_FOLDER, folder, file));
  const files = [
    ...filesIn('build'),
    ...filesIn('data'),
    ...filesIn('src').filter((file) => SHARED_SOURCE.test(file)),
  ];
  const { devDependencies } = readPackageJson<{ devDependencies: object }>('@milestones/atlas/package.json');
  const versions = Object.keys(devDependencies).map(
    (name) => readPackageJson<{ version: string }>(`${name}/package.json`).version,
  );
  return fingerprint([...files.map((file) => readFileSync(file)), versions.join()]);
}
