import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { isConnectionError } from "@/lib/api/api-error";
import { describeError } from "@/lib/api/describe-error";

interface FailureNoticeProps {
  error: Error | null;
  /** Replaces the usual text of a connection error. */
  offlineMessage?: string;
}

export function FailureNotice({ error, offlineMessage }: FailureNoticeProps) {
  const { t } = useTranslation();
  if (!error) return null;
  if (!isConnectionError(error)) return <Notice tone="error" message={describeError(error)} />;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={t("needsConnection")}
      message={offlineMessage ?? describeError(error)}
    />
  );
}
