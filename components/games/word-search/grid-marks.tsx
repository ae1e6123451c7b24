import { StyleSheet } from "react-native";
import Svg, { Circle, Line, Rect } from "react-native-svg";

import { getWordColor } from "@/components/games/word-search/word-colors";
import { useTheme } from "@/hooks/use-theme";
import { type CellRange, getPosition, GRID_SIZE } from "@/lib/games/word-search/grid";
import { isWordFound, listOpenRevealedCells, type WordSearch } from "@/lib/games/word-search/moves";
import { applyOpacity } from "@/lib/theme/palette";

interface GridMarksProps {
  game: WordSearch;
  cellSize: number;
  selectedRange: CellRange | undefined;
  cursorCell: number | undefined;
}

/** The found words, revealed letters, selection and cursor, drawn behind the letters. */
export function GridMarks({ game, cellSize, selectedRange, cursorCell }: GridMarksProps) {
  const { colors } = useTheme();
  const gridSize = cellSize * GRID_SIZE;

  function getCenter(cell: number): { cx: number; cy: number } {
    const { row, column } = getPosition(cell);
    return { cx: (column + 0.5) * cellSize, cy: (row + 0.5) * cellSize };
  }

  function renderRange({ start, end }: CellRange, color: string) {
    const [from, to] = [getCenter(start), getCenter(end)];
    const width = cellSize * 0.76;
    if (start === end) return <Circle {...from} r={width / 2} fill={color} />;
    return (
      <Line
        key={`${start}-${end}`}
        x1={from.cx}
        y1={from.cy}
        x2={to.cx}
        y2={to.cy}
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
      />
    );
  }

  function renderCursor(cell: number) {
    const { cx, cy } = getCenter(cell);
    const size = cellSize - 4;
    return (
      <Rect
        x={cx - size / 2}
        y={cy - size / 2}
        width={size}
        height={size}
        rx={size * 0.3}
        fill="none"
        stroke={colors.link}
        strokeWidth={2.5}
      />
    );
  }

  return (
    <Svg aria-hidden width={gridSize} height={gridSize} style={StyleSheet.absoluteFill}>
      {game.words.map(
        (word, index) =>
          isWordFound(game, word) &&
          renderRange({ start: word.cells[0]!, end: word.cells.at(-1)! }, getWordColor(index)),
      )}
      {listOpenRevealedCells(game).map((cell) => (
        <Circle
          key={cell}
          {...getCenter(cell)}
          r={cellSize * 0.4}
          fill="none"
          stroke={colors.warning}
          strokeWidth={2}
        />
      ))}
      {selectedRange && renderRange(selectedRange, applyOpacity(colors.primary, 0.4))}
      {cursorCell !== undefined && renderCursor(cursorCell)}
    </Svg>
  );
}
