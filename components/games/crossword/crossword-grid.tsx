import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { LetterTile, type TileAppearance } from "@/components/games/letter-tile";
import { Text } from "@/components/ui/text";
import { type Crossword, getActiveEntry, isCellSolved } from "@/lib/games/crossword/moves";
import { isGameFinished } from "@/lib/games/game";
import { joinDetails } from "@/lib/text/join-details";
import { mergeClasses } from "@/lib/theme/merge-classes";

const CELL_GAP = 2;
const MIN_CELL_PITCH = 26;
const MAX_CELL_PITCH = 64;
const HORIZONTAL_MARGIN = 4;

interface CrosswordGridProps {
  game: Crossword;
  onSelectCell: (cell: number) => void;
}

function getAppearance(game: Crossword, cell: number): TileAppearance {
  if (game.wrongCells.includes(cell)) return "wrong";
  if (cell === game.cursorCell && !isGameFinished(game)) return "filled";
  if (isCellSolved(game, cell)) return "solved";
  if (game.revealedCells.includes(cell)) return "revealed";
  return getActiveEntry(game).cells.includes(cell) ? "highlighted" : "plain";
}

interface CellProps {
  cell: number;
  allEntries: Crossword["entries"];
  letter: string;
  appearance: TileAppearance;
  isSelected: boolean;
  size: number;
  onSelectCell: (cell: number) => void;
}

const Cell = memo(function Cell(props: CellProps) {
  const { cell, allEntries, letter, appearance, isSelected, size, onSelectCell } = props;
  const { t } = useTranslation("games");
  const entries = allEntries.filter(({ cells }) => cells.includes(cell));
  const number = entries.find(({ cells }) => cells[0] === cell)?.number;
  const positions = entries.map((entry) =>
    t("crossword.cell", {
      entry: t(`crossword.${entry.direction}`, { number: entry.number }),
      position: entry.cells.indexOf(cell) + 1,
    }),
  );
  const state =
    appearance === "wrong" || appearance === "solved" || appearance === "revealed"
      ? t(`tile.${appearance}`)
      : false;
  return (
    <LetterTile
      letter={letter}
      label={joinDetails(...positions, letter || t("tile.empty"), state)}
      aria-selected={isSelected}
      size={size}
      appearance={appearance}
      className={mergeClasses(appearance === "wrong" && isSelected && "border-[3px]")}
      onPress={() => onSelectCell(cell)}
    >
      <Text
        allowFontScaling={false}
        className={mergeClasses(
          "absolute font-semibold",
          appearance === "filled" ? "text-white" : "text-muted",
        )}
        style={{
          left: size * 0.07,
          top: size * 0.02,
          fontSize: Math.max(size * 0.24, 8),
          lineHeight: Math.max(size * 0.3, 9),
        }}
      >
        {number}
      </Text>
    </LetterTile>
  );
});

/** Fits the grid into the free space, and scrolls where large text leaves too little. */
export function CrosswordGrid({ game, onSelectCell }: CrosswordGridProps) {
  const { width, height } = useWindowDimensions();
  const [availableSize, setAvailableSize] = useState({ width, height: height / 2 });
  const { columnCount, solution } = game;
  const rowCount = solution.length / columnCount;
  const pitch = Math.floor(
    Math.min(
      (availableSize.width - 2 * HORIZONTAL_MARGIN) / columnCount,
      Math.max(availableSize.height / rowCount, MIN_CELL_PITCH),
      MAX_CELL_PITCH,
    ),
  );
  return (
    <ScrollView
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, alignItems: "center", justifyContent: "center" }}
      onLayout={(event) => setAvailableSize(event.nativeEvent.layout)}
    >
      <View style={{ width: pitch * columnCount, height: pitch * rowCount }}>
        {solution.map((letter, cell) =>
          letter ? (
            <View
              key={cell}
              className="absolute"
              style={{
                top: Math.floor(cell / columnCount) * pitch + CELL_GAP / 2,
                left: (cell % columnCount) * pitch + CELL_GAP / 2,
              }}
            >
              <Cell
                cell={cell}
                allEntries={game.entries}
                letter={game.letters[cell] ?? ""}
                appearance={getAppearance(game, cell)}
                isSelected={cell === game.cursorCell}
                size={pitch - CELL_GAP}
                onSelectCell={onSelectCell}
              />
            </View>
          ) : null,
        )}
      </View>
    </ScrollView>
  );
}
