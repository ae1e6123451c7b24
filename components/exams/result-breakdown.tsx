import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import type { ListedExam } from "@/hooks/use-exams";
import { useOpenLesson } from "@/hooks/use-open-lesson";
import {
  type AnsweredQuestion,
  calculateModuleScores,
  listMissedLessons,
  type ModuleScore,
} from "@/lib/exams/breakdown";
import { joinDetails } from "@/lib/text/join-details";

const MAX_SUGGESTED_LESSON_COUNT = 5;

function ModuleBar({ score, passMark }: { score: ModuleScore; passMark: number }) {
  const { t } = useTranslation("exams");
  const { title, correctCount, questionCount } = score;
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" className="shrink">
          {title}
        </Text>
        <Text variant="caption" className="shrink-0">
          {t("result.fraction", { correctCount, questionCount })}
        </Text>
      </View>
      <ProgressBar
        label={title}
        fraction={correctCount / questionCount}
        color={correctCount * 100 >= passMark * questionCount ? "success" : "primary"}
      />
    </View>
  );
}

interface ResultBreakdownProps {
  exam: ListedExam;
  questions: AnsweredQuestion[];
}

export function ResultBreakdown({ exam, questions }: ResultBreakdownProps) {
  const { t } = useTranslation("exams");
  const openLesson = useOpenLesson();
  const correctCount = questions.filter((question) => question.isCorrect).length;
  const missedLessons = exam.course ? listMissedLessons(questions, exam.course) : [];
  const suggestions = missedLessons.slice(0, MAX_SUGGESTED_LESSON_COUNT);
  return (
    <>
      <SectionHeader
        title={t("result.byModule")}
        detail={t("result.correctOfTotal", { correctCount, total: questions.length })}
      />
      <Card className="gap-4">
        {calculateModuleScores(questions).map((score) => (
          <ModuleBar key={score.id} score={score} passMark={exam.passMark} />
        ))}
      </Card>
      {suggestions.length > 0 && (
        <>
          <SectionHeader
            title={t("result.revisit")}
            detail={
              missedLessons.length > suggestions.length
                ? t("result.firstOfTotal", {
                    shownCount: suggestions.length,
                    total: missedLessons.length,
                  })
                : undefined
            }
          />
          <RowGroup>
            {suggestions.map(({ lesson, missedCount }) => (
              <Row
                key={lesson.id}
                title={lesson.topic}
                subtitle={joinDetails(t("result.missed", { count: missedCount }), lesson.title)}
                onPress={() => openLesson(lesson)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
