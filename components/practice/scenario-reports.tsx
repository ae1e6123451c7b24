import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { QueryGate } from "@/components/errors/query-gate";
import { EmptyListCard } from "@/components/practice/empty-list-card";
import { ReportRow } from "@/components/practice/report-row";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/row-group";
import { useBugReports } from "@/hooks/use-bug-reports";

export function ScenarioReports({ scenarioId }: { scenarioId: string }) {
  const { t } = useTranslation("practice");
  const navigation = useNavigation();
  return (
    <>
      <QueryGate query={useBugReports()}>
        {(allReports) => {
          const reports = allReports.filter((report) => report.scenarioId === scenarioId);
          return reports.length === 0 ? (
            <EmptyListCard
              icon="bug"
              title={t("scenario.noReports.title")}
              message={t("scenario.noReports.message")}
            />
          ) : (
            <RowGroup>
              {reports.map((report) => (
                <ReportRow key={report.id} report={report} />
              ))}
            </RowGroup>
          );
        }}
      </QueryGate>
      <Button
        variant="secondary"
        size="compact"
        icon="bug-outline"
        label={t("reportForm.open")}
        onPress={() => navigation.navigate("BugReportForm", { scenarioId })}
      />
    </>
  );
}
