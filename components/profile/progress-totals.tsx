import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MetricTile } from "@/components/home/metric-tile";
import { useCatalog } from "@/hooks/use-catalog";
import { useAllLessonProgress } from "@/hooks/use-progress";
import { useActivityDates } from "@/hooks/use-streak";
import { listLessons, summarizeProgress } from "@/lib/courses/course-progress";

/** The learner's totals over all courses. */
export function ProgressTotals() {
  const { t } = useTranslation(["profile", "course"]);
  const catalog = useCatalog();
  const progressByLessonId = useAllLessonProgress();
  const activeDayCount = useActivityDates().length;
  if (catalog.status !== "ready") return null;

  const lessons = catalog.catalog.courses.flatMap(listLessons);
  const { completedCount, scorePct } = summarizeProgress(lessons, progressByLessonId);
  return (
    <View className="flex-row gap-2.5">
      <MetricTile
        icon="book"
        color="indigo"
        value={String(completedCount)}
        label={t("totals.lessons", { count: completedCount })}
      />
      <MetricTile
        icon="speedometer"
        color="emerald"
        value={scorePct === null ? t("totals.noScore") : t("course:percent", { value: scorePct })}
        label={t("totals.score")}
      />
      <MetricTile
        icon="calendar"
        color="sky"
        value={String(activeDayCount)}
        label={t("totals.activeDays", { count: activeDayCount })}
      />
    </View>
  );
}
