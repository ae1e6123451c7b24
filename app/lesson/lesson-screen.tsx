import { GlossaryProvider } from "@/components/lesson/glossary-provider";
import { LessonPlayer } from "@/components/lesson/lesson-player";
import { LessonStatus } from "@/components/lesson/lesson-status";
import { useLesson } from "@/hooks/use-lesson";
import type { ScreenProps } from "@/lib/navigation/routes";

export function LessonScreen({ route, navigation }: ScreenProps<"Lesson">) {
  const { lessonId, stepId, practiceTaskIds } = route.params;
  const result = useLesson(lessonId);

  if (result.status !== "ready") return <LessonStatus lessonId={lessonId} result={result} />;
  return (
    <GlossaryProvider>
      <LessonPlayer
        // A link can name another step of the lesson that is open.
        key={`${lessonId}/${stepId}`}
        lesson={result.lesson}
        initialStepId={stepId}
        practiceTaskIds={practiceTaskIds}
        onFinish={() => navigation.replace("LessonSummary", { lessonId })}
      />
    </GlossaryProvider>
  );
}
