import { UnreachableError, type Backend } from '@milestones/core/sync/backend';
import { thumbnailPath } from '@milestones/protocol/api/endpoints';
import { ProblemError } from '@milestones/protocol/api/problem';
import type { Facts } from '@milestones/protocol/api/sync';
import type { Fix } from '@milestones/protocol/fix';
import type { Mark } from '@milestones/protocol/marks';

/** For tests of the queue alone: it keeps what it is sent, and no other device ever writes to it. */
export interface BackendStandIn extends Backend {
  readonly pushes: Facts[];
  readonly thumbnails: Map<string, Uint8Array>;
  /** Every call so far, failed ones included. */
  readonly calls: (keyof Backend)[];
  reachable: boolean;
  /** Runs while a call is under way, and fails the call by throwing. */
  during(call: keyof Backend): unknown;
  reasonToRefuse(row: Fix | Mark): string | null;
}

export function createBackend(): BackendStandIn {
  async function answer<T>(call: keyof Backend, reply: () => T): Promise<T> {
    backend.calls.push(call);
    if (!backend.reachable) throw new UnreachableError();
    await backend.during(call);
    return reply();
  }
  const head = (): string => String(backend.pushes.length);

  const backend: BackendStandIn = {
    pushes: [],
    thumbnails: new Map(),
    calls: [],
    reachable: true,
    during: () => undefined,
    reasonToRefuse: () => null,
    push: (_, facts) =>
      answer('push', () => {
        const before = head();
        backend.pushes.push(facts);
        const refused = (['fixes', 'marks'] as const).flatMap((list) =>
          facts[list].flatMap((row, index) => {
            const reason = backend.reasonToRefuse(row);
            return reason ? [{ list, index, reason }] : [];
          }),
        );
        return { before, head: head(), refused };
      }),
    pull: () => answer('pull', () => ({ cursor: head(), head: head(), remaining: 0, fixes: [], marks: [] })),
    wipe: () => answer('wipe', head),
    putThumbnail: (id, jpeg) =>
      answer('putThumbnail', () => {
        backend.thumbnails.set(id, jpeg);
        return thumbnailPath(id);
      }),
    getThumbnail: (id) =>
      answer('getThumbnail', () => {
        const jpeg = backend.thumbnails.get(id);
        if (!jpeg) throw new ProblemError({ code: 'not_found', message: 'There is no such thumbnail.' });
        return jpeg;
      }),
  };
  return backend;
}
