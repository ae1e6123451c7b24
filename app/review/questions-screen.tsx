import { useTranslation } from "react-i18next";

import { LessonPicker } from "@/components/review/lesson-picker";
import { useRecords } from "@/hooks/use-records";
import type { LessonSummary } from "@/lib/content/types";
import type { ScreenProps } from "@/lib/navigation/routes";
import { isMistake } from "@/lib/review/review-results";

export function QuestionsScreen({ navigation }: ScreenProps<"Questions">) {
  const { t } = useTranslation("review");
  const resultsByItemId = useRecords("reviewResult");

  function describeQuestions({ questionIds }: LessonSummary) {
    const count = questionIds.length;
    const results = questionIds.flatMap((id) => resultsByItemId[id] ?? []);
    const correctCount = results.filter((result) => !isMistake(result)).length;
    return {
      subtitle:
        results.length > 0
          ? t("correctOfTotal", { correctCount, total: count })
          : t("questions.count", { count }),
      fraction: correctCount / count,
    };
  }

  function startSession({ id, questionIds }: LessonSummary): void {
    navigation.navigate("QuestionSession", {
      items: questionIds.map((itemId) => ({ lessonId: id, itemId })),
    });
  }

  return (
    <LessonPicker
      title={t("questions.title")}
      describeLesson={describeQuestions}
      onSelect={startSession}
    />
  );
}
