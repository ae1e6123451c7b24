import { type ComponentType, Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorView } from "@/components/errors/error-view";
import { Skeleton } from "@/components/ui/skeleton";
import { StatusView } from "@/components/ui/status-view";
import { useCatalog } from "@/hooks/use-catalog";
import type { Catalog } from "@/lib/content/types";

interface CatalogGateProps {
  children: (catalog: Catalog) => ReactNode;
  /** Wraps the other states, for `children` that bring their own scroll view. */
  StatusContainer?: ComponentType<{ children: ReactNode }>;
}

function CatalogStatus({ result }: { result: ReturnType<typeof useCatalog> }) {
  const { t } = useTranslation("course");
  if (result.status === "loading") return <Skeleton heights={[190, 104, 72, 72]} />;
  if (result.status === "error") {
    const { error, isRetrying } = result;
    return (
      <ErrorView
        title={t("catalogError")}
        error={error}
        isRetrying={isRetrying}
        onRetry={() => result.retry()}
      />
    );
  }
  return (
    <StatusView icon="book" title={t("emptyCatalog.title")} message={t("emptyCatalog.message")} />
  );
}

/** Renders `children` with the catalog, or the loading, error or empty state in their place. */
export function CatalogGate({ children, StatusContainer = Fragment }: CatalogGateProps) {
  const result = useCatalog();
  if (result.status === "ready" && result.catalog.courses.length > 0) {
    return children(result.catalog);
  }
  return (
    <StatusContainer>
      <CatalogStatus result={result} />
    </StatusContainer>
  );
}
