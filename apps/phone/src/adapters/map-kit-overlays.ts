import type { NativeArea } from '@milestones/ui/map/map-view';
import type { LatLng } from 'react-native-maps';

/** Each overlay is a native view that every tap is tested against, and the world has well over a thousand islands. */
export const MAX_OVERLAYS = 400;
/** Mercator has no poles. */
const MAX_LATITUDE = 85;
/** Just inside the antimeridian, so that a point on a cut stays on its own side. */
const MAX_LONGITUDE = 179.9999;
/** No edge spans more, or it could be taken the other way round the Earth. */
const MAX_EDGE = 90;

export interface Overlay {
  key: string;
  area: NativeArea;
  coordinates: LatLng[];
  holes: LatLng[][];
}

const within = (value: number, limit: number): number => Math.max(-limit, Math.min(limit, value));

function toRing(ring: number[][]): LatLng[] {
  return ring.flatMap(([lon, lat], index) => {
    const [fromLon, fromLat] = ring[Math.max(0, index - 1)];
    const steps = Math.max(1, Math.ceil(Math.abs(lon - fromLon) / MAX_EDGE));
    return Array.from({ length: steps }, (_, step) => {
      const left = 1 - (step + 1) / steps;
      return {
        latitude: within(lat - (lat - fromLat) * left, MAX_LATITUDE),
        longitude: within(lon - (lon - fromLon) * left, MAX_LONGITUDE),
      };
    });
  });
}

/** In square degrees at the equator, which is enough to rank by. */
function sizeOf(ring: number[][]): number {
  const twice = ring
    .slice(1)
    .reduce((sum, [lon, lat], index) => sum + ring[index][0] * lat - lon * ring[index][1], 0);
  return Math.abs(twice / 2) * Math.cos((within(ring[0][1], MAX_LATITUDE) * Math.PI) / 180);
}

/** Every area's mainland, then as many islands as there is room for, the largest first. */
export function toOverlays(areas: readonly NativeArea[]): Overlay[] {
  const largestFirst = (a: { size: number }, b: { size: number }): number => b.size - a.size;
  const pieces = areas.map((area) =>
    area.geometry.coordinates
      .map((rings, index) => ({ key: `${area.code} ${index}`, area, rings, size: sizeOf(rings[0]) }))
      .sort(largestFirst),
  );
  const mainlands = pieces.flatMap((own) => own.slice(0, 1));
  const islands = pieces.flatMap((own) => own.slice(1)).sort(largestFirst);
  return [...mainlands, ...islands].slice(0, MAX_OVERLAYS).map(({ key, area, rings }) => {
    const [coordinates, ...holes] = rings.map(toRing);
    return { key, area, coordinates, holes };
  });
}
