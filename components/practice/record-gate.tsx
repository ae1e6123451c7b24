import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryGate } from "@/components/errors/query-gate";
import { StatusScreen } from "@/components/errors/status-screen";
import { ScenarioGate } from "@/components/practice/scenario-gate";
import { StatusView } from "@/components/ui/status-view";
import type { Scenario } from "@/lib/content/types";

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
