import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useSubmitExam } from "@/hooks/use-exams";
import { isConnectionError } from "@/lib/api/api-error";
import { describeError } from "@/lib/api/describe-error";

interface SubmitDialogProps {
  examId: string;
  unansweredCount: number;
  flaggedCount: number;
  onCancel: () => void;
}

export function SubmitDialog({
  examId,
  unansweredCount,
  flaggedCount,
  onCancel,
}: SubmitDialogProps) {
  const { t } = useTranslation(["exams", "common"]);
  const { error, isPending, mutate } = useSubmitExam(examId);

  function getTexts(): { title: string; message: string } {
    if (isConnectionError(error)) {
      return { title: t("common:needsConnection"), message: t("submit.offline") };
    }
    if (error) return { title: t("submit.failed"), message: describeError(error) };
    const sentences = [
      t("submit.unanswered", { count: unansweredCount }),
      flaggedCount > 0 && t("submit.flagged", { count: flaggedCount }),
      t("submit.final"),
    ];
    return { title: t("submit.title"), message: sentences.filter(Boolean).join(" ") };
  }

  return (
    <ConfirmDialog
      isOpen
      {...getTexts()}
      confirmation={{
        label: error ? t("common:retry") : t("submit.confirm"),
        isLoading: isPending,
        onPress: () => mutate(),
      }}
      onCancel={onCancel}
    />
  );
}
