import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DailyGameTile } from "@/components/games/daily-game-tile";
import { MetricTile } from "@/components/home/metric-tile";
import { useDueCardCount } from "@/hooks/use-cards";
import { useStreak } from "@/hooks/use-streak";

export function MetricTiles() {
  const { t } = useTranslation(["home", "cards"]);
  const navigation = useNavigation();
  const dueCardCount = useDueCardCount();
  const streak = useStreak();
  return (
    <View className="flex-row gap-2.5">
      <MetricTile
        icon="flame"
        color="amber"
        value={t("streakDays", { count: streak })}
        label={t("streak")}
        onPress={() => navigation.navigate("Tabs", { screen: "Profile" })}
      />
      <MetricTile
        icon="albums"
        color="indigo"
        value={t("cards:cardCount", { count: dueCardCount })}
        label={t("cards:dueToday")}
        onPress={() => navigation.navigate("Tabs", { screen: "Review" })}
      />
      <DailyGameTile />
    </View>
  );
}
