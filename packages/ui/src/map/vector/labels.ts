import { overlap, squareAt, type Box, type Point } from './camera';

export type LabelRole = 'caption' | 'town' | 'region';

/** `advance` is the width of an average letter, with its spacing, as a share of the font's size. */
export const LETTERING = {
  caption: { fontSize: 15, advance: 0.54, gap: 14 },
  town: { fontSize: 12, advance: 0.5, gap: 3 },
  region: { fontSize: 9, advance: 0.82, gap: 0 },
} satisfies Record<LabelRole, { fontSize: number; advance: number; gap: number }>;

export interface Name {
  role: LabelRole;
  text: string;
  point: Point;
  /** Where else a region's name may go. */
  elsewhere?: Point[];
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
  const { gap, fontSize } = LETTERING[name.role];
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

/** Letters each name, the most important first, wherever it lies within `frame` and clear of all before it. */
export function placeLabels(names: readonly Name[], obstacles: readonly Box[], frame: Box): Label[] {
  const taken = [...obstacles];

  const isClear = (box: Box): boolean => !taken.some((other) => overlap(box, other));
  const isWithin = (box: Box): boolean =>
    box.left >= frame.left && box.right <= frame.right && box.top >= frame.top && box.bottom <= frame.bottom;

  return names.flatMap((name) => {
    if (name.role === 'town' && !isClear(squareAt(name.point, 2))) return [];
    const label = placesFor(name).find((place) => isWithin(boxOf(place)) && isClear(boxOf(place)));
    if (label) taken.push(boxOf(label), squareAt(label.point, 3));

    return label ?? [];
  });
}
