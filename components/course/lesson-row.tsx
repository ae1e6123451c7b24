import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useOpenLesson } from "@/hooks/use-open-lesson";
import { usePlan } from "@/hooks/use-plan";
import { useLessonProgress } from "@/hooks/use-progress";
import type { LessonSummary } from "@/lib/content/types";
import { getRunPosition } from "@/lib/courses/course-progress";
import { isPlanSufficient } from "@/lib/plans/plan";
import { joinDetails } from "@/lib/text/join-details";

interface LessonRowProps {
  lesson: LessonSummary;
  /** Marks a completed lesson whose score is too low, in place of its check mark. */
  needsRetake?: boolean;
}

export function LessonRow({ lesson, needsRetake = false }: LessonRowProps) {
  const { t } = useTranslation("course");
  const openLesson = useOpenLesson();
  const progress = useLessonProgress(lesson.id);
  const isLocked = !isPlanSufficient(usePlan(), lesson.requiredPlan);
  const position = getRunPosition(lesson, progress);
  const isCompleted = progress?.completed ?? false;

  if (position && !isLocked) {
    return (
      <Row
        isHighlighted
        title={lesson.title}
        subtitle={joinDetails(lesson.topic, t("minutesLeft", { count: position.remainingMinutes }))}
        statusLabel={t("status.started")}
        leading={
          <ProgressRing fraction={position.fraction}>
            <Icon name="play" size={14} color="link" />
          </ProgressRing>
        }
        trailing={<Badge label={t("resume")} />}
        onPress={() => openLesson(lesson)}
      />
    );
  }

  return (
    <Row
      title={lesson.title}
      subtitle={joinDetails(
        lesson.topic,
        isCompleted
          ? t("percent", { value: progress?.scorePct })
          : t("minutes", { count: lesson.minutes }),
      )}
      statusLabel={joinDetails(
        isCompleted && t("status.completed"),
        isLocked && t("status.locked"),
      )}
      leading={
        needsRetake ? (
          <IconTile icon="refresh" color="amber" size={40} />
        ) : (
          <ProgressRing fraction={isCompleted ? 1 : 0}>
            {isCompleted ? (
              <Icon name="checkmark" size={18} color="success" />
            ) : (
              <Text
                variant="caption"
                maxFontSizeMultiplier={1.3}
                className="font-bold text-foreground"
              >
                {lesson.order}
              </Text>
            )}
          </ProgressRing>
        )
      }
      trailing={isLocked ? <Icon name="lock-closed" size={18} color="muted" /> : null}
      onPress={() => openLesson(lesson)}
    />
  );
}
