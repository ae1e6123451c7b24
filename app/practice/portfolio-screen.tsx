import { useTranslation } from "react-i18next";

import { FailureNotice } from "@/components/errors/failure-notice";
import { PendingScreen, StatusScreen } from "@/components/errors/status-screen";
import { PortfolioSummary } from "@/components/practice/portfolio-summary";
import { ReportRow } from "@/components/practice/report-row";
import { TestCaseRow } from "@/components/practice/test-case-row";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SectionHeader } from "@/components/ui/section-header";
import { StatusView } from "@/components/ui/status-view";
import { useBugReports } from "@/hooks/use-bug-reports";
import { useSharePortfolio } from "@/hooks/use-share-portfolio";
import { useTestCases } from "@/hooks/use-test-cases";
import type { ScreenProps } from "@/lib/navigation/routes";
import { isConfirmed } from "@/lib/practice/reports";

export function PortfolioScreen({ navigation }: ScreenProps<"Portfolio">) {
  const { t } = useTranslation("practice");
  const reportsQuery = useBugReports();
  const testCasesQuery = useTestCases();
  const sharePortfolio = useSharePortfolio();
  const reports = reportsQuery.data?.filter(isConfirmed);
  const testCases = testCasesQuery.data;

  if (!reports || !testCases) {
    return (
      <PendingScreen title={t("portfolio.title")} query={reports ? testCasesQuery : reportsQuery} />
    );
  }
  if (reports.length + testCases.length === 0) {
    return (
      <StatusScreen title={t("portfolio.title")}>
        <StatusView
          icon="briefcase"
          title={t("portfolio.emptyTitle")}
          message={t("portfolio.emptyMessage")}
          action={{
            label: t("portfolio.emptyAction"),
            onPress: () => navigation.popTo("Tabs", { screen: "Practice" }),
          }}
        />
      </StatusScreen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t("portfolio.title")} />
      <ScreenScroll className="gap-3.5">
        <PortfolioSummary reports={reports} testCaseCount={testCases.length} />
        {reports.length > 0 && (
          <>
            <SectionHeader title={t("portfolio.reports")} />
            <RowGroup>
              {reports.map((report) => (
                <ReportRow key={report.id} report={report} />
              ))}
            </RowGroup>
          </>
        )}
        {testCases.length > 0 && (
          <>
            <SectionHeader title={t("scenario.tabs.testCases")} />
            <RowGroup>
              {testCases.map((testCase) => (
                <TestCaseRow key={testCase.id} testCase={testCase} />
              ))}
            </RowGroup>
          </>
        )}
      </ScreenScroll>
      <ActionBar>
        <FailureNotice error={sharePortfolio.error} />
        <Button
          icon="share-outline"
          label={t("portfolio.share")}
          isLoading={sharePortfolio.isPending}
          onPress={() => sharePortfolio.mutate()}
        />
      </ActionBar>
    </Screen>
  );
}
