export const TWO_COLUMN_MIN_WIDTH = 700;
export const ACTION_BAR_MIN_PADDING = 16;
/** The largest factor by which the system's font size enlarges text. */
export const MAX_FONT_SCALE = 2;
