import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PartButton } from "@/components/tasks/part-button";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { SheetTextField } from "@/components/ui/sheet-text-field";
import { useAccountScope } from "@/hooks/data-provider";
import { useIsOnline } from "@/hooks/use-is-online";
import { describeError } from "@/lib/api/describe-error";
import type { ProblemReport } from "@/lib/review/review-actions";
import { countCodePoints } from "@/lib/text/count-code-points";

const REASONS: ProblemReport["reason"][] = ["wrongAnswer", "unclear", "typo", "other"];
const MAX_COMMENT_LENGTH = 2000;

type ReportedItem = Pick<ProblemReport, "itemId" | "contentVersion">;

interface ReportFormProps {
  comment: string;
  isSaving: boolean;
  error: Error | null;
  onChangeComment: (comment: string) => void;
  onSubmit: (reason: ProblemReport["reason"]) => void;
}

function ReportForm({ comment, isSaving, error, onChangeComment, onSubmit }: ReportFormProps) {
  const { t } = useTranslation("review");
  const [reason, setReason] = useState<ProblemReport["reason"]>();
  const isTooLong = countCodePoints(comment) > MAX_COMMENT_LENGTH;
  return (
    <View className="gap-3.5">
      <View role="radiogroup" className="gap-2">
        {REASONS.map((option) => (
          <PartButton
            key={option}
            role="radio"
            aria-checked={option === reason}
            className="min-h-11 items-center py-2"
            text={t(`report.reason.${option}`)}
            state={option === reason ? "selected" : "idle"}
            marker={
              option === reason ? (
                <Icon name="radio-button-on" color="link" />
              ) : (
                <Icon name="radio-button-off" color="muted" />
              )
            }
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      <SheetTextField
        multiline
        label={t("report.comment")}
        defaultValue={comment}
        error={isTooLong ? t("report.tooLong", { limit: MAX_COMMENT_LENGTH }) : undefined}
        onChangeText={onChangeComment}
      />
      {error && <Notice tone="error" message={describeError(error)} />}
      <Button
        label={t("report.send")}
        disabled={!reason || isTooLong}
        isLoading={isSaving}
        onPress={() => reason && onSubmit(reason)}
      />
    </View>
  );
}

/** Opens the report form. An unsent comment is kept for as long as the item is on screen. */
export function ReportProblemButton(item: ReportedItem) {
  const { t } = useTranslation("review");
  const { review } = useAccountScope();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const [comment, setComment] = useState("");
  const report = useMutation({ mutationFn: review.reportProblem, onSuccess: () => setComment("") });

  function closeSheet(): void {
    setIsOpen(false);
    report.reset();
  }

  return (
    <>
      <IconButton
        icon="flag-outline"
        color="muted"
        label={t("report.title")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("report.title")} onClose={closeSheet}>
          {report.isSuccess ? (
            <Notice
              tone="success"
              title={t("report.thanks")}
              message={t(isOnline ? "report.saved" : "report.queued")}
            />
          ) : (
            <ReportForm
              comment={comment}
              isSaving={report.isPending}
              error={report.error}
              onChangeComment={setComment}
              onSubmit={(reason) => report.mutate({ ...item, reason, comment: comment.trim() })}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
