import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Position } from '../src/distance';

/** The items nearest to a position, nearest first. */
export type Near<Item> = (position: Position, count: number, withinKm?: number) => Item[];

export function indexPositions<Item extends Position>(items: Item[]): Near<Item> {
  const index = new KDBush(items.length, 16);
  for (const { lat, lon } of items) index.add(lon, lat);
  index.finish();
  return ({ lat, lon }, count, withinKm) => around(index, lon, lat, count, withinKm).map((id) => items[id]);
}
