import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AnagramsBoard } from "@/components/games/anagrams/anagrams-board";
import { CrosswordBoard } from "@/components/games/crossword/crossword-board";
import type { GameProps } from "@/components/games/game-props";
import { GameResultView } from "@/components/games/game-result-view";
import { QuizBoard } from "@/components/games/quiz-board";
import { WordSearchBoard } from "@/components/games/word-search/word-search-board";
import { SaveFailure } from "@/components/lesson/save-failure";
import { Badge } from "@/components/ui/badge";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useAccountScope } from "@/hooks/data-provider";
import { useSaveQueue } from "@/hooks/use-save-queue";
import { countWords, type DatedGame, type Game, listWordProgress } from "@/lib/games/game";
import { createResult } from "@/lib/games/results";
import { playHaptic } from "@/lib/haptics";

function Board({ game, ...props }: GameProps<Game>) {
  switch (game.type) {
    case "crossword":
      return <CrosswordBoard game={game} {...props} />;
    case "wordSearch":
      return <WordSearchBoard game={game} {...props} />;
    case "anagrams":
      return <AnagramsBoard game={game} {...props} />;
    case "quiz":
      return <QuizBoard game={game} {...props} />;
  }
}

/** Plays one game to its result. It keeps its date past midnight, and saves every move. */
export function GamePlayer({ initialGame }: { initialGame: DatedGame }) {
  const { t } = useTranslation("games");
  const { games } = useAccountScope();
  const saves = useSaveQueue();
  const [game, setGame] = useState(initialGame.game);
  const [isResultShown, setIsResultShown] = useState(false);
  const { date } = initialGame;

  function changeGame(nextGame: Game): void {
    const previousWords = listWordProgress(game);
    const finishedWord = listWordProgress(nextGame).find(
      ({ status }, index) => status !== "open" && previousWords[index]?.status === "open",
    );
    if (finishedWord?.status === "scored") playHaptic("success");
    setGame(nextGame);
    saves.enqueueSave(() => games.saveGame({ date, game: nextGame }));
  }

  return (
    <>
      <ScreenHeader
        title={t(`${game.type}.title`)}
        trailing={
          !isResultShown && (
            <View className="pr-2">
              <Badge icon="checkmark" label={t("progress", countWords(game))} />
            </View>
          )
        }
      />
      {saves.hasFailed && <SaveFailure onRetry={saves.retrySaves} />}
      {isResultShown ? (
        <GameResultView result={createResult({ date, game })} />
      ) : (
        <Board game={game} onChange={changeGame} onShowResult={() => setIsResultShown(true)} />
      )}
    </>
  );
}
