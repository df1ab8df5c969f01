import { createProvided } from './provided';

export interface Layout {
  /** Of the app's container, which in a split view or the preview is not the window. */
  width: number;
  height: number;
  /** There is room for two columns. */
  wide: boolean;
  fontScale: number;
  /** The text is so large that it needs the room that decoration and columns would take. */
  largeText: boolean;
}

export function layoutOf(width: number, height: number, fontScale: number): Layout {
  return { width, height, fontScale, wide: width >= 700, largeText: fontScale > 1.25 };
}

export const [LayoutContext, useLayout] = createProvided<Layout>('The layout');
