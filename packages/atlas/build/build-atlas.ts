/** `npm run atlas`. Other commands run it first and print JSON, so it writes only to stderr. */
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprintInputs } from './fingerprint';
import { ATLAS_FOLDER } from './sources/package-files';

const DIST = join(ATLAS_FOLDER, 'dist');
const STAMP = 'inputs.txt';
const FILES = ['borders.bin', 'shapes.bin', 'gazetteer.db', STAMP];

/** Whoever reads the file meanwhile gets the old one or the new one, never half of it. */
function replace(name: string, content: Uint8Array | string): void {
  const draft = join(DIST, `${name}.${process.pid}.tmp`);
  writeFileSync(draft, content);
  renameSync(draft, join(DIST, name));
}

const inputs = fingerprintInputs();
const upToDate =
  FILES.every((name) => existsSync(join(DIST, name))) && readFileSync(join(DIST, STAMP), 'utf8') === inputs;

if (!upToDate) {
  console.error('Building the atlas…');
  const { buildFiles } = await import('./build-files');
  const files = { ...buildFiles(), [STAMP]: inputs };
  mkdirSync(DIST, { recursive: true });
  for (const [name, content] of Object.entries(files)) replace(name, content);
  const megabytes = Object.values(files).reduce((sum, content) => sum + content.length, 0) / 1e6;
  console.error(`Built the atlas: ${megabytes.toFixed(1)} MB in ${process.uptime().toFixed(0)} s.`);
}
