import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MetricTile } from "@/components/home/metric-tile";
import { useAllLessonProgress } from "@/hooks/use-progress";
import { useStreak } from "@/hooks/use-streak";
import type { Catalog } from "@/lib/content/types";
import { listLessons, summarizeProgress } from "@/lib/courses/course-progress";

export function MetricTiles({ catalog }: { catalog: Catalog }) {
  const { t } = useTranslation(["home", "course"]);
  const streak = useStreak();
  const lessons = catalog.courses.flatMap(listLessons);
  const { completedCount, scorePct } = summarizeProgress(lessons, useAllLessonProgress());
  return (
    <View className="flex-row gap-2.5">
      <MetricTile
        icon="flame"
        color="amber"
        value={t("streakDays", { count: streak })}
        label={t("streak")}
      />
      <MetricTile
        icon="book"
        color="indigo"
        value={t("lessonCount", { count: completedCount })}
        label={t("lessonsDone")}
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
