import type { Place } from '@milestones/atlas/atlas';

/** "Paris, France" for the Eiffel Tower: what lies around a place, leaving out whatever repeats its name. */
export const surroundings = ({ name, city, state, country }: Place): string =>
  [...new Set([city, state, country])].filter((part) => part && part !== name).join(', ');
