import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { GAME_STYLES } from "@/components/games/game-styles";
import { MetricTile } from "@/components/home/metric-tile";
import { useGameStatuses, useNextGameType } from "@/hooks/use-games";

/** Today's game on Home. */
export function DailyGameTile() {
  const { t } = useTranslation("games");
  const navigation = useNavigation();
  const statuses = useGameStatuses();
  const gameType = useNextGameType();
  if (!gameType) {
    return (
      <MetricTile
        icon="checkmark-done"
        color="emerald"
        value={t("allDone")}
        label={t("tab")}
        onPress={() => navigation.navigate("Tabs", { screen: "Games" })}
      />
    );
  }
  return (
    <MetricTile
      icon={GAME_STYLES[gameType].icon}
      color="emerald"
      value={t(statuses[gameType].kind === "started" ? "resume" : "play")}
      label={t(`${gameType}.title`)}
      onPress={() => navigation.navigate("Game", { gameType })}
    />
  );
}
