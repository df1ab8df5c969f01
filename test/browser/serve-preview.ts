import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { fromRoot } from '../node/project-root';
import { listen } from '../servers/listen';
import { originsOf, spawnExpo, writeAddresses, type RunningServer } from './expo';

export interface ServedPreview {
  url: string;
  /** Those that a server has to allow. */
  origins: string[];
  pointTo(server: RunningServer): Promise<void>;
  close(): Promise<void>;
}

/** Exports a production build and serves it on free ports. It has no server until it is pointed to one. */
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

  // `dev` reads each file as it is now, which the addresses need.
  const serve = sirv(folder, { single: true, dev: true, etag: true });
  const devices = [createServer(serve), createServer(serve)];
  const [port, secondPort] = await Promise.all(devices.map((device) => listen(device)));
  await writeAddresses(folder, secondPort, null);
  return {
    url: `http://localhost:${port}`,
    origins: originsOf(port, secondPort),
    pointTo: (server) => writeAddresses(folder, secondPort, server),
    close() {
      for (const device of devices) device.close().closeAllConnections();
      return removeBuild();
    },
  };
}
