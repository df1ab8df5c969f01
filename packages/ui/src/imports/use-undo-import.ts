import type { ReactNode } from 'react';
import { useRecount } from '../settings/recount';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';
import { useConfirm, useToast } from '../state/overlays';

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
      const { kept } = await imports.undo(importId, options);
      toast.show(
        kept > 0
          ? `Import undone, but for ${format.count(kept, 'place')} with your notes or photos`
          : 'Import undone',
      );
    });
    if (undone) onUndone?.();
  });
  return { undo: action.run, sheet: recount.sheet };
}
