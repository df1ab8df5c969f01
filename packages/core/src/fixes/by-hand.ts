import type { Stamp } from '@milestones/protocol/stamp';

const PREFIX = 'hand:';

/** A place added by hand is a track of its own, named for when it was added. */
export const handTrack = (stamp: Stamp): string => PREFIX + stamp;

/** No dismissal covers a place that the user added by hand after it. */
export const isAddedByHandAfter = (track: string, stamp: Stamp): boolean =>
  track.startsWith(PREFIX) && track > handTrack(stamp);
