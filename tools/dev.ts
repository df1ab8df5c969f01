import { originsOf, spawnExpo, writeAddresses } from '@milestones/test/browser/expo';
import { fromRoot } from '@milestones/test/node/project-root';
import { startDevServer } from '@milestones/test/servers/dev-server';
import { listen } from '@milestones/test/servers/listen';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** The port that a setting names, or the default. Ends the program if it cannot be had. */
async function freePort(setting: string, fallback: number): Promise<number> {
  const wanted = process.env[setting] || fallback;
  const probe = createServer();
  try {
    const port = await listen(probe, Number(wanted));
    await once(probe.close(), 'close');
    return port;
  } catch (error) {
    const inUse = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    const problem = inUse ? 'is in use. Stop the program that has it, or set' : 'cannot be used. Set';
    console.error(`Port ${wanted} ${problem} ${setting} to another.`);
    process.exit(1);
  }
}

const previewPort = await freePort('PREVIEW_PORT', 8081);
const port = await freePort('SERVER_PORT', previewPort + 1);
const inboxPort = await freePort('INBOX_PORT', previewPort + 2);
const secondPort = await freePort('SECOND_DEVICE_PORT', previewPort + 3);
const allowedOrigins = originsOf(previewPort, secondPort);

const server = await startDevServer({ port, inboxPort, allowedOrigins }).catch((error: Error) => {
  console.error(`${error.message} Until then the app runs without sync.`);
  return null;
});
await writeAddresses(fromRoot('apps/preview/public'), secondPort, server);

// The second device is the same Metro behind another port. Either end may hang up at any time.
const secondDevice = createServer((browser) =>
  pipeline(browser, connect(previewPort, '127.0.0.1'), browser, () => undefined),
);
await listen(secondDevice, secondPort);

console.log(`\n  Preview  ${allowedOrigins[0]}`);
if (server)
  console.log(`  Server   ${server.url}\n  Mail     ${server.inbox.url}, and in the preview's panel`);
console.log('  The first page takes a while, as Metro builds it. Ctrl-C stops everything.\n');

const metro = spawnExpo(
  ['start', '--localhost', '--port', String(previewPort)],
  ['ignore', 'inherit', 'inherit'],
);
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => metro.kill());
const [code] = (await once(metro, 'exit')) as [number | null];
await server?.close();
process.exit(metro.killed ? 0 : (code ?? 1));
