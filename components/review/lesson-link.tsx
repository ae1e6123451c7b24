import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useOpenLesson } from "@/hooks/use-open-lesson";
import { usePlan } from "@/hooks/use-plan";
import type { LessonSummary } from "@/lib/content/types";
import { isPlanSufficient } from "@/lib/plans/plan";
import { joinDetails } from "@/lib/text/join-details";

interface LessonLinkProps {
  lesson: LessonSummary;
  label: string;
  stepId?: string;
}

/** A line of text that opens a lesson, or the paywall if the lesson is locked. */
export function LessonLink({ lesson, label, stepId }: LessonLinkProps) {
  const { t } = useTranslation("course");
  const openLesson = useOpenLesson();
  const isLocked = !isPlanSufficient(usePlan(), lesson.requiredPlan);
  return (
    <Pressable
      role="link"
      aria-label={joinDetails(label, isLocked && t("status.locked"))}
      onPress={() => openLesson(lesson, stepId)}
      className="min-h-11 shrink flex-row items-center gap-1 py-1.5 active:opacity-60"
    >
      <Text variant="caption" className="shrink font-semibold text-link">
        {label}
      </Text>
      <Icon name={isLocked ? "lock-closed" : "chevron-forward"} size={14} color="link" />
    </Pressable>
  );
}
