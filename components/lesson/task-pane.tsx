import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NoteButton } from "@/components/notes/note-button";
import { ReportProblemButton } from "@/components/review/report-problem-button";
import { TaskPlayer } from "@/components/tasks/task-player";
import { Badge } from "@/components/ui/badge";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { StatusView } from "@/components/ui/status-view";
import type { LessonSession } from "@/hooks/use-lesson-session";
import type { Lesson } from "@/lib/content/types";
import { isTaskStep } from "@/lib/lesson/steps";

/** The current task, or a preview of the tasks while the learner is still on the theory. */
export function TaskPane({ lesson, session }: { lesson: Lesson; session: LessonSession }) {
  const { t } = useTranslation("lesson");
  const { steps, stepIndex, isScored, isLastStep } = session;
  const step = steps[stepIndex];

  if (step?.kind !== "task") {
    const skipAction = { label: t("skipToTasks"), onPress: session.skipToTasks };
    return (
      <ScreenScroll>
        <StatusView
          icon="flashlight"
          title={t("tasksPreview.title", { count: steps.filter(isTaskStep).length })}
          message={t("tasksPreview.message")}
          action={isScored ? { variant: "secondary", ...skipAction } : undefined}
        />
      </ScreenScroll>
    );
  }
  return (
    <>
      {!isScored && (
        <View className="w-full max-w-readable flex-row self-center px-4 pt-2">
          <Badge icon="barbell" label={t("unscored")} />
        </View>
      )}
      <TaskPlayer
        key={step.id}
        task={step.task}
        taskId={step.id}
        seed={`${session.seed}:${step.id}`}
        nextAction={{ label: t(isLastStep ? "finish" : "continue"), onPress: session.advance }}
        accessory={
          <>
            <ReportProblemButton itemId={step.id} contentVersion={lesson.version} />
            <NoteButton lessonId={lesson.id} stepId={step.id} stepTitle={lesson.topic} />
          </>
        }
        onCheck={(answer) => session.recordAttempt(step.id, answer)}
      />
    </>
  );
}
