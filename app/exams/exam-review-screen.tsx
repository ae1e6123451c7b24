import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type GridCell, QuestionGrid } from "@/components/exams/question-grid";
import { QuestionNavigation } from "@/components/exams/question-navigation";
import { QuestionView } from "@/components/exams/question-view";
import { GlossaryProvider } from "@/components/lesson/glossary-provider";
import { LessonLink } from "@/components/review/lesson-link";
import { ReportProblemButton } from "@/components/review/report-problem-button";
import { Badge } from "@/components/ui/badge";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Sheet } from "@/components/ui/sheet";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLessonSummary } from "@/hooks/use-lesson-summary";
import type { AnsweredQuestion } from "@/lib/exams/breakdown";
import type { ScreenProps } from "@/lib/navigation/routes";
import { convertQuestionToTask } from "@/lib/review/quiz-items";
import { markEveryOption } from "@/lib/tasks/marks";

const STATUS_TONES = { correct: "success", incorrect: "error", unanswered: "warning" } as const;

function getStatus({ chosenOptionId, isCorrect }: AnsweredQuestion): keyof typeof STATUS_TONES {
  if (chosenOptionId === null) return "unanswered";
  return isCorrect ? "correct" : "incorrect";
}

function buildGridCell(question: AnsweredQuestion): GridCell {
  return { status: getStatus(question), isFlagged: question.isFlagged };
}

export function ExamReviewScreen({ navigation, route }: ScreenProps<"ExamReview">) {
  const { t } = useTranslation("exams");
  const { examId, questions } = route.params;
  const [index, setIndex] = useState(0);
  const [isGridOpen, setIsGridOpen] = useState(false);
  const total = questions.length;
  const question = questions[index];
  if (!question) throw new Error(`index must be below ${total}, got ${index}`);
  const { id, itemId, contentVersion, chosenOptionId } = question;
  const lesson = useLessonSummary(question.lessonId);
  const task = convertQuestionToTask(question);
  const status = getStatus(question);
  const title = t("position", { position: index + 1, total });
  useAnnouncement(`${title}. ${t(`grid.${status}`)}`);

  function selectQuestion(selectedIndex: number): void {
    setIndex(selectedIndex);
    setIsGridOpen(false);
  }

  return (
    <GlossaryProvider>
      <Screen>
        <ScreenHeader
          title={title}
          trailing={
            <ReportProblemButton key={id} itemId={itemId} contentVersion={contentVersion} />
          }
        />
        <QuestionView
          examId={examId}
          questionId={id}
          task={task}
          chosenOptionId={chosenOptionId}
          marks={markEveryOption(task, chosenOptionId ? [chosenOptionId] : [])}
          accessory={
            <View className="p-2.5">
              <Badge tone={STATUS_TONES[status]} label={t(`grid.${status}`)} />
            </View>
          }
        >
          {lesson && (
            <LessonLink lesson={lesson} label={t("review.lesson", { topic: lesson.topic })} />
          )}
        </QuestionView>
        <QuestionNavigation
          index={index}
          questionCount={total}
          finalAction={{ label: t("review.done"), onPress: () => navigation.goBack() }}
          onNavigate={setIndex}
          onOpenGrid={() => setIsGridOpen(true)}
        />
        {isGridOpen && (
          <Sheet title={t("grid.title")} onClose={() => setIsGridOpen(false)}>
            <QuestionGrid cells={questions.map(buildGridCell)} onSelect={selectQuestion} />
          </Sheet>
        )}
      </Screen>
    </GlossaryProvider>
  );
}
