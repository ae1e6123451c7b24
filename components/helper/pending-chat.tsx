import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ErrorView } from "@/components/errors/error-view";
import { Skeleton } from "@/components/ui/skeleton";
import { StatusView } from "@/components/ui/status-view";
import { useIsOnline } from "@/hooks/use-is-online";

/** The offline, failed or loading state of the chat, until each of `queries` has data. */
export function PendingChat({ queries }: { queries: UseQueryResult[] }) {
  const { t } = useTranslation(["helper", "common"]);
  const isOnline = useIsOnline();
  const error = queries.find((query) => query.isError)?.error;

  if (!isOnline) {
    return (
      <StatusView
        isFailure
        icon="cloud-offline"
        title={t("common:needsConnection")}
        message={t("offline")}
      />
    );
  }
  if (!error) return <Skeleton heights={[88, 44, 110]} />;
  return (
    <ErrorView
      title={t("loadFailed")}
      error={error}
      isRetrying={queries.some((query) => query.isFetching)}
      onRetry={() => queries.forEach((query) => void query.refetch())}
    />
  );
}
