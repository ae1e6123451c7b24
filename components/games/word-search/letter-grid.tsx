import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { GridMarks } from "@/components/games/word-search/grid-marks";
import { Text } from "@/components/ui/text";
import type { LineSelection } from "@/hooks/use-line-selection";
import { describeCell } from "@/lib/games/word-search/describe-cell";
import { type CellRange, getPosition, GRID_SIZE, snapDragEnd } from "@/lib/games/word-search/grid";
import { listOpenRevealedCells, type WordSearch } from "@/lib/games/word-search/moves";
import { joinDetails } from "@/lib/text/join-details";

const DRAG_MIN_DISTANCE = 8;

interface Point {
  x: number;
  y: number;
}

interface LetterGridProps {
  game: WordSearch;
  cellSize: number;
  selection: LineSelection;
  /** Shown while the arrow keys are in use. */
  cursorCell: number | undefined;
}

/** A line is selected by a drag, or by a tap on each of its ends. */
export function LetterGrid({ game, cellSize, selection, cursorCell }: LetterGridProps) {
  const { t } = useTranslation("games");
  const [dragStart, setDragStart] = useState(0);
  const [hasDragged, setHasDragged] = useState(false);
  const gridSize = cellSize * GRID_SIZE;
  const revealedCells = listOpenRevealedCells(game);

  function getCellAt({ x, y }: Point): number {
    const getIndex = (offset: number) => Math.min(Math.floor(offset / cellSize), GRID_SIZE - 1);
    return getIndex(y) * GRID_SIZE + getIndex(x);
  }

  function getDragRange({ x, y }: Point): CellRange {
    const { row, column } = getPosition(dragStart);
    const end = snapDragEnd(dragStart, y / cellSize - (row + 0.5), x / cellSize - (column + 0.5));
    return { start: dragStart, end };
  }

  function pressCell(cell: number): void {
    // The release of a drag can also arrive as a press on its first cell.
    if (hasDragged) setHasDragged(false);
    else selection.selectCell(cell);
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_MIN_DISTANCE)
    .onBegin((event) => {
      setDragStart(getCellAt(event));
      setHasDragged(false);
    })
    .onStart(() => setHasDragged(true))
    .onUpdate((event) => selection.previewRange(getDragRange(event)))
    .onEnd((event, isSuccessful) => {
      if (isSuccessful) selection.submitRange(getDragRange(event));
      else selection.previewRange(undefined);
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={{ width: gridSize, height: gridSize }}>
        <GridMarks
          game={game}
          cellSize={cellSize}
          selectedRange={selection.range}
          cursorCell={cursorCell}
        />
        <View className="flex-row flex-wrap">
          {game.letters.map((letter, cell) => (
            <Pressable
              key={cell}
              role="button"
              aria-label={joinDetails(
                describeCell(t, game, cell),
                revealedCells.includes(cell) && t("tile.revealed"),
              )}
              aria-selected={selection.range?.start === cell}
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
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}
