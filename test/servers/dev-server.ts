import { readSettings } from '@milestones/server/settings';
import { startServer, type Server } from '@milestones/server/start-server';
import { ensureDatabase } from './database';
import { startInbox, type Inbox } from './inbox';
import { localEnvironment } from './local-environment';

/** The real server on the developer's own database, with a local inbox. If it rejects, nothing is left running. */
export async function startDevServer(options: {
  port: number;
  inboxPort: number;
  allowedOrigins: string[];
}): Promise<Server & { inbox: Inbox }> {
  const { port, inboxPort, allowedOrigins } = options;
  const databaseUrl = await ensureDatabase();
  const inbox = await startInbox({ port: inboxPort, allowedOrigins });
  try {
    const environment = { ...localEnvironment(databaseUrl, inbox, allowedOrigins), PORT: String(port) };
    const server = await startServer(readSettings(environment));
    return { url: server.url, inbox, close: () => server.close().finally(() => inbox.close()) };
  } catch (error) {
    await inbox.close();
    throw error;
  }
}
