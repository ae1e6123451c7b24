import { useTranslation } from "react-i18next";

import { GameCard } from "@/components/games/game-card";
import { PoolGate } from "@/components/games/pool-gate";
import { WeekSummary } from "@/components/games/week-summary";
import { Screen } from "@/components/ui/screen";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import { useGameStatuses } from "@/hooks/use-games";
import { GAME_TYPES } from "@/lib/games/schedule";

export function GamesScreen() {
  const { t } = useTranslation("games");
  const statuses = useGameStatuses();
  return (
    <Screen>
      <ScreenScroll className="gap-3 pt-4">
        <Text variant="title">{t("tab")}</Text>
        <PoolGate>
          <WeekSummary />
          {GAME_TYPES.map((type) => (
            <GameCard key={type} type={type} status={statuses[type]} />
          ))}
        </PoolGate>
      </ScreenScroll>
    </Screen>
  );
}
