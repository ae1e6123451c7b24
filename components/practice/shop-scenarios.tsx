import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryGate } from "@/components/errors/query-gate";
import { NextScenarioCard } from "@/components/practice/next-scenario-card";
import { ReportRow } from "@/components/practice/report-row";
import { ScenarioRow } from "@/components/practice/scenario-row";
import { RowGroup } from "@/components/ui/row-group";
import { SectionHeader } from "@/components/ui/section-header";
import { StatusView } from "@/components/ui/status-view";
import { useBugReports } from "@/hooks/use-bug-reports";
import { useScenarios } from "@/hooks/use-scenarios";
import type { Catalog } from "@/lib/content/types";
import { isAwaitingRetest } from "@/lib/practice/reports";

const MAX_RETEST_ROW_COUNT = 3;

/** `children` stand between the next steps and the list of scenarios. */
export function ShopScenarios({ catalog, children }: { catalog: Catalog; children: ReactNode }) {
  const { t } = useTranslation("practice");
  const { data: reports } = useBugReports();
  const fixedReports = reports?.filter(isAwaitingRetest) ?? [];
  return (
    <QueryGate query={useScenarios(catalog)}>
      {(allScenarios) => {
        const scenarios = allScenarios.filter((scenario) => scenario.protocol === null);
        if (scenarios.length === 0) {
          return <StatusView icon="bug" title={t("empty.title")} message={t("empty.message")} />;
        }
        return (
          <>
            <NextScenarioCard scenarios={scenarios} reports={reports} />
            {fixedReports.length > 0 && (
              <>
                <SectionHeader
                  title={t("retest.section")}
                  detail={t("retest.count", { count: fixedReports.length })}
                />
                <RowGroup>
                  {fixedReports.slice(0, MAX_RETEST_ROW_COUNT).map((report) => (
                    <ReportRow key={report.id} report={report} destination="Retest" />
                  ))}
                </RowGroup>
              </>
            )}
            {children}
            <SectionHeader title={t("shopScenarios")} />
            <RowGroup>
              {scenarios.map((scenario) => (
                <ScenarioRow key={scenario.id} scenario={scenario} reports={reports} />
              ))}
            </RowGroup>
          </>
        );
      }}
    </QueryGate>
  );
}
