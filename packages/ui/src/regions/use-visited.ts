import type { RegionDays, Visit } from '@milestones/core/regions/regions';
import { rangeOfPeriod, type Period } from '@milestones/core/time/period';
import { useRead, type Read } from '../state/read';

interface Visited {
  period: Period | null;
  visits: Visit[];
  days: RegionDays[];
}

/** Of every level at once, which costs no more than one, and spares a change of level or a region's sheet the wait. */
export function useVisited(period: Period | null): Read<Visited> {
  return useRead(
    ['visited', period],
    async ({ regions }) => {
      const range = period ? rangeOfPeriod(period) : undefined;
      return { period, visits: await regions.visits(range), days: await regions.days('all', range) };
    },
    { follows: 'facts', keepPrevious: true },
  );
}
