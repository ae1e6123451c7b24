import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { HeroCard } from "@/components/ui/hero-card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { useOpenLesson } from "@/hooks/use-open-lesson";
import { usePlan } from "@/hooks/use-plan";
import { useAllLessonProgress } from "@/hooks/use-progress";
import type { Catalog } from "@/lib/content/types";
import { getRunPosition } from "@/lib/courses/course-progress";
import { suggestLesson } from "@/lib/courses/suggest-lesson";
import { isPlanSufficient } from "@/lib/plans/plan";
import { joinDetails } from "@/lib/text/join-details";

export function ContinueCard({ catalog }: { catalog: Catalog }) {
  const { t } = useTranslation(["home", "course"]);
  const plan = usePlan();
  const progressByLessonId = useAllLessonProgress();
  const openLesson = useOpenLesson();
  const lesson = suggestLesson(catalog, progressByLessonId, plan);

  if (!lesson) {
    return (
      <HeroCard
        overline={t("continue.finishedOverline")}
        title={t("continue.finishedTitle")}
        detail={t("continue.finishedBody")}
      />
    );
  }

  const isOpen = isPlanSufficient(plan, lesson.requiredPlan);
  const position = getRunPosition(lesson, progressByLessonId[lesson.id]);
  if (position && isOpen) {
    return (
      <HeroCard
        overline={t("continue.resumeOverline", { ...position })}
        title={lesson.title}
        detail={joinDetails(
          lesson.topic,
          t("course:minutesLeft", { count: position.remainingMinutes }),
        )}
      >
        <View className="flex-row items-center gap-4">
          <ProgressBar
            className="flex-1"
            color="accent"
            fraction={position.fraction}
            label={t("continue.progress")}
          />
          <Button
            variant="inverse"
            size="compact"
            icon="play"
            label={t("continue.resume")}
            onPress={() => openLesson(lesson)}
          />
        </View>
      </HeroCard>
    );
  }

  const isFirstLesson = Object.keys(progressByLessonId).length === 0;
  return (
    <HeroCard
      overline={t(isFirstLesson ? "continue.firstOverline" : "continue.nextOverline")}
      title={lesson.title}
      detail={joinDetails(lesson.topic, t("course:minutes", { count: lesson.minutes }))}
    >
      <Button
        variant="inverse"
        size="compact"
        icon={isOpen ? "play" : "lock-closed"}
        label={t(isOpen ? "continue.start" : "continue.unlock")}
        onPress={() => openLesson(lesson)}
      />
    </HeroCard>
  );
}
