import { useMutation } from "@tanstack/react-query";
import { useKeepAwake } from "expo-keep-awake";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Countdown } from "@/components/exams/countdown";
import { SubmitDialog } from "@/components/exams/submit-dialog";
import { type GridCell, QuestionGrid } from "@/components/review/question-grid";
import { QuestionNavigation } from "@/components/review/question-navigation";
import { QuestionView } from "@/components/review/question-view";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAccountScope } from "@/hooks/data-provider";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { ListedExam } from "@/hooks/use-exams";
import { useIsOnline } from "@/hooks/use-is-online";
import { useRecord } from "@/hooks/use-records";
import { describeError } from "@/lib/api/describe-error";
import { countAnswers, NO_ANSWERS } from "@/lib/exams/answers";
import type { AnswerEdit } from "@/lib/exams/exam-actions";
import { convertToUnmarkedTask, getQuestionSeed } from "@/lib/exams/questions";
import type { ExamAnswer } from "@/lib/exams/types";

function buildGridCell(answer: ExamAnswer | undefined): GridCell {
  return {
    status: answer?.optionId ? "answered" : "unanswered",
    isFlagged: answer?.isFlagged ?? false,
  };
}

/** A running exam. It opens at the first unanswered question. */
export function ExamPlayer({ exam }: { exam: ListedExam }) {
  const { t } = useTranslation(["exams", "review"]);
  const { exams } = useAccountScope();
  const isOnline = useIsOnline();
  const answers = useRecord("examAnswers", exam.id) ?? NO_ANSWERS;
  const cells = exam.questions.map(({ id }) => buildGridCell(answers.byQuestionId[id]));
  const firstUnansweredIndex = cells.findIndex(({ status }) => status === "unanswered");
  const [index, setIndex] = useState(Math.max(firstUnansweredIndex, 0));
  const [overlay, setOverlay] = useState<"grid" | "submit">();
  const save = useMutation({
    mutationFn: ({ questionId, ...edit }: AnswerEdit & { questionId: string }) =>
      exams.saveAnswer(exam.id, questionId, edit),
  });
  const total = exam.questions.length;
  const title = t("review:position", { position: index + 1, total });
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnnouncement(title);

  const question = exam.questions[index];
  if (!question) throw new Error(`index must be below ${total}, got ${index}`);
  const { optionId = null, isFlagged = false } = answers.byQuestionId[question.id] ?? {};
  const { answeredCount, flaggedCount } = countAnswers(answers);
  const progressLabel = t("answeredOfTotal", { answeredCount, total });

  function selectQuestion(selectedIndex: number): void {
    setIndex(selectedIndex);
    setOverlay(undefined);
  }

  return (
    <Screen>
      <ScreenHeader
        dismissal="close"
        title={title}
        trailing={
          <View className="pr-2">
            <Countdown exam={exam} />
          </View>
        }
      />
      <View className="w-full max-w-readable gap-2 self-center px-4">
        <ProgressBar fraction={answeredCount / total} label={progressLabel} />
        {!isOnline && <Text variant="caption">{t("offline")}</Text>}
        {save.error && (
          <Notice tone="error" title={t("saveFailed")} message={describeError(save.error)} />
        )}
      </View>
      <QuestionView
        seed={getQuestionSeed(exam.id, question.id)}
        task={convertToUnmarkedTask(question)}
        answer={optionId ? [optionId] : []}
        accessory={
          <IconButton
            icon={isFlagged ? "flag" : "flag-outline"}
            color={isFlagged ? "warning" : "muted"}
            label={t(isFlagged ? "removeFlag" : "addFlag")}
            onPress={() => save.mutate({ questionId: question.id, isFlagged: !isFlagged })}
          />
        }
        onChange={([chosenId]) => save.mutate({ questionId: question.id, optionId: chosenId })}
      />
      <QuestionNavigation
        index={index}
        questionCount={total}
        finalAction={{ label: t("finish"), onPress: () => setOverlay("submit") }}
        onNavigate={setIndex}
        onOpenGrid={() => setOverlay("grid")}
      />
      {overlay === "grid" && (
        <Sheet
          title={progressLabel}
          onClose={() => setOverlay((current) => (current === "grid" ? undefined : current))}
        >
          <QuestionGrid cells={cells} onSelect={selectQuestion} />
          <Button className="mt-2" label={t("submit.open")} onPress={() => setOverlay("submit")} />
        </Sheet>
      )}
      {overlay === "submit" && (
        <SubmitDialog
          examId={exam.id}
          unansweredCount={total - answeredCount}
          flaggedCount={flaggedCount}
          onCancel={() => setOverlay(undefined)}
        />
      )}
    </Screen>
  );
}
