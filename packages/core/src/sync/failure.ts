import { ProblemError } from '@milestones/protocol/api/problem';
import { InputError } from '../input-error';
import type { Network } from '../ports/network';
import { UnreachableError } from './backend';

/** A sentence for the user, or null for an error that is this app's own fault. */
export async function explainFailure(error: unknown, network: Network): Promise<string | null> {
  if (error instanceof ProblemError || error instanceof InputError) return error.message;
  if (!(error instanceof UnreachableError)) return null;
  return (await network.isConnected()) ? 'The server can’t be reached.' : 'There is no connection.';
}
