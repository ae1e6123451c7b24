import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { CatalogGate } from "@/components/course/catalog-gate";
import { ErrorView } from "@/components/errors/error-view";
import { Skeleton } from "@/components/ui/skeleton";
import { StatusView } from "@/components/ui/status-view";
import { useAccountScope } from "@/hooks/data-provider";

/** Renders `children` once a pool is on the device, or the loading, error or empty state. */
export function PoolGate({ children }: { children?: ReactNode }) {
  const { t } = useTranslation("games");
  const { games } = useAccountScope();
  const pools = useStore(games.state, (state) => state.pools);
  const error = useStore(games.state, (state) => state.error);
  const retry = useMutation({ mutationFn: games.refresh });

  function renderState(): ReactNode {
    if (pools?.length) return children;
    if (pools) {
      return (
        <StatusView icon="extension-puzzle" title={t("empty.title")} message={t("empty.message")} />
      );
    }
    if (error) {
      return (
        <ErrorView
          title={t("loadFailed")}
          error={error}
          isRetrying={retry.isPending}
          onRetry={() => retry.mutate()}
        />
      );
    }
    return <Skeleton heights={[150, 104, 104, 104]} />;
  }

  return <CatalogGate>{renderState}</CatalogGate>;
}
