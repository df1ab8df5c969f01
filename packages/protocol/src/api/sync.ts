import { z } from 'zod';
import { fixSchema } from '../fix';
import { markSchema } from '../marks';
import { API_LIMITS } from './limits';

/** An opaque point in one account's history. */
export const cursorSchema = z.string().max(100);

export const positionSchema = z.object({
  since: cursorSchema.nullish().describe('The last `cursor` received. Leave it out to start from nothing.'),
  seen: cursorSchema
    .nullish()
    .describe('The last `head` received. It lets the server notice that it has lost something.'),
});

const cursorsSchema = z.object({
  cursor: cursorSchema.describe('The caller now holds everything up to here.'),
  head: cursorSchema.describe("The account's latest change. While `cursor` differs, there is more to pull."),
});

const factsSchema = z.object({ fixes: z.array(fixSchema), marks: z.array(markSchema) });

export const pushSchema = z
  .strictObject({ ...positionSchema.shape, ...factsSchema.partial().shape })
  .describe(`At most ${API_LIMITS.pushRows} rows in all.`);

export const receiptSchema = cursorsSchema.extend({
  refused: z
    .array(z.object({ list: factsSchema.keyof(), index: z.int().min(0), reason: z.string() }))
    .describe('Every row not named here is stored, exactly as sent or joined with a later version.'),
});

export const pageSchema = z.object({
  ...cursorsSchema.shape,
  remaining: z.int().min(0).describe('About how many rows follow this page.'),
  ...factsSchema.shape,
});

export const wipeSchema = z.strictObject({
  repeat: cursorSchema
    .optional()
    .describe(
      'After `wipe_lost`, the cursor that was refused: repeats its wipe instead of making a new one.',
    ),
});

export const wipedSchema = cursorsSchema.pick({ cursor: true });

export type Position = z.infer<typeof positionSchema>;
export type Cursors = z.infer<typeof cursorsSchema>;
export type Facts = z.infer<typeof factsSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type Page = z.infer<typeof pageSchema>;
