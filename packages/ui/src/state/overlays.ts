import type { Undo } from '@milestones/core/ledger/ledger';
import { useMemo, type ReactNode } from 'react';
import { proxy, ref } from 'valtio';
import { createProvided } from './provided';

export interface Toast {
  message: string;
  failed?: boolean;
  undo?: Undo;
}

interface Question {
  title: string;
  message?: string;
  /** The verb on the button that goes ahead. */
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

/** Whatever lies over the screens. */
interface Overlays {
  toast: Toast | null;
  question: (Question & { answer: (yes: boolean) => void }) | null;
  /** Open sheets by id, the topmost last. */
  sheets: Record<string, { draw: () => ReactNode }>;
}

export const createOverlays = (): Overlays => proxy({ toast: null, question: null, sheets: {} });

export const [OverlaysContext, useOverlays] = createProvided<Overlays>('An overlay');

interface Toaster {
  /** With `undo`, the toast offers it. */
  show: (message: string, undo?: Undo) => void;
  fail: (message: string) => void;
}

export function useToast(): Toaster {
  const overlays = useOverlays();
  return useMemo(() => toasterOf(overlays), [overlays]);
}

/** Asks in a dialog, and resolves to whether the user went ahead. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const overlays = useOverlays();
  return useMemo(() => (question) => ask(overlays, question), [overlays]);
}

export function setToast(overlays: Overlays, toast: Toast | null): void {
  overlays.toast = toast && ref(toast);
}

export function setSheet(overlays: Overlays, id: string, content: ReactNode): void {
  if (content) overlays.sheets[id] = ref({ draw: () => content });
  else delete overlays.sheets[id];
}

const toasterOf = (overlays: Overlays): Toaster => ({
  show: (message, undo) => setToast(overlays, { message, undo }),
  fail: (message) => setToast(overlays, { message, failed: true }),
});

function ask(overlays: Overlays, question: Question): Promise<boolean> {
  overlays.question?.answer(false);
  return new Promise((resolve) => {
    overlays.question = ref({
      ...question,
      answer(yes: boolean): void {
        overlays.question = null;
        resolve(yes);
      },
    });
  });
}
