import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, useWindowDimensions, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { BoardLayout } from "@/components/games/board-layout";
import { ClueBar } from "@/components/games/crossword/clue-bar";
import { ClueList } from "@/components/games/crossword/clue-list";
import { CrosswordGrid } from "@/components/games/crossword/crossword-grid";
import { LetterKeyboard } from "@/components/games/crossword/letter-keyboard";
import type { GameProps } from "@/components/games/game-props";
import { OutcomeBar } from "@/components/games/outcome-bar";
import { ToolBar } from "@/components/games/tool-bar";
import { ActionBar } from "@/components/ui/action-bar";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Sheet } from "@/components/ui/sheet";
import { useIsLandscape } from "@/hooks/use-is-landscape";
import {
  checkLetters,
  type Crossword,
  deleteLetter,
  getActiveEntry,
  isEntrySolved,
  revealLetter,
  selectAdjacentEntry,
  selectCell,
  selectEntry,
  typeLetter,
} from "@/lib/games/crossword/moves";
import { isGameFinished } from "@/lib/games/game";
import { playHaptic } from "@/lib/haptics";

/** A landscape window of this height has room for the clues above the keyboard. */
const MIN_CLUE_LIST_HEIGHT = 600;

export function CrosswordBoard({ game, onChange, onShowResult }: GameProps<Crossword>) {
  const { t } = useTranslation("games");
  const { height } = useWindowDimensions();
  const hasClueList = useIsLandscape() && height >= MIN_CLUE_LIST_HEIGHT;
  const [isClueSheetOpen, setIsClueSheetOpen] = useState(false);
  const [checkedLetters, setCheckedLetters] = useState<string[]>();
  const isCheckPassed = checkedLetters === game.letters && game.wrongCells.length === 0;

  // The cells and the keyboard are memoized, so their callbacks must keep their identity.
  const pressCell = useLatestCallback((cell: number) => onChange(selectCell(game, cell)));
  const removeLetter = useLatestCallback(() => onChange(deleteLetter(game)));
  const enterLetter = useLatestCallback((letter: string) => {
    const nextGame = typeLetter(game, letter);
    const solvedEntry = game.entries.find(
      (entry) => isEntrySolved(nextGame, entry) && !isEntrySolved(game, entry),
    );
    if (solvedEntry) {
      const message = t("crossword.solvedWord", { word: solvedEntry.term.term });
      AccessibilityInfo.announceForAccessibility(message);
    }
    onChange(nextGame);
  });

  function checkGrid(): void {
    const checkedGame = checkLetters(game);
    const count = checkedGame.wrongCells.length;
    playHaptic(count > 0 ? "error" : "select");
    AccessibilityInfo.announceForAccessibility(t("crossword.wrongCount", { count }));
    setCheckedLetters(game.letters);
    onChange(checkedGame);
  }

  function revealNextLetter(): void {
    const nextGame = revealLetter(game);
    const letter = game.solution[nextGame.revealedCells.at(-1)!];
    AccessibilityInfo.announceForAccessibility(t("revealedLetter", { letter }));
    onChange(nextGame);
  }

  function selectClue(entryIndex: number): void {
    setIsClueSheetOpen(false);
    onChange(selectEntry(game, entryIndex));
  }

  const cluesTool = {
    label: t("crossword.clues"),
    icon: "list",
    onPress: () => setIsClueSheetOpen(true),
  } as const;
  const clueList = <ClueList game={game} onSelectEntry={selectClue} />;
  return (
    <BoardLayout grid={<CrosswordGrid game={game} onSelectCell={pressCell} />}>
      {hasClueList && <ScreenScroll>{clueList}</ScreenScroll>}
      {isGameFinished(game) ? (
        <OutcomeBar
          isLast
          title={t("crossword.finished")}
          message={t("finishedMessage")}
          onContinue={onShowResult}
        />
      ) : (
        <ActionBar className="pt-0">
          <View>
            <ToolBar
              tools={[
                ...(hasClueList ? [] : [cluesTool]),
                {
                  label: t(isCheckPassed ? "crossword.checkPassed" : "crossword.check"),
                  icon: isCheckPassed ? "checkmark-done" : "checkmark",
                  disabled: game.letters.every((letter) => !letter),
                  onPress: checkGrid,
                },
                {
                  label: t("reveal"),
                  accessibilityLabel: t("revealLabel"),
                  icon: "bulb-outline",
                  onPress: revealNextLetter,
                },
              ]}
            />
            <ClueBar
              entry={getActiveEntry(game)}
              onStep={(step) => onChange(selectAdjacentEntry(game, step))}
              onSwitchDirection={() => onChange(selectCell(game, game.cursorCell))}
            />
          </View>
          <LetterKeyboard onType={enterLetter} onDelete={removeLetter} />
        </ActionBar>
      )}
      {isClueSheetOpen && (
        <Sheet title={t("crossword.clues")} onClose={() => setIsClueSheetOpen(false)}>
          {clueList}
        </Sheet>
      )}
    </BoardLayout>
  );
}
