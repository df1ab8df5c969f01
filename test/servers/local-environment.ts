import { randomBytes } from 'node:crypto';
import type { Inbox } from './inbox';

/** The environment of a server on loopback that mails to the local inbox. */
export const localEnvironment = (
  databaseUrl: string,
  inbox: Inbox,
  origins: string[],
): Record<string, string> => ({
  DATABASE_URL: databaseUrl,
  SMTP_URL: inbox.smtpUrl,
  MAIL_FROM: 'Milestones <hello@milestones.test>',
  // Sessions do not depend on it, so they outlast a restart.
  AUTH_SECRET: randomBytes(32).toString('hex'),
  HOST: '127.0.0.1',
  PORT: '0',
  ALLOWED_ORIGINS: origins.join(','),
  LOG_LEVEL: 'error',
});
