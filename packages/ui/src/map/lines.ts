import type { Bounds } from '@milestones/atlas/atlas';
import { distanceKm, type Position } from '@milestones/atlas/distance';
import { geoInterpolate } from 'd3-geo';
import { lonLat } from './bounds';

/** From one angle to another, both included, in steps of a degree or less. */
function degrees(from: number, to: number): number[] {
  const count = Math.max(1, Math.ceil(Math.abs(to - from)));
  return Array.from({ length: count + 1 }, (_, index) => from + ((to - from) * index) / count);
}

/** A parallel is no great circle, so it takes many points. One of them is the position's own. */
export const parallelThrough = ({ lat, lon }: Position): Position[] =>
  [...degrees(-180, lon), ...degrees(lon, 180).slice(1)].map((each) => ({ lat, lon: each }));

export const meridianThrough = ({ lon }: Position): Position[] => [-85, 0, 85].map((lat) => ({ lat, lon }));

/** Clockwise, as d3 winds the outside of an area, and closed. */
export const ringAround = ({ south, west, north, east }: Bounds): Position[] => [
  ...degrees(south, north).map((lat) => ({ lat, lon: west })),
  ...degrees(west, east).map((lon) => ({ lat: north, lon })),
  ...degrees(north, south).map((lat) => ({ lat, lon: east })),
  ...degrees(east, west).map((lon) => ({ lat: south, lon })),
];

const LEG_KM = 1000;

/** Adds points along long legs, which bow too far from their ends for a frame around those alone to hold them. */
export const alongGreatCircles = (stops: readonly Position[]): Position[] =>
  stops.flatMap((to, index) => {
    const from = stops[Math.max(0, index - 1)];
    const legs = Math.ceil(distanceKm(from.lat, from.lon, to.lat, to.lon) / LEG_KM);
    const between = Array.from({ length: Math.max(0, legs - 1) }, (_, leg) => {
      const [lon, lat] = geoInterpolate(lonLat(from), lonLat(to))((leg + 1) / legs);
      return { lat, lon };
    });
    return [...between, to];
  });
