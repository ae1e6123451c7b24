import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useActiveCards } from "@/hooks/use-cards";
import { useStreak } from "@/hooks/use-streak";
import type { LessonProgress } from "@/lib/progress/lesson-progress";
import { calculateScorePct } from "@/lib/tasks/score";

/** The figures of a finished run. */
export function SummaryStats({
  lessonId,
  progress,
}: {
  lessonId: string;
  progress: LessonProgress;
}) {
  const { t } = useTranslation("lesson");
  const streakDays = useStreak();
  const newCards = useActiveCards().filter(
    (card) => card.lessonId === lessonId && card.dueOn === null,
  );
  const bestScorePct = progress.scorePct;
  const results = Object.values(progress.firstAttempts);
  const correctCount = results.filter(Boolean).length;
  const scorePct = calculateScorePct(correctCount, results.length);
  return (
    <View className="w-full flex-row flex-wrap gap-2.5">
      <Stat value={t("summary.percent", { value: scorePct })} label={t("summary.firstTry")} />
      {bestScorePct > scorePct && (
        <Stat value={t("summary.percent", { value: bestScorePct })} label={t("summary.best")} />
      )}
      {bestScorePct <= scorePct && newCards.length === 0 && (
        <Stat
          value={t("summary.fraction", { correctCount, taskCount: results.length })}
          label={t("summary.tasks")}
        />
      )}
      <Stat value={t("summary.days", { count: streakDays })} label={t("summary.streak")} />
      {newCards.length > 0 && (
        <Stat
          value={`+${newCards.length}`}
          label={t("summary.newCards", { count: newCards.length })}
        />
      )}
    </View>
  );
}

function Stat({ value, label }: { value: string; label: string }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="min-w-[84px] flex-1 items-center gap-0.5 rounded-card bg-white/12 px-2 py-3"
    >
      <Text
        maxFontSizeMultiplier={1.5}
        className="text-center font-bold text-[20px] leading-[26px] text-white"
      >
        {value}
      </Text>
      <Text variant="caption" className="text-center text-hero-muted">
        {label}
      </Text>
    </View>
  );
}
