import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MetricTile } from "@/components/home/metric-tile";
import { useDueCardCount } from "@/hooks/use-cards";
import { useAllLessonProgress } from "@/hooks/use-progress";
import { useStreak } from "@/hooks/use-streak";
import type { Catalog } from "@/lib/content/types";
import { listLessons, summarizeProgress } from "@/lib/courses/course-progress";

export function MetricTiles({ catalog }: { catalog: Catalog }) {
  const { t } = useTranslation(["home", "course", "cards"]);
  const navigation = useNavigation();
  const dueCardCount = useDueCardCount();
  const streak = useStreak();
  const lessons = catalog.courses.flatMap(listLessons);
  const { scorePct } = summarizeProgress(lessons, useAllLessonProgress());
  return (
    <View className="flex-row gap-2.5">
      <MetricTile
        icon="flame"
        color="amber"
        value={t("streakDays", { count: streak })}
        label={t("streak")}
      />
      <MetricTile
        icon="albums"
        color="indigo"
        value={t("cards:cardCount", { count: dueCardCount })}
        label={t("cards:dueToday")}
        onPress={() => navigation.navigate("Tabs", { screen: "Review" })}
      />
      <MetricTile
        icon="trophy"
        color="emerald"
        value={scorePct === null ? t("noScore") : t("course:percent", { value: scorePct })}
        label={t("score")}
      />
    </View>
  );
}
