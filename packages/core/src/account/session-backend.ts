import type { Backend } from '../sync/backend';
import type { Session } from './session';

export const sessionBackend = (session: Session, signal?: AbortSignal): Backend => ({
  push: ({ since, seen }, facts) => session.call('push', { body: { since, seen, ...facts } }, signal),
  pull: ({ since, seen }) => session.call('pull', { query: { since, seen } }, signal),
  wipe: async (repeat) => (await session.call('wipe', { body: { repeat } }, signal)).cursor,
  putThumbnail: async (photoRefId, body) =>
    (await session.call('putThumbnail', { params: { photoRefId }, body }, signal)).thumbUrl,
  // By id, and never from `thumbUrl`: a backup file could make that name any server.
  getThumbnail: (photoRefId) => session.call('getThumbnail', { params: { photoRefId } }, signal),
});
