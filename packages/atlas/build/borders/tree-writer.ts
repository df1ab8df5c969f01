import type { Area } from '../../src/atlas';
import { TILE_SIZE, TILES } from '../../src/borders-format';
import type { Ring } from '../geometry';
import { OCEAN } from './decision';
import type { Cell } from './layer';

/** Lays out the tree that borders-format.ts describes. Methods that add a node return the reference to it. */
export class TreeWriter {
  readonly words = new Array<number>(TILES * TILES).fill(~0);
  readonly areas: Area[] = [];
  private readonly areaIndexes = new Map<string, number>();

  constructor() {
    this.answer(OCEAN);
  }

  answer(area: Area): number {
    const key = `${area.country} ${area.usState} ${area.continent} ${area.timeZone}`;
    const index = this.areaIndexes.get(key) ?? this.areas.push(area) - 1;
    this.areaIndexes.set(key, index);
    return ~index;
  }

  split(quarters: number[]): number {
    if (quarters.every((quarter) => quarter === quarters[0])) return quarters[0];
    return (this.words.push(...quarters) - quarters.length) * 2;
  }

  outline(rings: Ring[], cell: Cell, inside: number, outside: number): number {
    if (inside === outside) return inside;
    const [left, bottom] = [cell.x - (cell.x % TILE_SIZE), cell.y - (cell.y % TILE_SIZE)];
    // The rings become one path. Each bridge between them is walked out and back, so its crossings cancel.
    const path = rings.flatMap((ring, index) => (index === 0 ? ring : [...ring, rings[0][0]]));
    const node = this.words.length;
    this.words.push(inside, outside, path.length);
    for (const [x, y] of path) this.words.push((Math.round(x - left) << 16) | Math.round(y - bottom));
    return node * 2 + 1;
  }

  setTile({ x, y }: Cell, reference: number): void {
    this.words[(y / TILE_SIZE) * TILES + x / TILE_SIZE] = reference;
  }
}
