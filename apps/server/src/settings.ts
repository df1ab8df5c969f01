import { z } from 'zod';

const list = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const SECRET = 'must be at least 32 random characters: try `openssl rand -hex 32`';
const SENDER = 'must be the address that codes come from, such as "Milestones <hello@example.com>"';
const PORT = 'must be a number from 0 to 65535';
const DATABASE = 'must be a PostgreSQL address, such as postgresql://user:password@localhost/milestones';

const settingsSchema = z.object({
  DATABASE_URL: z.string(DATABASE).regex(/^postgres(ql)?:\/\//, DATABASE),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be a mail server, such as smtps://user:password@mail.example.com',
  }),
  MAIL_FROM: z.string(SENDER).includes('@', SENDER),
  AUTH_SECRET: z.string(SECRET).min(32, SECRET),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(PORT).int(PORT).min(0, PORT).max(65535, PORT).default(3000),
  ALLOWED_ORIGINS: list.pipe(
    z.array(
      z
        .url({ protocol: /^https?$/, error: 'must list origins, such as https://app.example.com' })
        .transform((address) => new URL(address).origin),
    ),
  ),
  TRUSTED_PROXIES: list.pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges')),
  ),
  LOG_LEVEL: z.enum(['silent', 'error', 'info'], 'must be silent, error or info').default('info'),
  ROLLBAR_TOKEN: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws with a line for each setting that is missing or wrong. No line repeats a value, which may be secret. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('\n'));
}
