import { z } from 'zod';
import { cursorSchema } from './sync';

export const PROBLEM_STATUS = {
  invalid_request: 400,
  wrong_code: 401,
  unauthorized: 401,
  not_found: 404,
  wiped: 409,
  restored: 409,
  wipe_lost: 409,
  too_large: 413,
  unsupported_type: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

const message = z.string().describe('Written for a person.');
const start = cursorSchema.describe('Carry on from here.');

/** The body of every reply that is not a success. */
export const problemSchema = z.discriminatedUnion('code', [
  z
    .object({
      code: z.literal('wiped'),
      message,
      cursor: start,
      agoMs: z.int().min(0),
      wipedAt: z
        .int()
        .optional()
        .describe(
          'By the server’s clock. If the caller has had a later `serverTime`, treat the wipe as `repeated`.',
        ),
      repeated: z
        .boolean()
        .describe('For a while a backup had undone the wipe, and what was pushed then is gone too.'),
    })
    .describe('All data was deleted `agoMs` ago: drop what was written before then.'),
  z
    .object({ code: z.literal('restored'), message, cursor: start })
    .describe('The server lost changes that it had acknowledged: push whatever it lacks.'),
  z.object({ code: z.literal('wipe_lost'), message }).describe('The server lost a wipe: repeat it.'),
  z.object({ code: z.literal('rate_limited'), message, retryAfterSeconds: z.int() }),
  z.object({
    code: z.enum([
      'invalid_request',
      'wrong_code',
      'unauthorized',
      'not_found',
      'too_large',
      'unsupported_type',
      'internal',
      'unavailable',
    ]),
    message,
  }),
]);

export type Problem = z.infer<typeof problemSchema>;

/** Thrown on the server to send a problem, and on the device when one arrives. */
export class ProblemError extends Error {
  override readonly name = 'ProblemError';

  constructor(
    readonly problem: Problem,
    options?: ErrorOptions,
  ) {
    super(problem.message, options);
  }
}

export const isProblem = (error: unknown, ...codes: Problem['code'][]): error is ProblemError =>
  error instanceof ProblemError && codes.includes(error.problem.code);

export const unauthorized = (): ProblemError =>
  new ProblemError({ code: 'unauthorized', message: 'Your session has ended. Sign in again.' });
