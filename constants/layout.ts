export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { card: 24, row: 22, tile: 18, control: 16, badge: 14, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

export const MAX_CONTENT_WIDTH = 640;

/** From this window width on, the cart stands beside the product grid. */
export const WIDE_LAYOUT_WIDTH = 760;
