import { z } from 'zod';
import { API_LIMITS } from './limits';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(API_LIMITS.emailLength, { abort: true })
  .regex(z.regexes.html5Email, { error: 'is not an e-mail address', abort: true })
  .regex(/@.+\./, 'is not an e-mail address');

export const codeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${API_LIMITS.codeDigits}}$`), `must have ${API_LIMITS.codeDigits} digits`);

const tokenSchema = z.string().min(1).max(200);

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeAnswerSchema = z.object({ email: emailSchema, code: codeSchema });
export const refreshSchema = z.object({ refreshToken: tokenSchema });

export const tokensSchema = z.object({
  sessionToken: tokenSchema.describe('Send it as `Authorization: Bearer`.'),
  refreshToken: tokenSchema.describe(
    'Valid until its successor is used. Using it after that ends the session.',
  ),
  expiresIn: z.int().describe('Seconds until the session token has to be refreshed.'),
});

export type Tokens = z.infer<typeof tokensSchema>;
