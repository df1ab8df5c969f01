import type { Draft, DraftOptions, ImportResult, Progress } from '@milestones/core/imports/imports';
import { InputError } from '@milestones/core/input-error';
import type { WriteOptions } from '@milestones/core/ledger/ledger';
import { useRef, useState } from 'react';
import { useApp } from '../state/app';
import { explainFailure } from '../state/failure';
import { useLongTask } from '../state/long-task';

type ImportState =
  | { step: 'idle'; failure?: string }
  | { step: 'working'; progress: Progress }
  | { step: 'review'; draft: Draft; failure?: string }
  | { step: 'done'; result: ImportResult };

export interface ImportRun {
  state: ImportState;
  /** A null draft leads back to `idle`. */
  start: (read: (options: DraftOptions) => Promise<Draft | null>) => void;
  commit: (draft: Draft) => void;
  /** Stops the work under way, and goes back to the step before it. */
  cancel: () => void;
  reset: () => void;
}

const IDLE = { step: 'idle' } as const;
const SAVING = 'Importing';

/** One import's way from reading, through the review, to its result. */
export function useImport(): ImportRun {
  const { errors } = useApp().ports;
  const task = useLongTask();
  const working = useRef(false);
  const [state, setState] = useState<ImportState>(IDLE);
  const show = (progress: Progress): void => setState({ step: 'working', progress });

  async function advance(
    step: string,
    from: Extract<ImportState, { step: 'idle' | 'review' }>,
    work: (options: WriteOptions) => Promise<ImportState | null>,
  ): Promise<void> {
    if (working.current) return;
    working.current = true;
    show({ step, done: 0, total: 0 });
    try {
      setState((await task.run(work)) ?? from);
    } catch (error) {
      if (!(error instanceof InputError)) errors.report(error);
      setState({ ...from, failure: explainFailure(error, 'Something went wrong. Please try again.') });
    } finally {
      working.current = false;
    }
  }

  return {
    state,
    start: (read) =>
      void advance('Getting ready', IDLE, async ({ signal }) => {
        const draft = await read({ signal, onProgress: show });
        return draft && { step: 'review', draft };
      }),
    commit: (draft) =>
      void advance(SAVING, { step: 'review', draft }, async ({ signal }) => ({
        step: 'done',
        result: await draft.commit({ signal, onProgress: (done) => show({ step: SAVING, done, total: 1 }) }),
      })),
    cancel: task.cancel,
    reset: () => setState(IDLE),
  };
}
