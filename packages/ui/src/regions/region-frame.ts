import type { Region, Shape } from '@milestones/atlas/atlas';
import type { MapFrame } from '../map/scene';
import { useRead } from '../state/read';

/** Enough of an outline to tell how far it reaches. */
const SAMPLES = 80;
/** An island with less than this share of the mainland's points may lie out of view, as Easter Island does. */
const MINOR = 0.2;

/** A close view of one region. */
export function regionFrame(region: Region, shapes: readonly Shape[]): MapFrame {
  const polygons = shapes.find(({ code }) => code === region.code)?.geometry.coordinates ?? [];
  const longest = Math.max(...polygons.map(([ring]) => ring.length));
  // What the cut at ±180° parts from the mainland is no island.
  const outline = polygons.flatMap(([ring]) =>
    ring.length >= longest * MINOR || ring.some(([lon]) => lon === -180) ? ring : [],
  );
  const every = Math.ceil(outline.length / SAMPLES);
  const points = outline.filter((_, index) => index % every === 0).map(([lon, lat]) => ({ lat, lon }));
  return { projection: 'globe', points: [region, ...points], spanKm: 250, room: 14 };
}

export function useRegionFrame(region: Region | null): MapFrame | null {
  const { data } = useRead(
    ['region frame', region?.level, region?.code],
    async ({ shapes }) => region && regionFrame(region, await shapes.load(region.level, 'coarse')),
    { follows: 'nothing', enabled: region !== null },
  );
  return data ?? null;
}
