import type { Facts, UncheckedPage } from '@milestones/protocol/api/sync';
import { fixSchema, type Fix } from '@milestones/protocol/fix';
import { markSchema, type Mark } from '@milestones/protocol/marks';
import { z } from 'zod';

export interface Page extends Omit<UncheckedPage, keyof Facts>, Facts {
  /** It had more rows, of a sort that only a later version of the app knows. */
  incomplete: boolean;
}

// Compiled on first use, since most background wakes pull no fix.
let compiled: typeof fixSchema | undefined;
const isFix = (row: unknown): row is Fix => z.validate((compiled ??= z.compile(fixSchema)), row);
const isMark = (row: unknown): row is Mark => z.validate(markSchema, row);

/** Rows pass as they came, not as parsed, so that a mark keeps the keys that a later version gave its value. */
export function readPage(page: UncheckedPage): Page {
  const fixes = page.fixes.filter(isFix);
  const marks = page.marks.filter(isMark);
  const incomplete = fixes.length < page.fixes.length || marks.length < page.marks.length;
  return { ...page, fixes, marks, incomplete };
}
