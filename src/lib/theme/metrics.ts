export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { chip: 8, field: 10, button: 12, card: 14, panel: 20 } as const;
export const MIN_TOUCH_TARGET = 44;
/** The width to which a single column of content is limited on a tablet. */
export const MAX_COLUMN_WIDTH = 640;
