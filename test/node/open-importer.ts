import { createImports } from '@milestones/core/imports/create-imports';
import { fileSource } from '@milestones/core/imports/files/file-source';
import type { Draft, ImportResult, Imports } from '@milestones/core/imports/imports';
import { fileOf } from '../stand-ins/files';
import { openTestJournal, type TestJournal, type TestJournalOptions } from './open-test-journal';

/** One file's content, or several by name. */
type Content = string | Uint8Array | Record<string, string | Uint8Array>;

export interface Importer extends TestJournal {
  imports: Imports;
  draft: (content: Content) => Promise<Draft>;
  /** Imports with everything ticked. */
  accept: (content: Content) => Promise<ImportResult>;
  countries: () => Promise<string[]>;
}

export async function openImporter(options?: TestJournalOptions): Promise<Importer> {
  const phone = await openTestJournal(options);
  const imports = createImports(phone.journal);
  function draft(content: Content): Promise<Draft> {
    const named = typeof content === 'string' || ArrayBuffer.isView(content) ? { track: content } : content;
    return imports.draft(fileSource(Object.entries(named).map(([name, bytes]) => fileOf(name, bytes))));
  }
  return {
    ...phone,
    imports,
    draft,
    accept: async (content) => (await draft(content)).commit(),
    countries: async () =>
      (await phone.journal.regions.visits())
        .flatMap(({ region }) => (region.level === 'country' ? region.code : []))
        .sort(),
  };
}
