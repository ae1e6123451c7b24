import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorView } from "@/components/errors/error-view";
import { QueryGate } from "@/components/practice/query-gate";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Skeleton } from "@/components/ui/skeleton";
import { StatusView } from "@/components/ui/status-view";
import { useContentDocument } from "@/hooks/use-content-document";
import type { Scenario } from "@/lib/content/types";

export function StatusScreen({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScroll>{children}</ScreenScroll>
    </Screen>
  );
}

interface ScenarioGateProps {
  scenarioId: string;
  children: (scenario: Scenario) => ReactNode;
}

/** Renders a screen with its scenario, or a loading, locked or error screen in its place. */
export function ScenarioGate({ scenarioId, children }: ScenarioGateProps) {
  const { t } = useTranslation("practice");
  const navigation = useNavigation();
  const result = useContentDocument("scenario", scenarioId);
  if (result.status === "ready") return children(result.document);
  return (
    <StatusScreen>
      {result.status === "loading" && <Skeleton heights={[190, 48, 72, 72]} />}
      {result.status === "unavailable" && (
        <ErrorView title={t("loadError")} error={result.error} onRetry={() => result.retry()} />
      )}
      {result.status === "locked" && (
        <StatusView
          icon="lock-closed"
          title={t("locked.title")}
          message={t("locked.message")}
          action={{
            label: t("locked.action"),
            onPress: () =>
              navigation.navigate("Paywall", {
                feature: { title: t("locked.feature"), requiredPlan: "plus" },
              }),
          }}
        />
      )}
    </StatusScreen>
  );
}

interface RecordGateProps<Item> {
  query: UseQueryResult<Item[]>;
  id: string;
  children: (record: Item, scenario: Scenario) => ReactNode;
}

/** Renders a screen with one report or test case of `query`, and its scenario. */
export function RecordGate<Item extends { id: string; scenarioId: string }>({
  query,
  id,
  children,
}: RecordGateProps<Item>) {
  const { t } = useTranslation("practice");
  const record = query.data?.find((item) => item.id === id);
  if (record) {
    return (
      <ScenarioGate scenarioId={record.scenarioId}>
        {(scenario) => children(record, scenario)}
      </ScenarioGate>
    );
  }
  return (
    <StatusScreen>
      <QueryGate query={query}>
        {() => (
          <StatusView icon="trash" title={t("deleted.title")} message={t("deleted.message")} />
        )}
      </QueryGate>
    </StatusScreen>
  );
}
