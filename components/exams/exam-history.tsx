import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { SectionHeader } from "@/components/ui/section-header";
import { type ListedExam, useExamResult } from "@/hooks/use-exams";
import { joinDetails } from "@/lib/text/join-details";
import { formatTimeOfDay } from "@/lib/time/format-time-of-day";

function ExamRow({ exam, onPress }: { exam: ListedExam; onPress: () => void }) {
  const { t } = useTranslation("exams");
  const { id, course, startedAt, scorePct, passMark } = exam;
  // Reading an overdue exam makes the server score it without waiting for the expiry job.
  useExamResult(id, { isEnabled: scorePct === null });
  const isPassed = scorePct !== null && scorePct >= passMark;
  const label = scorePct === null ? t("timeUp") : t("percent", { value: scorePct });
  return (
    <Row
      title={course?.title ?? t("title")}
      subtitle={joinDetails(
        dayjs(startedAt).format("MMM D, YYYY"),
        formatTimeOfDay(new Date(startedAt)),
      )}
      statusLabel={isPassed ? `${label}, ${t("result.passed")}` : label}
      trailing={
        isPassed ? (
          <Badge tone="success" icon="checkmark" label={label} />
        ) : (
          <Badge tone="warning" label={label} />
        )
      }
      onPress={onPress}
    />
  );
}

interface ExamHistoryProps {
  /** Exams that are finished or out of time. */
  exams: ListedExam[];
  onSelect: (examId: string) => void;
}

export function ExamHistory({ exams, onSelect }: ExamHistoryProps) {
  const { t } = useTranslation("exams");
  if (exams.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("history")} />
      <RowGroup>
        {exams.map((exam) => (
          <ExamRow key={exam.id} exam={exam} onPress={() => onSelect(exam.id)} />
        ))}
      </RowGroup>
    </>
  );
}
