import { overlap, squareAt, type Box, type Point } from './camera';
import type { Outline } from './plane';

export type LabelRole = 'caption' | 'stop' | 'town' | 'region';

/** `advance` is the width of an average letter, with its spacing, as a share of the font's size. */
export const LETTERING = {
  caption: { fontSize: 15, advance: 0.54, gap: 14 },
  stop: { fontSize: 13, advance: 0.54, gap: 6 },
  town: { fontSize: 12, advance: 0.5, gap: 3 },
  region: { fontSize: 9, advance: 0.82, gap: 0 },
} satisfies Record<LabelRole, { fontSize: number; advance: number; gap: number }>;

export interface Name {
  role: LabelRole;
  text: string;
  point: Point;
  /** Where else a region's name may go. */
  elsewhere?: Point[];
  /** From its point to its lettering, in place of its role's. */
  gap?: number;
  /** Tried above its point first, rather than beside it. */
  above?: boolean;
}

export interface Label extends Name {
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
}

export const widthOf = ({ role, text }: Pick<Name, 'role' | 'text'>): number =>
  text.length * LETTERING[role].fontSize * LETTERING[role].advance;

function placesFor(name: Name): Label[] {
  const [x, y] = name.point;
  const { fontSize } = LETTERING[name.role];
  const gap = name.gap ?? LETTERING[name.role].gap;
  if (name.role === 'region') {
    return [name.point, ...(name.elsewhere ?? [])].map((point) => ({
      ...name,
      point,
      x: point[0],
      y: point[1],
      anchor: 'middle',
    }));
  }
  const above: Label = { ...name, x, y: y - gap - fontSize * 0.7, anchor: 'middle' };
  const below: Label = { ...name, x, y: y + gap + fontSize * 0.7, anchor: 'middle' };
  const beside: Label[] = [
    { ...name, x: x + gap + 2, y, anchor: 'start' },
    { ...name, x: x - gap - 2, y, anchor: 'end' },
  ];
  if (name.role === 'town') return beside;
  return name.above ? [above, below, ...beside] : [...beside, below, above];
}

export function boxOf(label: Label): Box {
  const width = widthOf(label);
  const half = LETTERING[label.role].fontSize * 0.7;
  const left = label.x - width * { start: 0, middle: 0.5, end: 1 }[label.anchor];
  return { left: left - 2, top: label.y - half, right: left + width + 2, bottom: label.y + half };
}

const ELBOW_ROOM = 28;

/** Leaves out each town that lies close to an earlier one, or a city's suburbs would crowd out the rest of the map. */
export function withoutSuburbs(towns: readonly Name[]): Name[] {
  const kept: Name[] = [];
  for (const town of towns) {
    const [x, y] = town.point;
    if (kept.every(({ point }) => Math.hypot(point[0] - x, point[1] - y) > ELBOW_ROOM)) kept.push(town);
  }
  return kept;
}

/** Less than any lettering is high, so that none fits between two. */
const LINE_STEP = 8;

/** Small boxes all along a line on the screen. */
export function boxesAlong({ points }: Outline): Box[] {
  const boxes: Box[] = [];
  for (let i = 2; i < points.length; i += 2) {
    const [x, y, dx, dy] = [
      points[i],
      points[i + 1],
      points[i - 2] - points[i],
      points[i - 1] - points[i + 1],
    ];
    const steps = Math.ceil(Math.hypot(dx, dy) / LINE_STEP);
    for (let step = 0; step < steps; step++)
      boxes.push(squareAt([x + (dx * step) / steps, y + (dy * step) / steps], 0));
  }
  return boxes;
}

/**
 * Letters each name, the most important first, wherever it lies within `frame` and clear of all before it.
 * Only a name that the map is about will cross one of the `lines` rather than be left out.
 */
export function placeLabels(
  names: readonly Name[],
  obstacles: readonly Box[],
  frame: Box,
  lines: readonly Box[] = [],
): Label[] {
  const taken = [...obstacles];

  const isClear = (box: Box, of: readonly Box[]): boolean => !of.some((other) => overlap(box, other));
  const isWithin = (box: Box): boolean =>
    box.left >= frame.left && box.right <= frame.right && box.top >= frame.top && box.bottom <= frame.bottom;
  const fits = (place: Label): boolean => isWithin(boxOf(place)) && isClear(boxOf(place), taken);

  return names.flatMap((name) => {
    if (name.role === 'town' && !isClear(squareAt(name.point, 2), taken)) return [];
    const places = placesFor(name);
    const insists = name.role === 'caption' || name.role === 'stop';
    const label =
      places.find((place) => fits(place) && isClear(boxOf(place), lines)) ??
      (insists ? places.find(fits) : null);
    if (label) taken.push(boxOf(label), squareAt(label.point, 3));

    return label ?? [];
  });
}
