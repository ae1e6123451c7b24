import type { ASTNode } from "react-native-markdown-display";

const MAX_LINES_PER_CELL = 3;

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

/** React Native has no table layout, so columns are sized from the length of their text. */
export function measureColumns(table: ASTNode): ColumnSize[] {
  const rows = table.children
    .flatMap((section) => section.children)
    .map((row) => row.children.map(getNodeText));
  return (rows[0] ?? []).map((_, columnIndex) => {
    const cells = rows.map((row) => row[columnIndex] ?? "");
    const wordLengths = cells.flatMap((cell) => cell.split(" ")).map((word) => word.length);
    const maxLength = Math.max(...cells.map((cell) => cell.length));
    return {
      minLength: Math.max(...wordLengths, Math.ceil(maxLength / MAX_LINES_PER_CELL)),
      maxLength,
    };
  });
}
