import { useTranslation } from "react-i18next";

import { StatusView } from "@/components/ui/status-view";
import { isConnectionError } from "@/lib/api/api-error";
import { describeError } from "@/lib/api/describe-error";

interface ErrorViewProps {
  /** What failed. A connection error is titled "Needs connection" instead. */
  title: string;
  error: Error;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function ErrorView({ title, error, isRetrying, onRetry }: ErrorViewProps) {
  const { t } = useTranslation();
  const needsConnection = isConnectionError(error);
  return (
    <StatusView
      isFailure
      icon={needsConnection ? "cloud-offline" : "alert"}
      title={needsConnection ? t("needsConnection") : title}
      message={describeError(error)}
      action={{ label: t("retry"), isLoading: isRetrying, onPress: onRetry }}
    />
  );
}
