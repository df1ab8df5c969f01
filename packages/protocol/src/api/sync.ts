import { z } from 'zod';
import { fixSchema } from '../fix';
import { markSchema } from '../marks';
import { API_LIMITS } from './limits';

/**
 * Raise it whenever a fix or a mark can hold something new. An updated device then pulls everything again, and so
 * gets what it had to pass over before.
 */
export const FACTS_VERSION = 2;

/** An opaque point in one account's history. */
export const cursorSchema = z.string().max(100);

export const positionSchema = z.object({
  since: cursorSchema.nullish().describe('The last `cursor` received. Leave it out to start from nothing.'),
  seen: z
    .string()
    .max(1000)
    .nullish()
    .describe(
      'The last `head` received, which lets the server notice that it has lost something. ' +
        'After pushes that overlapped, their heads joined by commas.',
    ),
});

const factsSchema = z.object({ fixes: z.array(fixSchema), marks: z.array(markSchema) });

export const pushSchema = z
  .strictObject({ ...positionSchema.shape, ...factsSchema.partial().shape })
  .describe(`At most ${API_LIMITS.pushRows} rows in all.`);

/** Optional, because older servers do not send it. */
const serverTimeSchema = z.int().optional().describe("The server's clock, in milliseconds since 1970.");

export const receiptSchema = z.object({
  serverTime: serverTimeSchema,
  before: cursorSchema.describe(
    'A caller that held everything up to here now holds everything up to `head`.',
  ),
  head: cursorSchema.describe("The account's latest change."),
  refused: z
    .array(z.object({ list: factsSchema.keyof(), index: z.int().min(0), reason: z.string() }))
    .describe('Every row not named here is stored, exactly as sent or joined with a later version.'),
});

export const pageSchema = z.object({
  serverTime: serverTimeSchema,
  cursor: cursorSchema.describe('The caller now holds everything up to here.'),
  head: cursorSchema.describe("The account's latest change. While `cursor` differs, there is more to pull."),
  remaining: z.int().min(0).describe('About how many rows follow this page.'),
  ...factsSchema.shape,
});

const rows = z.custom<unknown[]>(Array.isArray, 'must be a list');

// Each side checks the other's rows one by one, so that a row which it cannot read holds up no other.
export const uncheckedPushSchema = pushSchema.extend({ fixes: rows.default([]), marks: rows.default([]) });
export const uncheckedPageSchema = pageSchema.extend({ fixes: rows, marks: rows });

export const wipeSchema = z.strictObject({
  repeat: cursorSchema
    .optional()
    .describe(
      'After `wipe_lost`, the cursor that was refused: repeats its wipe instead of making a new one.',
    ),
});

export const wipedSchema = z.object({
  cursor: cursorSchema.describe('Where the emptied account starts again.'),
});

export type Position = z.infer<typeof positionSchema>;
export type Facts = z.infer<typeof factsSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type Page = z.infer<typeof pageSchema>;
export type UncheckedPush = z.infer<typeof uncheckedPushSchema>;
export type UncheckedPage = z.infer<typeof uncheckedPageSchema>;
