import type { RegionLevel } from '@milestones/atlas/atlas';
import { useDeferredValue } from 'react';
import { useRead } from '../../state/read';
import type { Geography } from './ground';

/** Closer than this many kilometres to the point, the corners of the coarse shapes show. */
const FINE_BELOW = 5;
const NOT_YET: Geography = { shapes: [], scenery: null };

function useDetail(level: RegionLevel, detail: 'coarse' | 'fine', enabled: boolean): Geography | undefined {
  const { data } = useRead(
    ['geography', level, detail],
    async ({ shapes }) => ({
      shapes: await shapes.load(level, detail),
      scenery: level === 'country' ? await shapes.scenery(detail) : null,
    }),
    { follows: 'nothing', enabled },
  );
  return enabled ? data : undefined;
}

/** A map first appears with the coarse shapes, so that the fine ones never hold up the screen around it. */
export function useGeography(level: RegionLevel, kmPerPoint: number): Geography {
  const close = useDeferredValue(kmPerPoint < FINE_BELOW, false);
  const coarse = useDetail(level, 'coarse', true);
  return useDetail(level, 'fine', close) ?? coarse ?? NOT_YET;
}
