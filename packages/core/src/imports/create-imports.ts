import type { Journal } from '../journal';
import { readMarks } from '../storage/marks';
import { draftImport } from './draft';
import type { Imports } from './imports';
import { includeSkipped, readSkipped } from './skips';

export function createImports(journal: Journal): Imports {
  const { ledger } = journal;
  return {
    draft: (source, options) => draftImport(journal, source, options),

    async past() {
      const summaries = await readMarks(ledger.db, 'imports', 'summary');
      return Array.from(summaries, ([id, summary]) => ({ id, ...summary })).sort(
        (a, b) => b.importedAt - a.importedAt,
      );
    },

    async undo(importId, options) {
      const { result } = await ledger.write((write) => write.removeImport(importId), options);
      return result;
    },

    skipped: () => readSkipped(journal),
    include: (item) => includeSkipped(journal, item),
  };
}
