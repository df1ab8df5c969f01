import { createProvided } from './provided';

export const WIDE_FROM = 700;

export interface Layout {
  /** Of the app's container, which in a split view or the preview is not the window. */
  width: number;
  height: number;
  /** There is room for two columns. */
  wide: boolean;
  fontScale: number;
}

export const [LayoutContext, useLayout] = createProvided<Layout>('The layout');
