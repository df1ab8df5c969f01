import { InputError } from '@milestones/core/input-error';

/** What to tell the user about a failure. Only an `InputError` has a message that was written for them. */
export function explainFailure(error: unknown, otherwise: string): string {
  return error instanceof InputError ? error.message : otherwise;
}

/** Runs a parser, and ties its refusal to a field of the form. */
export function inField<T>(field: string, parse: () => T): T {
  try {
    return parse();
  } catch (error) {
    throw error instanceof InputError ? new InputError(error.message, field) : error;
  }
}
