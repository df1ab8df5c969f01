import { InputError } from '@milestones/core/input-error';

/** What to tell the user about a failure. Only an `InputError` has a message that was written for them. */
export function explainFailure(error: unknown, otherwise: string): string {
  if (error instanceof InputError) return error.message;
  const diskFull = /SQLITE_FULL|ENOSPC|disk is full|no space left/i.test(String(error));
  return diskFull ? 'This device is out of storage. Free some space, then try again.' : otherwise;
}

/** Runs a parser, and ties its refusal to a field of the form. */
export function inField<T>(field: string, parse: () => T): T {
  try {
    return parse();
  } catch (error) {
    throw error instanceof InputError ? new InputError(error.message, field) : error;
  }
}
