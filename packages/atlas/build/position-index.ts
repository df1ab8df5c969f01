import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Position } from '../src/distance';

/** The items nearest to a position, nearest first. */
export type Near<Item> = (
  position: Position,
  count: number,
  withinKm?: number,
  accept?: (item: Item) => boolean,
) => Item[];

export function indexPositions<Item extends Position>(items: Item[]): Near<Item> {
  const index = new KDBush(items.length, 16);
  for (const { lat, lon } of items) index.add(lon, lat);
  index.finish();
  return ({ lat, lon }, count, withinKm, accept) =>
    around(index, lon, lat, count, withinKm, accept && ((id: number) => accept(items[id]))).map(
      (id: number) => items[id],
    );
}
