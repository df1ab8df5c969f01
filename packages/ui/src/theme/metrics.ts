export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = 3;

/** The least width and height of anything that can be tapped. */
export const TOUCH = 44;

/** The widest that a column of text or a form grows, and the widest that maps and grids do. */
export const MAX_WIDTH = { reading: 640, full: 1180 } as const;
