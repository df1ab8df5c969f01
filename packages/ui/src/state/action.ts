import { InputError } from '@milestones/core/input-error';
import { useRef, useState, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { useApp } from './app';
import { explainFailure } from './failure';
import { useToast } from './overlays';

export interface FieldError {
  error?: string | null;
  onEdit?: () => void;
  ref?: Ref<TextInput>;
}

// A refused field may be scrolled out of sight. Focus brings it back, and has a screen reader say what is wrong.
const goTo = (input: TextInput | null): void => input?.focus();

export interface Action<Args extends unknown[]> {
  /** Never rejects, and does nothing while the last run is still under way. */
  run: (...args: Args) => void;
  busy: boolean;
  /** The last run's message for one of `fields`. */
  errorOf: (field: string) => string | undefined;
  /** Props for a field, which lead to it and show that message until the user edits it. */
  field: (field: string) => FieldError;
}

/**
 * Something that the user sets off. An `InputError` about one of `fields` is kept for the form to show beside
 * that field. Any other failure shows as a toast, and is reported unless it was the user's to put right.
 */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => unknown,
  fields: readonly string[] = [],
): Action<Args> {
  const { errors } = useApp().ports;
  const toast = useToast();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<InputError | null>(null);

  async function attempt(args: Args): Promise<void> {
    running.current = true;
    setBusy(true);
    setRefusal(null);
    try {
      await work(...args);
    } catch (error) {
      if (!(error instanceof InputError)) errors.report(error);
      if (error instanceof InputError && fields.includes(error.field ?? '')) setRefusal(error);
      else toast.fail(explainFailure(error, 'That didn’t work. Please try again.'));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  const errorOf = (field: string): string | undefined =>
    refusal?.field === field ? refusal.message : undefined;
  return {
    run(...args) {
      if (!running.current) void attempt(args);
    },
    busy,
    errorOf,
    field(field) {
      const error = errorOf(field);
      return error ? { error, onEdit: () => setRefusal(null), ref: goTo } : {};
    },
  };
}
