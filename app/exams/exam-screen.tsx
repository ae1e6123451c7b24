import { useTranslation } from "react-i18next";

import { ExamOutcome } from "@/components/exams/exam-outcome";
import { ExamPlayer } from "@/components/exams/exam-player";
import { GlossaryProvider } from "@/components/lesson/glossary-provider";
import { PlusGate } from "@/components/paywall/plus-gate";
import { useAccountScope } from "@/hooks/data-provider";
import { useExams } from "@/hooks/use-exams";
import { usePolledValue } from "@/hooks/use-polled-value";
import type { ScreenProps } from "@/lib/navigation/routes";

export function ExamScreen({ route }: ScreenProps<"Exam">) {
  const { t } = useTranslation("exams");
  const { exams } = useAccountScope();
  const { examId } = route.params;
  const exam = useExams().find(({ id }) => id === examId);
  if (!exam) throw new Error(`examId must be the key of an exam record, got ${examId}`);
  const hasTimeLeft = usePolledValue(() => exams.getRemainingSeconds(exam) > 0);

  return (
    <PlusGate title={t("title")}>
      {exam.status === "running" && hasTimeLeft ? (
        <GlossaryProvider>
          <ExamPlayer exam={exam} />
        </GlossaryProvider>
      ) : (
        <ExamOutcome exam={exam} />
      )}
    </PlusGate>
  );
}
