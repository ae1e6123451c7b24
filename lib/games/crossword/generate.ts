import { type GameTerm, getWord } from "@/lib/games/terms";
import { shuffleItems } from "@/lib/tasks/shuffle";

const MAX_ROW_COUNT = 8;
const MAX_COLUMN_COUNT = 9;
const MIN_ENTRY_COUNT = 6;
const MAX_ENTRY_COUNT = 9;
const MIN_ATTEMPT_COUNT = 6;
const MAX_ATTEMPT_COUNT = 200;

export type Direction = "across" | "down";

export interface CrosswordEntry {
  term: GameTerm;
  number: number;
  direction: Direction;
  /** Row-major cell indexes, one per letter. */
  cells: number[];
}

export interface CrosswordPuzzle {
  columnCount: number;
  /** One letter per cell in row-major order, or "" for a blank cell. */
  solution: string[];
  /** The across entries, then the down entries, each by number. */
  entries: CrosswordEntry[];
}

// A layout grows from the center of a canvas that is large enough never to reach an edge.
const CANVAS_SIZE = 4 * MAX_COLUMN_COUNT;
const CANVAS_CENTER = (CANVAS_SIZE + 1) * (CANVAS_SIZE / 2);
const CANVAS_STEPS = { across: 1, down: CANVAS_SIZE };

type Placement = Omit<CrosswordEntry, "number">;
type Canvas = Map<number, string>;

const getColumn = (cell: number) => cell % CANVAS_SIZE;
const getRow = (cell: number) => (cell - getColumn(cell)) / CANVAS_SIZE;

function getBounds(cells: number[]) {
  const rows = cells.map(getRow);
  const columns = cells.map(getColumn);
  const top = Math.min(...rows);
  const left = Math.min(...columns);
  return {
    top,
    left,
    rowCount: Math.max(...rows) - top + 1,
    columnCount: Math.max(...columns) - left + 1,
  };
}

function createPlacement(term: GameTerm, start: number, direction: Direction): Placement {
  const cells = [...term.term].map((_, index) => start + index * CANVAS_STEPS[direction]);
  return { term, direction, cells };
}

/** Returns 0 if the word conflicts with a letter or would touch one without crossing it. */
function countCrossings(canvas: Canvas, word: string, start: number, direction: Direction): number {
  const step = CANVAS_STEPS[direction];
  const sideStep = CANVAS_STEPS[direction === "across" ? "down" : "across"];
  if (canvas.has(start - step) || canvas.has(start + word.length * step)) return 0;
  let crossingCount = 0;
  for (let index = 0; index < word.length; index += 1) {
    const cell = start + index * step;
    if (canvas.has(cell)) {
      // Two filled cells in a row belong to a word in the same direction.
      if (canvas.get(cell) !== word[index] || canvas.has(cell + step)) return 0;
      crossingCount += 1;
    } else if (canvas.has(cell - sideStep) || canvas.has(cell + sideStep)) {
      return 0;
    }
  }
  return crossingCount;
}

/** The placement of `term` with the most crossings that keeps the grid within its maximum size. */
function findPlacement(canvas: Canvas, term: GameTerm): Placement | undefined {
  const word = getWord(term);
  const filledCells = [...canvas.keys()];
  let bestPlacement: Placement | undefined;
  let bestCrossingCount = 0;
  for (const cell of filledCells) {
    const letter = canvas.get(cell)!;
    for (let index = word.indexOf(letter); index >= 0; index = word.indexOf(letter, index + 1)) {
      for (const direction of ["across", "down"] as const) {
        const start = cell - index * CANVAS_STEPS[direction];
        const crossingCount = countCrossings(canvas, word, start, direction);
        if (crossingCount <= bestCrossingCount) continue;
        const placement = createPlacement(term, start, direction);
        const { rowCount, columnCount } = getBounds(filledCells.concat(placement.cells));
        if (rowCount > MAX_ROW_COUNT || columnCount > MAX_COLUMN_COUNT) continue;
        bestPlacement = placement;
        bestCrossingCount = crossingCount;
      }
    }
  }
  return bestPlacement;
}

function buildLayout(terms: GameTerm[]): Placement[] {
  const canvas: Canvas = new Map();
  const placements: Placement[] = [];
  for (const term of terms) {
    const placement =
      canvas.size === 0
        ? createPlacement(term, CANVAS_CENTER, "across")
        : findPlacement(canvas, term);
    if (!placement) continue;
    placement.cells.forEach((cell, index) => canvas.set(cell, getWord(term).charAt(index)));
    placements.push(placement);
    if (placements.length === MAX_ENTRY_COUNT) break;
  }
  return placements;
}

/** Crops the canvas to the layout and numbers the entries. */
function createPuzzle(placements: Placement[]): CrosswordPuzzle {
  const { top, left, rowCount, columnCount } = getBounds(placements.flatMap(({ cells }) => cells));
  const startCells = [...new Set(placements.map(({ cells }) => cells[0]!))].sort(
    (first, second) => first - second,
  );
  const entries = placements.map(({ term, direction, cells }) => ({
    term,
    direction,
    number: startCells.indexOf(cells[0]!) + 1,
    cells: cells.map((cell) => (getRow(cell) - top) * columnCount + getColumn(cell) - left),
  }));
  entries.sort(
    (first, second) =>
      first.direction.localeCompare(second.direction) || first.number - second.number,
  );

  const solution = Array<string>(rowCount * columnCount).fill("");
  for (const { term, cells } of entries) {
    cells.forEach((cell, index) => (solution[cell] = getWord(term).charAt(index)));
  }
  return { columnCount, solution, entries };
}

/** Lays `terms` out greedily in several orders, and keeps the layout with the most entries. */
export function generateCrossword(terms: GameTerm[], seed: string): CrosswordPuzzle {
  let bestLayout: Placement[] = [];
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    if (attempt >= MIN_ATTEMPT_COUNT && bestLayout.length >= MIN_ENTRY_COUNT) break;
    const layout = buildLayout(shuffleItems(terms, `${seed}/${attempt}`));
    if (layout.length > bestLayout.length) bestLayout = layout;
  }
  return createPuzzle(bestLayout);
}
