import type { ImportRemoval } from '@milestones/core/ledger/ledger';
import type { Format } from '@milestones/core/text/format';
import type { ReactNode } from 'react';
import { useRecount } from '../settings/recount';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';
import { useConfirm, useToast } from '../state/overlays';

function describeRemoval({ keptCount, sharedCount }: ImportRemoval, format: Format): string {
  const exceptions: string[] = [];
  if (keptCount > 0) exceptions.push(`${format.count(keptCount, 'place')} with your notes or photos`);
  if (sharedCount > 0)
    exceptions.push(`${format.count(sharedCount, 'position')} that you also added elsewhere`);
  return exceptions.length > 0 ? `Import undone, but for ${exceptions.join(' and ')}` : 'Import undone';
}

/** Asks, undoes and says what came of it. `sheet` is to be rendered. */
export function useUndoImport(onUndone?: () => void): { undo: (importId: string) => void; sheet: ReactNode } {
  const { imports } = useApp();
  const [confirm, toast, format] = [useConfirm(), useToast(), useFormat()];
  const recount = useRecount('Undoing the import');
  const action = useAction(async (importId: string) => {
    const agreed = await confirm({
      title: 'Undo this import?',
      message:
        'The positions that it added leave your history, with their records and regions. You can import them again.',
      confirm: 'Remove',
      destructive: true,
    });
    if (!agreed) return;
    const undone = await recount.run(async (options) => {
      toast.show(describeRemoval(await imports.undo(importId, options), format));
    });
    if (undone) onUndone?.();
  });
  return { undo: action.run, sheet: recount.sheet };
}
