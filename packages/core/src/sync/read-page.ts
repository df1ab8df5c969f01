import type { Facts, UncheckedPage } from '@milestones/protocol/api/sync';
import { fixSchema, type Fix } from '@milestones/protocol/fix';
import { markSchema, type Mark } from '@milestones/protocol/marks';

export interface Page extends Omit<UncheckedPage, keyof Facts>, Facts {
  /** It had more rows, of a sort that only a later version of the app knows. */
  incomplete: boolean;
}

/** Rows pass as they came, not as parsed, so that a mark keeps the keys that a later version gave its value. */
export function readPage(page: UncheckedPage): Page {
  const fixes = page.fixes.filter((row): row is Fix => fixSchema.safeParse(row).success);
  const marks = page.marks.filter((row): row is Mark => markSchema.safeParse(row).success);
  const incomplete = fixes.length < page.fixes.length || marks.length < page.marks.length;
  return { ...page, fixes, marks, incomplete };
}
