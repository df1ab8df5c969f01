import { isProblem, type Problem } from '@milestones/protocol/api/problem';
import { FACTS_VERSION } from '@milestones/protocol/api/sync';
import type { Ledger } from '../ledger/ledger';
import { deleteExpiredSupersededWrites } from '../ledger/superseded-writes';
import type { Clock } from '../ports/clock';
import type { Thumbnails } from '../ports/thumbnails';
import { inChunks } from '../storage/bulk';
import type { Backend } from './backend';
import { FROM_THE_START, readLink, updateLink, type Link } from './link';
import { pullAll } from './pull';
import { pushAll } from './push';
import { hasQueuedImportedFixes, requeueAll } from './queue';
import { headsOf } from './receipts';
import {
  downloadThumbnails,
  thumbnailsToDownload,
  thumbnailsToUpload,
  uploadThumbnails,
} from './thumbnail-queue';
import { followWipe } from './wipe';

export interface Exchange {
  ledger: Ledger;
  backend: Backend;
  thumbnails: Thumbnails;
  clock: Clock;
  onPushed: (rows: number) => void;
  onPage: (restoring: Link['restoring']) => void;
  /** The facts are level, and only thumbnails are left. */
  onLevel: () => void;
}

const THUMBNAILS_AT_ONCE = 6;
/** A repeated wipe takes two. More than a few would be a server that contradicts itself. */
const MAX_RECOVERIES = 4;

async function exchangeFacts({ ledger, backend, onPushed, onPage }: Exchange): Promise<void> {
  const link = await readLink(ledger.db);
  const updated = link.factsVersion !== FACTS_VERSION;
  if (updated) await ledger.db.transaction().execute((db) => updateLink(db, FROM_THE_START));
  // A full pull runs first because it dequeues the fixes that the server already has.
  const isRestoring = updated || link.restoring !== null;
  // Pushing an imported fix overwrites its origin on the server, so the device must pull and record that origin first.
  const pullsFirst = isRestoring || (await hasQueuedImportedFixes(ledger.db));
  if (pullsFirst) await pullAll(ledger, backend, onPage);
  const knowsServerHead = (await pushAll(ledger.db, backend, onPushed)) || pullsFirst;
  const { since, seen } = await readLink(ledger.db);
  if (!knowsServerHead || since !== seen) await pullAll(ledger, backend, onPage);
}

async function exchangeThumbnails(exchange: Exchange): Promise<void> {
  const { ledger, backend, thumbnails, onPushed } = exchange;
  const held = await thumbnails.list();
  for (const [find, transfer] of [
    [thumbnailsToUpload, uploadThumbnails],
    [thumbnailsToDownload, downloadThumbnails],
  ] as const) {
    for (const refs of inChunks(await find(ledger.db, held), THUMBNAILS_AT_ONCE)) {
      await transfer(exchange, refs);
      // A record set meanwhile does not wait behind the other photos.
      await pushAll(ledger.db, backend, onPushed);
    }
  }
}

async function recover({ ledger, backend }: Exchange, problem: Problem, askedAt: number): Promise<void> {
  if (problem.code === 'wiped') return followWipe(ledger, problem, askedAt);
  if (problem.code === 'restored') {
    return ledger.db.transaction().execute(async (db) => {
      await requeueAll(db);
      await updateLink(db, { ...FROM_THE_START, seen: problem.cursor });
    });
  }
  const head = headsOf(await readLink(ledger.db)).at(0);
  if (head) await backend.wipe(head);
}

/** Brings the device and the server level. It can be cut off at any point and run again. */
export async function runExchange(given: Exchange): Promise<void> {
  const { ledger, backend, clock } = given;
  // For each failure, when its own request left: others may have left since.
  const askedAt = new Map<unknown, number>();
  const ask = <T>(request: () => Promise<T>): Promise<T> => {
    const now = clock.now();
    return request().catch((error: unknown) => {
      askedAt.set(error, now);
      throw error;
    });
  };
  const exchange: Exchange = {
    ...given,
    backend: {
      ...backend,
      push: (position, facts) => ask(() => backend.push(position, facts)),
      pull: (position) => ask(() => backend.pull(position)),
    },
  };

  for (let recoveries = 0; ; recoveries++) {
    try {
      await exchangeFacts(exchange);
      exchange.onLevel();
      await exchangeThumbnails(exchange);
      break;
    } catch (error) {
      if (!isProblem(error, 'wiped', 'restored', 'wipe_lost') || recoveries === MAX_RECOVERIES) throw error;
      await recover(exchange, error.problem, askedAt.get(error) ?? clock.now());
    }
  }
  await ledger.db.transaction().execute(async (db) => {
    await updateLink(db, { lastSyncedAt: clock.now() });
    await deleteExpiredSupersededWrites(db, clock.now());
  });
}
