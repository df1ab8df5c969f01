import { overlap, squareAt, type Box, type Point } from './camera';
import type { Outline } from './plane';

export type LabelRole = 'caption' | 'town' | 'region';

/** `advance` is the width of an average letter, with its spacing, as a share of the font's size. */
export const LETTERING = {
  caption: { fontSize: 15, advance: 0.54, gap: 18 },
  town: { fontSize: 12, advance: 0.5, gap: 5 },
  region: { fontSize: 9, advance: 0.82, gap: 0 },
} satisfies Record<LabelRole, { fontSize: number; advance: number; gap: number }>;

export interface Name {
  role: LabelRole;
  text: string;
  point: Point;
}

export interface Label extends Name {
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
}

export const widthOf = ({ role, text }: Omit<Name, 'point'>): number =>
  text.length * LETTERING[role].fontSize * LETTERING[role].advance;

function placesFor(name: Name): Label[] {
  const [x, y] = name.point;
  const { gap, fontSize } = LETTERING[name.role];
  if (name.role === 'region') return [{ ...name, x, y, anchor: 'middle' }];
  return [
    { ...name, x: x + gap, y, anchor: 'start' },
    { ...name, x: x - gap, y, anchor: 'end' },
    { ...name, x, y: y + gap + fontSize * 0.7, anchor: 'middle' },
    { ...name, x, y: y - gap - fontSize * 0.7, anchor: 'middle' },
  ];
}

export function boxOf(label: Label): Box {
  const width = widthOf(label);
  const half = LETTERING[label.role].fontSize * 0.7;
  const left = label.x - width * { start: 0, middle: 0.5, end: 1 }[label.anchor];
  return { left: left - 2, top: label.y - half, right: left + width + 2, bottom: label.y + half };
}

/** Towns keep this far from other lettering, or a city's suburbs would crowd out the rest of the map. */
const ELBOW_ROOM = 14;

/** Letters each name, the most important first, wherever it lies within `frame` and clear of all before it. */
export function placeLabels(names: readonly Name[], obstacles: readonly Box[], frame: Box): Label[] {
  const taken = [...obstacles];
  const isClear = (box: Box): boolean => !taken.some((other) => overlap(box, other));
  const isWithin = (box: Box): boolean =>
    box.left >= frame.left && box.right <= frame.right && box.top >= frame.top && box.bottom <= frame.bottom;

  return names.flatMap((name) => {
    if (name.role === 'town' && !isClear(squareAt(name.point, ELBOW_ROOM))) return [];
    const label = placesFor(name).find((place) => isWithin(boxOf(place)) && isClear(boxOf(place)));
    if (label) taken.push(boxOf(label), squareAt(name.point, 3));
    return label ?? [];
  });
}

/** A level stretch of land, on the plane. */
interface Clearing {
  middle: Point;
  width: number;
}

const clearings = new WeakMap<Outline, Clearing>();

/** Where a ring has most room for a name. Its centroid would not do: Norway's and Croatia's lie abroad. */
export function clearingOf(ring: Outline): Clearing {
  const known = clearings.get(ring);
  if (known) return known;
  const { points } = ring;
  let best: Clearing = { middle: [ring.left, ring.top], width: 0 };
  let bestScore = 0;
  for (const share of [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8]) {
    const y = ring.top + (ring.bottom - ring.top) * share;
    const crossings: number[] = [];
    for (let i = 0, j = points.length - 2; i < points.length; j = i, i += 2) {
      if (points[i + 1] > y === points[j + 1] > y) continue;
      crossings.push(
        points[i] + ((y - points[i + 1]) / (points[j + 1] - points[i + 1])) * (points[j] - points[i]),
      );
    }
    crossings.sort((a, b) => a - b);
    for (let i = 0; i < crossings.length; i += 2) {
      const width = crossings[i + 1] - crossings[i];
      const score = width * (1 - 1.5 * Math.abs(share - 0.5));
      if (score > bestScore) [best, bestScore] = [{ middle: [crossings[i] + width / 2, y], width }, score];
    }
  }
  clearings.set(ring, best);
  return best;
}
