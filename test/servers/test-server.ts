import { readSettings } from '@milestones/server/settings';
import { startServer, type Server, type Surroundings } from '@milestones/server/start-server';
import { createTestDatabase, type TestDatabase } from './database';
import { startInbox, type Inbox } from './inbox';
import { localEnvironment } from './local-environment';

export interface TestServer extends Server {
  inbox: Inbox;
  database: TestDatabase;
  /** Starts another instance on the same database and inbox. */
  environment: Record<string, string>;
}

interface Options extends Surroundings {
  allowedOrigins?: string[];
  settings?: Record<string, string>;
}

/** The real server on a free loopback port, with a throwaway database and an inbox of its own. */
export async function startTestServer({
  allowedOrigins = [],
  settings,
  ...surroundings
}: Options = {}): Promise<TestServer> {
  const database = await createTestDatabase();
  const inbox = await startInbox({ allowedOrigins });
  const environment = { ...localEnvironment(database.url, inbox, allowedOrigins), ...settings };
  const server = await startServer(readSettings(environment), surroundings);
  return {
    url: server.url,
    inbox,
    database,
    environment,
    async close() {
      await server.close();
      await Promise.all([inbox.close(), database.drop()]);
    },
  };
}
