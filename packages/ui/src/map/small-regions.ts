import type { Bounds, Region, Shape } from '@milestones/atlas/atlas';
import { KM_PER_DEGREE } from '@milestones/atlas/distance';

/** About the size of Fiji's main island. A state's map opens closer than the world's, and so shows smaller ones. */
const SMALL_KM = { country: 140, us_state: 75, continent: 0 };

function widthOf({ south, west, north, east }: Bounds): number {
  return (
    Math.sqrt((north - south) * (east - west) * Math.cos(((south + north) * Math.PI) / 360)) * KM_PER_DEGREE
  );
}

/** The regions whose largest piece of land is too small to see when their map opens, or that have no shape at all. */
export function smallRegions(
  regions: readonly Region[],
  shapes: readonly Shape[],
): { region: Region; widthKm: number }[] {
  const widths = new Map(
    shapes.map(({ code, parts }) => [code, Math.max(0, ...parts.map(({ bounds }) => widthOf(bounds)))]),
  );
  return regions
    .map((region) => ({ region, widthKm: widths.get(region.code) ?? 0 }))
    .filter(({ region, widthKm }) => widthKm < SMALL_KM[region.level]);
}
