import type { Source } from '@milestones/protocol/fix';

export const SOURCES: Record<Source, string> = {
  tracked: 'Tracked',
  photo: 'From a photo',
  file: 'From a file',
  manual: 'Added by hand',
};
