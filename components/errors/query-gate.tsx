import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorView } from "@/components/errors/error-view";
import { Skeleton } from "@/components/ui/skeleton";

/** The loading or error state of a query that has no data. */
export function PendingQuery({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  if (!query.error) return <Skeleton heights={[150, 72, 72, 72]} />;
  return (
    <ErrorView title={t("loadError")} error={query.error} onRetry={() => void query.refetch()} />
  );
}

interface QueryGateProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryGate<Data>({ query, children }: QueryGateProps<Data>) {
  return query.data === undefined ? <PendingQuery query={query} /> : children(query.data);
}
