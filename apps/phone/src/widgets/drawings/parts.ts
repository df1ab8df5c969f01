import type { Kind } from '@milestones/core/records/kinds';
import { COLORS, type Colors } from '@milestones/ui/theme/colors';
import type { Box, Drawing, Face, Icon, Ink, Words } from './drawing';

type BoxStyle = Omit<Box, 'type' | 'children'>;

/** The outlines of the screens' Lucide icons, which are components that a widget cannot mount. */
const ICONS: Record<Kind, Pick<Icon, 'path' | 'symbol'>> = {
  north: { path: 'M5 3h14M18 13l-6-6-6 6M12 7v14', symbol: 'arrow.up.to.line' },
  south: { path: 'M5 21h14M18 11l-6 6-6-6M12 17V3', symbol: 'arrow.down.to.line' },
  east: { path: 'M21 5v14M11 18l6-6-6-6M17 12H3', symbol: 'arrow.right.to.line' },
  west: { path: 'M3 5v14M13 18l-6-6 6-6M7 12h14', symbol: 'arrow.left.to.line' },
  highest: { path: 'M8 3l4 8 5-5 5 15H2z', symbol: 'mountain.2' },
  farthest: {
    path: 'M9 19a3 3 0 1 0-6 0 3 3 0 1 0 6 0h8.5a3.5 3.5 0 0 0 0-7h-11a3.5 3.5 0 0 1 0-7H15a3 3 0 1 0 6 0 3 3 0 1 0-6 0',
    symbol: 'point.topleft.down.curvedto.point.bottomright.up',
  },
};

export const NOT_SET = 'Not yet set';

export const FILL = { width: 'fill', height: 'fill' } as const;

export const inkOf = (pick: (colors: Colors) => string): Ink => ({
  light: pick(COLORS.light),
  dark: pick(COLORS.dark),
});

export const INK = inkOf((colors) => colors.ink);
export const MUTED = inkOf((colors) => colors.muted);

export const kindInk = (kind: Kind): Ink => inkOf((colors) => colors.kind[kind]);

/** Translucent, so that it stays apart from its ink where iOS recolours the whole widget. */
export const washOf = ({ light, dark }: Ink): Ink => ({ light: `${light}24`, dark: `${dark}2E` });

export const row = (style: BoxStyle, children: Drawing[] = []): Box => ({ type: 'row', ...style, children });

export const column = (style: BoxStyle, children: Drawing[] = []): Box => ({
  type: 'column',
  ...style,
  children,
});

export const text = (face: Words['face'], size: number, words: string, ink = INK): Words => ({
  type: 'text',
  text: face === 'label' ? words.toUpperCase() : words,
  face,
  size,
  ink,
  lines: 1,
});

export const icon = (kind: Kind, size: number): Icon => ({
  type: 'icon',
  ...ICONS[kind],
  size,
  ink: kindInk(kind),
});

export const heading = (kind: Kind, title: string): Box =>
  row({ gap: 4 }, [icon(kind, 12), text('label', 10, title, kindInk(kind))]);

/** The graduated border of a chart: a bar with every other block filled. */
export const neatline = (ink: Ink, blocks: number): Box =>
  row(
    { width: 'fill', height: 5, outline: ink },
    Array.from({ length: blocks }, (_, block) => row(block % 2 === 0 ? { ...FILL, background: ink } : FILL)),
  );

export const face = (link: string, content: Box): Face => ({
  content,
  link,
  background: inkOf((colors) => colors.surface),
});
