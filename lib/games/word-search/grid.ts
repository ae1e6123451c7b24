/** The grid is square. A cell is a row-major index. */
export const GRID_SIZE = 9;

export const ALL_CELLS = Array.from({ length: GRID_SIZE ** 2 }, (_, cell) => cell);

/** The cells from `start` to `end`, which lie on one row, column or diagonal. */
export interface CellRange {
  start: number;
  end: number;
}

export interface Step {
  rowStep: number;
  columnStep: number;
}

/** Words read right, down, or diagonally to the right. */
export const WORD_STEPS: Step[] = [
  { rowStep: 0, columnStep: 1 },
  { rowStep: 1, columnStep: 0 },
  { rowStep: 1, columnStep: 1 },
  { rowStep: -1, columnStep: 1 },
];

export function getPosition(cell: number): { row: number; column: number } {
  return { row: Math.floor(cell / GRID_SIZE), column: cell % GRID_SIZE };
}

function isInGrid(row: number, column: number): boolean {
  return row >= 0 && row < GRID_SIZE && column >= 0 && column < GRID_SIZE;
}

/** Up to `length` cells from `start`. The line ends early at an edge. */
export function traceLine(start: number, { rowStep, columnStep }: Step, length: number): number[] {
  const cells: number[] = [];
  let { row, column } = getPosition(start);
  for (; cells.length < length && isInGrid(row, column); row += rowStep, column += columnStep) {
    cells.push(row * GRID_SIZE + column);
  }
  return cells;
}

/** The cell one `step` from `cell`, or `cell` itself at an edge. */
export function getAdjacentCell(cell: number, step: Step): number {
  return traceLine(cell, step, 2)[1] ?? cell;
}

/** Every row, column and diagonal, from edge to edge. */
export const FULL_LINES = WORD_STEPS.flatMap((step) =>
  ALL_CELLS.filter((cell) => {
    const { row, column } = getPosition(cell);
    return !isInGrid(row - step.rowStep, column - step.columnStep);
  }).map((cell) => traceLine(cell, step, GRID_SIZE)),
);

export function areCellsAligned(first: number, second: number): boolean {
  return FULL_LINES.some((line) => line.includes(first) && line.includes(second));
}

/** The last cell of a drag from `start`, snapped to the nearest of the eight directions. */
export function snapDragEnd(start: number, rowOffset: number, columnOffset: number): number {
  const angle = Math.round(Math.atan2(rowOffset, columnOffset) / (Math.PI / 4)) * (Math.PI / 4);
  const step = { rowStep: Math.round(Math.sin(angle)), columnStep: Math.round(Math.cos(angle)) };
  const stepLength = Math.hypot(step.rowStep, step.columnStep);
  const stepCount = Math.round(Math.hypot(rowOffset, columnOffset) / stepLength);
  return traceLine(start, step, stepCount + 1).at(-1) ?? start;
}
