import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ErrorView } from "@/components/errors/error-view";
import { ExamHistory } from "@/components/exams/exam-history";
import { ResultBreakdown } from "@/components/exams/result-breakdown";
import { ScoreCard } from "@/components/exams/score-card";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Skeleton } from "@/components/ui/skeleton";
import { type ListedExam, useExamResult, useExams } from "@/hooks/use-exams";
import { listAnsweredQuestions } from "@/lib/exams/breakdown";
import { convertToAnsweredItem } from "@/lib/exams/questions";

/** An exam that is finished, or out of time and not yet scored. */
export function ExamOutcome({ exam }: { exam: ListedExam }) {
  const { t } = useTranslation(["exams", "review"]);
  const navigation = useNavigation();
  const { data: result, error, refetch } = useExamResult(exam.id);
  const questions = result && listAnsweredQuestions(result);
  const earlierExams = useExams().filter(
    ({ courseId, startedAt }) =>
      courseId === exam.courseId && Date.parse(startedAt) < Date.parse(exam.startedAt),
  );

  function renderDetails() {
    if (questions) return <ResultBreakdown exam={exam} questions={questions} />;
    if (!error) return <Skeleton heights={[28, 160, 120]} />;
    return (
      <ErrorView title={t("result.loadFailed")} error={error} onRetry={() => void refetch()} />
    );
  }

  return (
    <Screen>
      <ScreenHeader dismissal="close" title={t("result.title")} />
      <ScreenScroll>
        {exam.scorePct === null ? (
          <Notice icon="alarm" title={t("timeUp")} message={t("result.pending")} />
        ) : (
          <ScoreCard exam={exam} scorePct={exam.scorePct} />
        )}
        {renderDetails()}
        <ExamHistory
          exams={earlierExams}
          onSelect={(examId) => navigation.navigate("Exam", { examId })}
        />
      </ScreenScroll>
      {questions && (
        <ActionBar>
          <Button
            label={t("review:answers.open")}
            onPress={() =>
              navigation.navigate("AnswerReview", {
                items: questions.map((question) => convertToAnsweredItem(exam.id, question)),
              })
            }
          />
        </ActionBar>
      )}
    </Screen>
  );
}
