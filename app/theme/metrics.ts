export const SPACING = { xs: 4, sm: 8, md: 12, card: 14, gutter: 16, lg: 24 } as const;

export const RADIUS = { badge: 6, button: 10, card: 12, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const PRESSED_OPACITY = 0.72;
export const CARD_SHADOW = '0 1px 3px rgba(0, 0, 0, 0.06)';
export const CARD_EDGE_WIDTH = 3;
