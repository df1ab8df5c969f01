/**
 * A backup is JSON Lines: a header, then marks, fixes and thumbnails, then a closing line. It holds facts
 * only, with their stamps and tombstones, so restoring one is the same merge as a sync. docs/backup.md has an example.
 *
 * Every later release must open what this one writes. A change of shape takes a new version, and the reader keeps
 * the old one.
 */
import { fixSchema, type Fix } from '@milestones/protocol/fix';
import { markSchema } from '@milestones/protocol/marks';
import { idSchema, timeSchema } from '@milestones/protocol/values';
import { z } from 'zod';

export const BACKUP_FORMAT = 'milestones-backup';
export const BACKUP_VERSION = 2;

/** A fix is written as a list in this order, which halves the file. */
export const FIX_COLUMNS = [
  'id',
  'lat',
  'lon',
  'takenAt',
  'utcOffsetMin',
  'sequence',
  'altitudeM',
  'accuracyM',
  'verticalAccuracyM',
  'speedMps',
  'flight',
  'source',
  'track',
  'importId',
  'thresholdLatDeg',
  'thresholdLonDeg',
  'thresholdAltM',
  'deleted',
  'stamp',
] as const satisfies (keyof Fix)[];

export const listFix = (fix: Fix): unknown[] => FIX_COLUMNS.map((column) => fix[column]);

function nameColumns(values: unknown[]): unknown {
  const fix: Record<string, unknown> = {};
  FIX_COLUMNS.forEach((column, index) => (fix[column] = values[index]));
  return fix;
}

export const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
  createdAt: timeSchema,
});

export const entrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('marks'), rows: z.array(markSchema) }),
  z.object({
    type: z.literal('fixes'),
    rows: z.array(z.array(z.unknown()).transform(nameColumns).pipe(fixSchema)),
  }),
  z.object({ type: z.literal('thumbnail'), id: idSchema, jpeg: z.base64() }),
  z.object({ type: z.literal('end') }),
]);

export type BackupEntry = z.output<typeof entrySchema>;
