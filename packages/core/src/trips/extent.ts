import { distanceKm, type Position } from '@milestones/atlas/distance';
import { bestOf, type Span } from '../replay/spans';

/** The middle of the box around a span's fixes, and its diagonal. */
export function extentOf(span: Span): Position & { acrossKm: number } {
  const [north, east] = [bestOf(span, 'north'), bestOf(span, 'east')];
  const [south, west] = [-bestOf(span, 'south'), -bestOf(span, 'west')];
  // A box over ±180° has its middle on the other side of the Earth.
  const lon = east - west > 180 ? span.lon : (east + west) / 2;
  return { lat: (north + south) / 2, lon, acrossKm: distanceKm(north, east, south, west) };
}
