import { previewOrigins, spawnExpo, writeAddresses } from '@milestones/test/browser/expo';
import { fromRoot } from '@milestones/test/node/project-root';
import { startDevServer } from '@milestones/test/servers/dev-server';
import { listen } from '@milestones/test/servers/listen';
import { once } from 'node:events';
import { createServer } from 'node:net';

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
const allowedOrigins = previewOrigins(previewPort);

const server = await startDevServer({ port, inboxPort, allowedOrigins }).catch((error: Error) => {
  console.error(`${error.message} Until then the app runs without sync.`);
  return null;
});
await writeAddresses(fromRoot('apps/preview/public'), server);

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
process.exitCode = metro.killed ? 0 : (code ?? 1);
