import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { fromRoot } from '../node/project-root';
import { listen } from '../servers/listen';
import { spawnExpo, writeAddresses } from './expo';

export interface ServedPreview {
  url: string;
  port: number;
  folder: string;
  close(): Promise<void>;
}

/** Exports a production build and serves it on a free port. It knows of no server until it is told of one. */
export async function servePreview(): Promise<ServedPreview> {
  await mkdir(fromRoot('apps/preview/dist'), { recursive: true });
  const folder = await mkdtemp(fromRoot('apps/preview/dist/build-'));
  const removeBuild = (): Promise<void> => rm(folder, { recursive: true, force: true });

  const expo = spawnExpo(
    ['export', '--platform', 'web', '--output-dir', folder],
    ['ignore', 'ignore', 'inherit'],
  );
  const [code] = (await once(expo, 'exit')) as [number | null];
  if (code !== 0) {
    await removeBuild();
    throw new Error('The preview could not be built.');
  }

  await writeAddresses(folder, null);
  // `dev` reads each file as it is now, which the addresses need.
  const web = createServer(sirv(folder, { single: true, dev: true, etag: true }));
  const port = await listen(web);
  return {
    url: `http://localhost:${port}`,
    port,
    folder,
    close() {
      web.close().closeAllConnections();
      return removeBuild();
    },
  };
}
