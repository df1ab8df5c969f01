import { InputError } from '@milestones/core/input-error';

/** What to tell the user about a failure. Only an `InputError` has a message that was written for them. */
export function explainFailure(error: unknown, otherwise: string): string {
  if (error instanceof InputError) return error.message;
  const diskFull = /SQLITE_FULL|ENOSPC|disk is full|no space left/i.test(String(error));
  return diskFull ? 'This device is out of storage. Free some space, then try again.' : otherwise;
}
