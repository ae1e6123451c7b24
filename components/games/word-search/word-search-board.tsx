import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";

import { BoardLayout } from "@/components/games/board-layout";
import type { GameProps } from "@/components/games/game-props";
import { OutcomeBar } from "@/components/games/outcome-bar";
import { ToolBar } from "@/components/games/tool-bar";
import { ArrowKeys } from "@/components/games/word-search/arrow-keys";
import { LetterGrid } from "@/components/games/word-search/letter-grid";
import { WordList } from "@/components/games/word-search/word-list";
import { ActionBar } from "@/components/ui/action-bar";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import { useIsLandscape } from "@/hooks/use-is-landscape";
import { useLineSelection } from "@/hooks/use-line-selection";
import { useShake } from "@/hooks/use-shake";
import { isGameFinished } from "@/lib/games/game";
import { getWord } from "@/lib/games/terms";
import { describeCell } from "@/lib/games/word-search/describe-cell";
import {
  type CellRange,
  getAdjacentCell,
  GRID_SIZE,
  type Step,
} from "@/lib/games/word-search/grid";
import {
  findFirstOpenWord,
  listRevealedCells,
  revealLetter,
  selectLine,
  type WordSearch,
} from "@/lib/games/word-search/moves";
import { playHaptic } from "@/lib/haptics";
import { stripMarkdown } from "@/lib/markdown/parsers";

// Android takes a drag from near either edge of the screen as its back gesture.
const HORIZONTAL_MARGIN = Platform.OS === "android" ? 16 : 6;
const MAX_CELL_SIZE = 64;
const CENTER_CELL = Math.floor(GRID_SIZE ** 2 / 2);

/** The largest size that leaves room for the word list, under the grid or beside it. */
function useCellSize(): number {
  const { width, height } = useWindowDimensions();
  const gridSize = useIsLandscape()
    ? Math.min(width * 0.5, height * 0.76)
    : Math.min(width - 2 * HORIZONTAL_MARGIN, height * 0.54);
  return Math.min(Math.floor(gridSize / GRID_SIZE), MAX_CELL_SIZE);
}

export function WordSearchBoard({ game, onChange, onShowResult }: GameProps<WordSearch>) {
  const { t } = useTranslation("games");
  const cellSize = useCellSize();
  const isLandscape = useIsLandscape();
  const { shakeStyle, startShake } = useShake();
  const selection = useLineSelection(submitLine);
  const [cursorCell, setCursorCell] = useState<number>();
  const lastTerm = game.words.find(({ term }) => term.id === game.foundTermIds.at(-1))?.term;
  const isFinished = isGameFinished(game);
  const hasArrowKeys = cursorCell !== undefined && !isFinished;

  function submitLine({ start, end }: CellRange): void {
    const nextGame = selectLine(game, start, end);
    if (nextGame !== game) return onChange(nextGame);
    playHaptic("error");
    startShake();
    AccessibilityInfo.announceForAccessibility(t("wordSearch.noWord"));
  }

  function moveCursor(cell: number, step: Step): void {
    const nextCell = getAdjacentCell(cell, step);
    AccessibilityInfo.announceForAccessibility(describeCell(t, game, nextCell));
    setCursorCell(nextCell);
  }

  function revealNextLetter(): void {
    const word = findFirstOpenWord(game)!;
    const nextGame = revealLetter(game);
    const cell = listRevealedCells(nextGame, word).at(-1)!;
    AccessibilityInfo.announceForAccessibility(`${word.term.term}: ${describeCell(t, game, cell)}`);
    onChange(nextGame);
  }

  // The grid stays outside the scroll view, which would take over a vertical drag.
  const grid = (
    <Animated.View style={[{ alignSelf: "center" }, shakeStyle]}>
      <Card className="p-0">
        <LetterGrid
          game={game}
          cellSize={cellSize}
          selection={selection}
          cursorCell={hasArrowKeys ? cursorCell : undefined}
        />
      </Card>
    </Animated.View>
  );
  return (
    <BoardLayout grid={grid}>
      <ScreenScroll className="justify-center gap-2.5 pt-2.5">
        {(!isFinished || isLandscape) && <WordList game={game} />}
        {!lastTerm && (
          <Text variant="caption" className="text-center">
            {t("wordSearch.instructions")}
          </Text>
        )}
        {lastTerm && !isFinished && (
          <Notice
            tone="success"
            title={getWord(lastTerm)}
            message={stripMarkdown(lastTerm.definition)}
          />
        )}
      </ScreenScroll>
      {lastTerm && isFinished ? (
        <OutcomeBar
          isLast
          title={t("wordSearch.finished", { word: getWord(lastTerm) })}
          message={lastTerm.definition}
          onContinue={onShowResult}
        />
      ) : (
        <ActionBar className="pt-0">
          <View className="-mb-3">
            {hasArrowKeys && (
              <ArrowKeys
                hasStart={selection.range !== undefined}
                onMove={(step) => moveCursor(cursorCell, step)}
                onSelect={() => selection.selectCell(cursorCell)}
              />
            )}
            <ToolBar
              tools={[
                {
                  label: t(hasArrowKeys ? "wordSearch.hideArrows" : "wordSearch.showArrows"),
                  icon: "move",
                  onPress: () => setCursorCell(hasArrowKeys ? undefined : CENTER_CELL),
                },
                {
                  label: t("reveal"),
                  accessibilityLabel: t("revealLabel"),
                  icon: "bulb-outline",
                  onPress: revealNextLetter,
                },
              ]}
            />
          </View>
        </ActionBar>
      )}
    </BoardLayout>
  );
}
