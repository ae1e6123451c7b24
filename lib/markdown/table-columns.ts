import type { ASTNode } from "react-native-markdown-display";

const MAX_LINES_PER_CELL = 3;
/** A column that is narrowed to fit keeps room for an ordinary word. */
const MIN_NARROWED_LENGTH = 11;
const WIDE_LETTER_PATTERN = /[mw]/gi;

/** Lengths in characters. */
export interface ColumnSize {
  /** The narrowest that the column gets before the table scrolls sideways. */
  minLength: number;
  /** The length at which no cell of the column wraps. */
  maxLength: number;
}

function getNodeText(node: ASTNode): string {
  return node.children.length > 0 ? node.children.map(getNodeText).join("") : node.content;
}

/** Counts "m" and "w" as 1.5 characters, so that a word such as "Scheme" fits on one line. */
function measureText(text: string): number {
  return text.length + (text.match(WIDE_LETTER_PATTERN)?.length ?? 0) / 2;
}

/** React Native has no table layout, so columns are sized from the length of their text. */
export function measureColumns(table: ASTNode): ColumnSize[] {
  const rows = table.children
    .flatMap((section) => section.children)
    .map((row) => row.children.map(getNodeText));
  return (rows[0] ?? []).map((_, columnIndex) => {
    const cells = rows.map((row) => row[columnIndex] ?? "");
    const wordLengths = cells.flatMap((cell) => cell.split(" ")).map(measureText);
    const maxLength = Math.max(...cells.map(measureText));
    return {
      minLength: Math.max(...wordLengths, Math.ceil(maxLength / MAX_LINES_PER_CELL)),
      maxLength,
    };
  });
}

/** Narrows the widest column if that alone fits the table into `availableLength` characters. */
export function fitColumns(columns: ColumnSize[], availableLength: number): ColumnSize[] {
  const minLengths = columns.map(({ minLength }) => minLength);
  const overflow = minLengths.reduce((total, length) => total + length, 0) - availableLength;
  const widestLength = Math.max(...minLengths);
  if (overflow <= 0 || widestLength - overflow < MIN_NARROWED_LENGTH) return columns;

  const widestIndex = minLengths.indexOf(widestLength);
  return columns.map((column, index) =>
    index === widestIndex ? { ...column, minLength: widestLength - overflow } : column,
  );
}
