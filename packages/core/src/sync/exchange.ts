import { isProblem, type Problem } from '@milestones/protocol/api/problem';
import type { Ledger } from '../ledger/ledger';
import type { Clock } from '../ports/clock';
import type { Thumbnails } from '../ports/thumbnails';
import { inChunks } from '../storage/bulk';
import type { Backend } from './backend';
import { FROM_THE_START, readLink, updateLink, type Link } from './link';
import { pullAll } from './pull';
import { pushAll } from './push';
import { requeueAll } from './queue';
import { forgetOldWrites } from './recent-writes';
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
}

const THUMBNAILS_AT_ONCE = 6;
/** A repeated wipe takes two. More than a few would be a server that contradicts itself. */
const MAX_RECOVERIES = 4;

async function exchangeFacts({ ledger, backend, onPushed, onPage }: Exchange): Promise<void> {
  // A whole pull goes first: it takes out of the queue all that the server turns out to have.
  const restoring = (await readLink(ledger.db)).restoring !== null;
  if (restoring) await pullAll(ledger, backend, onPage);
  const heard = (await pushAll(ledger.db, backend, onPushed)) || restoring;
  const { since, seen } = await readLink(ledger.db);
  if (!heard || since !== seen) await pullAll(ledger, backend, onPage);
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
  const { seen } = await readLink(ledger.db);
  if (seen) await backend.wipe(seen);
}

/** Brings the device and the server level. It can be cut off at any point and run again. */
export async function runExchange(given: Exchange): Promise<void> {
  const { ledger, backend, clock } = given;
  let askedAt = 0;
  const ask = <T>(request: () => T): T => {
    askedAt = clock.now();
    return request();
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
      await exchangeThumbnails(exchange);
      break;
    } catch (error) {
      if (!isProblem(error, 'wiped', 'restored', 'wipe_lost') || recoveries === MAX_RECOVERIES) throw error;
      await recover(exchange, error.problem, askedAt);
    }
  }
  await ledger.db.transaction().execute(async (db) => {
    await updateLink(db, { lastSyncedAt: clock.now() });
    await forgetOldWrites(db, clock.now());
  });
}
