export const TWO_COLUMN_MIN_WIDTH = 700;
