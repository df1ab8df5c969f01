/** Imports and undoes steps of the journey that `measurementOf` describes, with the summary that a real import has. */
import { importTrack } from '@milestones/core/fixes/track-names';
import { createImports } from '@milestones/core/imports/create-imports';
import type { Journal } from '@milestones/core/journal';
import type { ImportRemoval } from '@milestones/core/ledger/ledger';
import type { Measurement } from '@milestones/protocol/fix';
import { measurementOf } from './facts';
import { factsIn } from './syncing-phone';

interface Device {
  journal: Journal;
}

/** Returns the import's id. */
export async function importSteps(
  { journal }: Device,
  steps: number[],
  { source = 'file', ...overrides }: { source?: 'file' | 'photo' } & Partial<Measurement> = {},
): Promise<string> {
  const { clock, randomness } = journal.ports;
  const importId = randomness.uuid();
  const measurements = steps.map((step) => measurementOf(step, overrides));
  await journal.ledger.write(async (write) => {
    const fixCount = await write.addFixes(measurements, {
      source,
      track: importTrack(write.stamp(), 0),
      importId,
    });
    await write.setMark('imports', importId, 'summary', {
      source,
      label: 'Steps',
      importedAt: clock.now(),
      fixCount,
    });
  });
  return importId;
}

export const undoImport = ({ journal }: Device, importId: string): Promise<ImportRemoval> =>
  createImports(journal).undo(importId);

/** Returns the step of each fix that is not deleted, in ascending order. */
export async function readPresentSteps({ journal }: Device): Promise<number[]> {
  const { fixes } = await factsIn(journal);
  return fixes
    .filter(({ deleted }) => !deleted)
    .map(({ lat }) => Math.round((lat - measurementOf(0).lat) * 1000));
}
