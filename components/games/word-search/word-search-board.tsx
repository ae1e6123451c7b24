import { useTranslation } from "react-i18next";
import { AccessibilityInfo, useWindowDimensions } from "react-native";
import Animated from "react-native-reanimated";

import type { GameProps } from "@/components/games/game-props";
import { OutcomeBar } from "@/components/games/outcome-bar";
import { ToolBar } from "@/components/games/tool-bar";
import { LetterGrid } from "@/components/games/word-search/letter-grid";
import { WordList } from "@/components/games/word-search/word-list";
import { ActionBar } from "@/components/ui/action-bar";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { useShake } from "@/hooks/use-shake";
import { isGameFinished } from "@/lib/games/game";
import { getWord } from "@/lib/games/terms";
import { getPosition, GRID_SIZE } from "@/lib/games/word-search/grid";
import {
  findFirstOpenWord,
  listRevealedCells,
  revealLetter,
  selectLine,
  type WordSearch,
} from "@/lib/games/word-search/moves";
import { playHaptic } from "@/lib/haptics";
import { stripMarkdown } from "@/lib/markdown/parsers";

const HORIZONTAL_MARGIN = 20;
const MAX_GRID_HEIGHT_RATIO = 0.46;

export function WordSearchBoard({ game, onChange, onShowResult }: GameProps<WordSearch>) {
  const { t } = useTranslation("games");
  const { width, height } = useWindowDimensions();
  const { shakeStyle, startShake } = useShake();
  const gridSize = Math.min(width - 2 * HORIZONTAL_MARGIN, height * MAX_GRID_HEIGHT_RATIO);
  const lastTerm = game.words.find(({ term }) => term.id === game.foundTermIds.at(-1))?.term;
  const isFinished = isGameFinished(game);

  function submitLine(start: number, end: number): void {
    const nextGame = selectLine(game, start, end);
    if (nextGame !== game) return onChange(nextGame);
    playHaptic("error");
    startShake();
    AccessibilityInfo.announceForAccessibility(t("wordSearch.noWord"));
  }

  function revealNextLetter(): void {
    const word = findFirstOpenWord(game)!;
    const nextGame = revealLetter(game);
    const cell = listRevealedCells(nextGame, word).at(-1)!;
    const { row, column } = getPosition(cell);
    const position = { letter: game.letters[cell], row: row + 1, column: column + 1 };
    AccessibilityInfo.announceForAccessibility(
      `${word.term.term}: ${t("wordSearch.cell", position)}`,
    );
    onChange(nextGame);
  }

  // The grid stays outside the scroll view, which would take over a vertical drag.
  return (
    <>
      <Animated.View style={[{ alignSelf: "center" }, shakeStyle]}>
        <Card className="p-1">
          <LetterGrid
            game={game}
            cellSize={Math.floor(gridSize / GRID_SIZE)}
            onSelectLine={submitLine}
          />
        </Card>
      </Animated.View>
      <ScreenScroll className="gap-2.5 pt-3">
        <WordList game={game} />
        {!lastTerm && <Notice icon="hand-left" message={t("wordSearch.instructions")} />}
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
          <ToolBar
            tools={[{ label: t("revealLabel"), icon: "bulb-outline", onPress: revealNextLetter }]}
          />
        </ActionBar>
      )}
    </>
  );
}
