import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { GamePlayer } from "@/components/games/game-player";
import { GameResultView } from "@/components/games/game-result-view";
import { PoolGate } from "@/components/games/pool-gate";
import { ResumePrompt } from "@/components/games/resume-prompt";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { useAccountScope } from "@/hooks/data-provider";
import { useGameStatuses } from "@/hooks/use-games";
import { useToday } from "@/hooks/use-today";
import { createGame, type DatedGame } from "@/lib/games/game";
import type { GameType } from "@/lib/games/schedule";
import { type GamePool, selectPool } from "@/lib/games/terms";
import type { ScreenProps } from "@/lib/navigation/routes";

function DailyGame({ type, pool }: { type: GameType; pool: GamePool }) {
  const { t } = useTranslation("games");
  const today = useToday();
  const currentStatus = useGameStatuses()[type];
  // Later changes of status come from the player itself or from midnight, and must not replace it.
  const [status] = useState(currentStatus);
  const createTodaysGame = () => ({ date: today, game: createGame(pool.terms, type, today) });
  const [activeGame, setActiveGame] = useState<DatedGame | undefined>(() => {
    if (status.kind === "new") return createTodaysGame();
    const isStartedToday = status.kind === "started" && status.savedGame.date === today;
    return isStartedToday ? status.savedGame : undefined;
  });

  if (activeGame) return <GamePlayer initialGame={activeGame} />;
  return (
    <>
      <ScreenHeader title={t(`${type}.title`)} />
      {status.kind === "finished" && <GameResultView result={status.result} />}
      {status.kind === "started" && (
        <ResumePrompt
          savedGame={status.savedGame}
          onResume={() => setActiveGame(status.savedGame)}
          onStartToday={() => setActiveGame(createTodaysGame())}
        />
      )}
    </>
  );
}

export function GameScreen({ route }: ScreenProps<"Game">) {
  const { t } = useTranslation("games");
  const { gameType } = route.params;
  const pools = useStore(useAccountScope().games.state, (state) => state.pools);
  const pool = selectPool(pools ?? [], useToday());
  return (
    <Screen>
      {pool ? (
        <DailyGame key={gameType} type={gameType} pool={pool} />
      ) : (
        <>
          <ScreenHeader title={t(`${gameType}.title`)} />
          <ScreenScroll>
            <PoolGate />
          </ScreenScroll>
        </>
      )}
    </Screen>
  );
}
