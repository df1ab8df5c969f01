import { createHmac } from 'node:crypto';
import { ROLLBAR_URL } from '@milestones/protocol/crash-report';
import type { DestinationStream } from 'pino';
import { createMailer } from './auth/mailer';
import { cleanUp } from './clean-up';
import type { Context } from './context';
import { openDatabase } from './database/open-database';
import { createApp } from './http/create-app';
import { createLog } from './log';
import type { Settings } from './settings';

export interface Server {
  url: string;
  /** Takes no more requests, finishes those in hand, then lets go of the database. */
  close(): Promise<void>;
}

export interface Surroundings {
  now?: () => number;
  logOutput?: DestinationStream;
  rollbarUrl?: string;
}

const CLEAN_UP_EVERY_MS = 15 * 60_000;

export async function startServer(
  settings: Settings,
  { now = Date.now, logOutput = process.stdout, rollbarUrl = ROLLBAR_URL }: Surroundings = {},
): Promise<Server> {
  const log = createLog(settings, logOutput, rollbarUrl);
  const db = await openDatabase(settings.DATABASE_URL, (error) => log.fault(error));
  const context: Context = {
    db,
    now,
    mailer: createMailer(settings.SMTP_URL, settings.MAIL_FROM),
    digest: (...parts) => createHmac('sha256', settings.AUTH_SECRET).update(JSON.stringify(parts)).digest(),
  };

  const app = await createApp(settings, context, log);
  const url = await app.listen({ host: settings.HOST, port: settings.PORT }).catch(async (error: unknown) => {
    await db.destroy();
    throw error;
  });

  const clean = (): Promise<void> => cleanUp(db, now()).catch((error: unknown) => log.fault(error));
  let cleaning = clean();
  const timer = setInterval(() => void (cleaning = clean()), CLEAN_UP_EVERY_MS);

  return {
    url,
    async close() {
      clearInterval(timer);
      await Promise.all([app.close(), cleaning]);
      await Promise.all([db.destroy(), log.flush()]);
    },
  };
}
