import {
  thumbnailPath,
  type EndpointName,
  type ENDPOINTS,
  type Input,
  type Reply,
} from '@milestones/protocol/api/endpoints';
import { ProblemError } from '@milestones/protocol/api/problem';
import type { UncheckedPush } from '@milestones/protocol/api/sync';
import { sql } from 'kysely';
import { redeemCode, sendCode } from '../auth/codes';
import { endSession, refreshSession, startSession } from '../auth/sessions';
import type { Context } from '../context';
import { spend } from '../rate-limits';
import { pull } from '../sync/pull';
import { push } from '../sync/push';
import { deleteAccount, wipe } from '../sync/wipe';
import { readThumbnail, storeThumbnail } from '../thumbnails';

type Caller<N extends EndpointName> = (typeof ENDPOINTS)[N]['signedIn'] extends true
  ? { userId: number }
  : { network: string };

type Handlers = {
  [N in EndpointName]: (
    context: Context,
    call: Caller<N> & (N extends 'push' ? { body: UncheckedPush } : Input<N>),
  ) => Promise<Reply<N>>;
};

export const HANDLERS: Handlers = {
  async health({ db }) {
    try {
      await sql`SELECT 1`.execute(db);
      return { status: 'ok' };
    } catch (cause) {
      throw new ProblemError({ code: 'unavailable', message: 'The database cannot be reached.' }, { cause });
    }
  },
  async requestCode(context, { network, body }) {
    await spend(context, 'codesByClient', network);
    await sendCode(context, body.email);
    return {};
  },
  async verifyCode(context, { network, body }) {
    await spend(context, 'guessesByClient', network);
    await redeemCode(context, body.email, body.code);
    return startSession(context, body.email);
  },
  refresh: (context, { body }) => refreshSession(context, body.refreshToken),
  async signOut(context, { body }) {
    await endSession(context, body.refreshToken);
    return {};
  },
  push: (context, { userId, body }) => push(context, userId, body),
  pull: (context, { userId, query }) => pull(context, userId, query),
  wipe: async (context, { userId, body }) => ({ cursor: await wipe(context, userId, body.repeat) }),
  async putThumbnail({ db }, { userId, params, body }) {
    await storeThumbnail(db, userId, params.photoRefId, body);
    return { thumbUrl: thumbnailPath(params.photoRefId) };
  },
  getThumbnail: ({ db }, { userId, params }) => readThumbnail(db, userId, params.photoRefId),
  async deleteAccount(context, { userId }) {
    await deleteAccount(context, userId);
    return {};
  },
};
