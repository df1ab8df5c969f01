import type { RegionLevel } from '@milestones/atlas/atlas';
import { useRead } from '../state/read';
import { useColors } from '../theme/theme';
import type { MapDot } from './scene';
import { smallRegions } from './small-regions';

/** A dot for each region of a level that is too small to see from afar, the filled ones last and so on top. */
export function useRegionDots(level: RegionLevel, fills: ReadonlyMap<string, string>): MapDot[] {
  const { map } = useColors();
  const { data = [] } = useRead(
    ['small regions', level],
    async ({ atlas, shapes }) => smallRegions(atlas.regions.list(level), await shapes.load(level, 'coarse')),
    { follows: 'nothing' },
  );
  return data
    .map(({ region, widthKm }) => {
      const color = fills.get(region.code);
      const look = color
        ? { color, rim: map.visitedBorder, radius: 4.5 }
        : { color: map.land, rim: map.coast, radius: 2.5 };
      return { id: region.code, position: region, standsForKm: widthKm, ...look };
    })
    .sort((a, b) => a.radius - b.radius);
}
