import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorView } from "@/components/errors/error-view";
import { Skeleton } from "@/components/ui/skeleton";
import { StatusView } from "@/components/ui/status-view";
import { useCatalog } from "@/hooks/use-catalog";
import type { Catalog } from "@/lib/content/types";

/** Renders `children` with the catalog, or the loading, error or empty state in their place. */
export function CatalogGate({ children }: { children: (catalog: Catalog) => ReactNode }) {
  const { t } = useTranslation("course");
  const result = useCatalog();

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
  if (result.catalog.courses.length === 0) {
    return (
      <StatusView icon="book" title={t("emptyCatalog.title")} message={t("emptyCatalog.message")} />
    );
  }
  return children(result.catalog);
}
