import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from "react-native-gesture-handler";
import Svg, { Circle, Line } from "react-native-svg";

import { getWordColor } from "@/components/games/word-search/word-colors";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/hooks/use-theme";
import { areCellsAligned, getPosition, GRID_SIZE, snapDragEnd } from "@/lib/games/word-search/grid";
import { isWordFound, listRevealedCells, type WordSearch } from "@/lib/games/word-search/moves";
import { playHaptic } from "@/lib/haptics";
import { joinDetails } from "@/lib/text/join-details";
import { applyOpacity } from "@/lib/theme/palette";

const DRAG_MIN_DISTANCE = 8;

interface Selection {
  start: number;
  end: number;
}

interface LetterGridProps {
  game: WordSearch;
  cellSize: number;
  onSelectLine: (start: number, end: number) => void;
}

/** A line is selected by a drag, or by a tap on each of its ends. */
export function LetterGrid({ game, cellSize, onSelectLine }: LetterGridProps) {
  const { t } = useTranslation("games");
  const { colors } = useTheme();
  const [selection, setSelection] = useState<Selection>();
  const [dragStart, setDragStart] = useState(0);
  const [hasDragged, setHasDragged] = useState(false);
  const gridSize = cellSize * GRID_SIZE;
  const revealedCells = game.words
    .filter((word) => !isWordFound(game, word))
    .flatMap((word) => listRevealedCells(game, word));

  function getCenter(cell: number): { x: number; y: number } {
    const { row, column } = getPosition(cell);
    return { x: (column + 0.5) * cellSize, y: (row + 0.5) * cellSize };
  }

  function getCellAt({ x, y }: PanGestureHandlerEventPayload): number {
    const getIndex = (offset: number) => Math.min(Math.floor(offset / cellSize), GRID_SIZE - 1);
    return getIndex(y) * GRID_SIZE + getIndex(x);
  }

  function getDragEnd({ x, y }: PanGestureHandlerEventPayload): number {
    const center = getCenter(dragStart);
    return snapDragEnd(dragStart, (y - center.y) / cellSize, (x - center.x) / cellSize);
  }

  function submitLine(start: number, end: number): void {
    setSelection(undefined);
    if (start !== end) onSelectLine(start, end);
  }

  function pressCell(cell: number): void {
    // The release of a drag can also arrive as a press on its first cell.
    if (hasDragged) return setHasDragged(false);
    if (selection && areCellsAligned(selection.start, cell))
      return submitLine(selection.start, cell);
    playHaptic("select");
    setSelection({ start: cell, end: cell });
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_MIN_DISTANCE)
    .onBegin((event) => {
      setDragStart(getCellAt(event));
      setHasDragged(false);
    })
    .onStart(() => setHasDragged(true))
    .onUpdate((event) => {
      const end = getDragEnd(event);
      if (selection?.start === dragStart && selection.end === end) return;
      playHaptic("select");
      setSelection({ start: dragStart, end });
    })
    .onEnd((event, isSuccessful) => {
      if (isSuccessful) submitLine(dragStart, getDragEnd(event));
      else setSelection(undefined);
    });

  function renderLine({ start, end }: Selection, color: string) {
    const [from, to] = [getCenter(start), getCenter(end)];
    const width = cellSize * 0.76;
    if (start === end) return <Circle cx={from.x} cy={from.y} r={width / 2} fill={color} />;
    return (
      <Line
        key={`${start}-${end}`}
        x1={from.x}
        y1={from.y}
        x2={to.x}
        y2={to.y}
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
      />
    );
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={{ width: gridSize, height: gridSize }}>
        <Svg aria-hidden width={gridSize} height={gridSize} style={StyleSheet.absoluteFill}>
          {game.words.map(
            (word, index) =>
              isWordFound(game, word) &&
              renderLine({ start: word.cells[0]!, end: word.cells.at(-1)! }, getWordColor(index)),
          )}
          {revealedCells.map((cell) => (
            <Circle
              key={cell}
              cx={getCenter(cell).x}
              cy={getCenter(cell).y}
              r={cellSize * 0.4}
              fill="none"
              stroke={colors.warning}
              strokeWidth={2}
            />
          ))}
          {selection && renderLine(selection, applyOpacity(colors.primary, 0.4))}
        </Svg>
        <View className="flex-row flex-wrap">
          {game.letters.map((letter, cell) => {
            const { row, column } = getPosition(cell);
            return (
              <Pressable
                key={cell}
                role="button"
                aria-label={joinDetails(
                  t("wordSearch.cell", { letter, row: row + 1, column: column + 1 }),
                  revealedCells.includes(cell) && t("tile.revealed"),
                )}
                aria-selected={selection?.start === cell}
                onPress={() => pressCell(cell)}
                className="items-center justify-center"
                style={{ width: cellSize, height: cellSize }}
              >
                <Text
                  allowFontScaling={false}
                  className="font-semibold"
                  style={{ fontSize: cellSize * 0.5, lineHeight: cellSize * 0.7 }}
                >
                  {letter}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </View>
    </GestureDetector>
  );
}
