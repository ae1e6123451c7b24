import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GlossaryProvider } from "@/components/lesson/glossary-provider";
import { LessonResolution } from "@/components/lesson/lesson-resolution";
import { LessonStatus } from "@/components/lesson/lesson-status";
import { SummaryStats } from "@/components/lesson/summary-stats";
import { ReminderOffer } from "@/components/reminders/reminder-offer";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { GradientScreen } from "@/components/ui/gradient-screen";
import { IconButton } from "@/components/ui/icon-button";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { useCatalog } from "@/hooks/use-catalog";
import { useUnclaimedCourses } from "@/hooks/use-certificates";
import { useLesson } from "@/hooks/use-lesson";
import { usePlan } from "@/hooks/use-plan";
import { useLessonProgress } from "@/hooks/use-progress";
import type { LessonSummary } from "@/lib/content/types";
import { playHaptic } from "@/lib/haptics";
import { findNextLesson, isTaskStep } from "@/lib/lesson/steps";
import type { ScreenProps } from "@/lib/navigation/routes";
import { isPlanSufficient } from "@/lib/plans/plan";

export function LessonSummaryScreen({ route, navigation }: ScreenProps<"LessonSummary">) {
  const { lessonId } = route.params;
  const { t } = useTranslation(["lesson", "certificates", "common"]);
  const result = useLesson(lessonId);
  const progress = useLessonProgress(lessonId);
  const catalog = useCatalog();
  const plan = usePlan();
  const unclaimedCourses = useUnclaimedCourses();
  useEffect(() => playHaptic("success"), []);

  if (result.status === "loading") return <GradientScreen>{null}</GradientScreen>;
  if (result.status !== "ready") return <LessonStatus lessonId={lessonId} result={result} />;

  const { resolution, scenarioId, steps } = result.lesson;
  const firstAttempts = progress?.firstAttempts ?? {};
  const missedTaskIds = steps
    .filter((step) => isTaskStep(step) && firstAttempts[step.id] === false)
    .map((step) => step.id);
  const nextLesson =
    catalog.status === "ready" ? findNextLesson(catalog.catalog, lessonId) : undefined;

  const passedCourse = unclaimedCourses.find(({ id }) => id === result.lesson.courseId);

  function openLesson({ id, requiredPlan }: LessonSummary): void {
    if (isPlanSufficient(plan, requiredPlan)) navigation.replace("Lesson", { lessonId: id });
    else navigation.navigate("Paywall", { lessonId: id });
  }

  return (
    <GlossaryProvider>
      <GradientScreen>
        <View className="items-start px-2 pt-1">
          <IconButton
            icon="close"
            color="white"
            label={t("common:close")}
            onPress={() => navigation.goBack()}
          />
        </View>
        <ScreenScroll>
          <LessonResolution resolution={resolution}>
            {progress?.finishedOn && <SummaryStats lessonId={lessonId} progress={progress} />}
            <ReminderOffer />
          </LessonResolution>
        </ScreenScroll>
        <ActionBar>
          {passedCourse ? (
            <Button
              variant="accent"
              icon="ribbon"
              label={t("certificates:claim")}
              onPress={() =>
                navigation.replace("Certificate", {
                  courseId: passedCourse.id,
                  courseTitle: passedCourse.title,
                })
              }
            />
          ) : (
            <Button
              variant="accent"
              label={t(nextLesson ? "summary.nextLesson" : "summary.done")}
              onPress={() => (nextLesson ? openLesson(nextLesson) : navigation.goBack())}
            />
          )}
          {scenarioId ? (
            <Button
              variant="translucent"
              icon="bug"
              label={t("summary.practice")}
              onPress={() => navigation.navigate("Scenario", { scenarioId })}
            />
          ) : null}
          {missedTaskIds.length > 0 && (
            <Button
              variant="translucent"
              label={t("summary.retryMissed", { count: missedTaskIds.length })}
              onPress={() =>
                navigation.replace("Lesson", { lessonId, practiceTaskIds: missedTaskIds })
              }
            />
          )}
        </ActionBar>
      </GradientScreen>
    </GlossaryProvider>
  );
}
