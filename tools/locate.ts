/** Prints what the atlas says of each position in a table, or what it finds for a search. */
import { openAtlas } from '@milestones/atlas/open-atlas';
import { InputError } from '@milestones/core/input-error';
import { createNodeStorage } from '@milestones/test/node/storage';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { readPositions } from './read-positions';

const USAGE = 'Usage: npm run -s locate -- FILE.csv\n       npm run -s locate -- --search=TEXT';
const SEARCH_RESULTS = 10;

async function locate(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { search: { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length !== (values.search === undefined ? 1 : 0)) throw new InputError(USAGE);

  const { borders, places } = await openAtlas(createNodeStorage());
  if (values.search !== undefined) {
    console.log(JSON.stringify(await places.search(values.search, SEARCH_RESULTS)));
    return;
  }
  // npm runs a script in the project's folder, but the path was typed in the user's.
  const table = await readFile(resolve(String(process.env.INIT_CWD ?? '.'), positionals[0]));
  for (const { lat, lon } of readPositions(positionals[0], table)) {
    console.log(JSON.stringify({ ...borders.locate(lat, lon), place: await places.reverse(lat, lon) }));
  }
}

await locate().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
