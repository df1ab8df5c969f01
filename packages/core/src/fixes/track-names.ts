/** The name of a track that the user added says when, which is all that a dismissal needs to know of a fix's origin. */
import type { Stamp } from '@milestones/protocol/stamp';

const BY_HAND = 'hand:';
const IMPORTED = 'in:';

/** A place added by hand is a track of its own. */
export const handTrack = (stamp: Stamp): string => BY_HAND + stamp;

/** An import takes one stamp, for its tracks and for the dismissals of what was left unticked. */
export const importTrack = (stamp: Stamp, device: number | ''): string => `${IMPORTED}${stamp}:${device}`;

export const isFromImport = (track: string, stamp: Stamp): boolean =>
  track.startsWith(importTrack(stamp, ''));

export const isAddedByHandAfterImport = (track: string, importedTrack: string): boolean =>
  track.startsWith(BY_HAND) && track.slice(BY_HAND.length) > importedTrack.slice(IMPORTED.length);

/**
 * A deletion covers every track but a place added by hand after it. A skipped candidate covers only its own import
 * and later ones, so that unticking never takes away what was in the history before.
 */
export const coversTrack = (
  { stamp, skipped }: { stamp: Stamp; skipped: boolean },
  track: string,
): boolean =>
  skipped
    ? track.startsWith(IMPORTED) && track >= importTrack(stamp, '')
    : !(track.startsWith(BY_HAND) && track > handTrack(stamp));
