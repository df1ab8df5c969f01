import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

/** npm runs every script, tests included, from the repository's root. */
export const ATLAS_FOLDER = resolve('packages/atlas');

const modules = createRequire(join(ATLAS_FOLDER, 'package.json'));

/** Reads "package/path", also where the package's `exports` leave its data files out. */
export function readPackageFile(path: string): Buffer {
  const file = modules.resolve
    .paths(path)
    ?.map((folder) => join(folder, path))
    .find(existsSync);
  if (!file) throw new Error(`The atlas is built from ${path}, which is not installed. Run "npm ci".`);
  return readFileSync(file);
}

export function readPackageJson<Content>(path: string): Content {
  return JSON.parse(readPackageFile(path).toString()) as Content;
}
