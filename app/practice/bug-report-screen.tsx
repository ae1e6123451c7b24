import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FailureNotice } from "@/components/errors/failure-notice";
import { DeleteButton } from "@/components/practice/delete-button";
import { FeedbackList } from "@/components/practice/feedback-list";
import { FieldList } from "@/components/practice/field-list";
import { ModelReportSheet } from "@/components/practice/model-report-sheet";
import { OutcomeCard } from "@/components/practice/outcome-card";
import { RecordGate } from "@/components/practice/record-gate";
import { ScenarioProgress } from "@/components/practice/scenario-progress";
import { REPORT_STATUS_TILES } from "@/components/practice/status-tiles";
import { ActionBar } from "@/components/ui/action-bar";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SectionHeader } from "@/components/ui/section-header";
import { useBugReports, useDeleteBugReport } from "@/hooks/use-bug-reports";
import { useOpenWorkspace } from "@/hooks/use-open-workspace";
import type { Scenario } from "@/lib/content/types";
import type { ScreenProps } from "@/lib/navigation/routes";
import { isAwaitingRetest, isConfirmed } from "@/lib/practice/reports";
import type { BugReport } from "@/lib/practice/types";

function ReportReview({ report, scenario }: { report: BugReport; scenario: Scenario }) {
  const { t } = useTranslation("practice");
  const navigation = useNavigation();
  const openWorkspace = useOpenWorkspace(scenario);
  const deleteReport = useDeleteBugReport(report.id);
  const [isModelShown, setIsModelShown] = useState(false);
  const { outcome, reason, defect } = report.review;

  function editReport(): void {
    const { id, scenarioId, title, steps, expected, actual, severity, environment } = report;
    const initialValues = { title, steps, expected, actual, severity, environment };
    navigation.navigate("BugReportForm", { scenarioId, reportId: id, initialValues });
  }

  function describeOutcome(): string {
    if (reason) return t(`report.reasons.${reason}`);
    return isConfirmed(report) ? report.title : t("report.duplicate");
  }

  const workspaceAction = { label: t("report.continue"), onPress: () => openWorkspace() };
  const modelAction = { label: t("report.model"), onPress: () => setIsModelShown(true) };
  const editAction = { label: t("report.edit"), onPress: editReport };
  const retestAction = {
    label: t("retest.open"),
    onPress: () => navigation.navigate("Retest", { reportId: report.id }),
  };
  const matchedAction = isAwaitingRetest(report) ? retestAction : workspaceAction;

  return (
    <Screen>
      <ScreenHeader
        title={t("report.title")}
        dismissal="close"
        trailing={
          isConfirmed(report) ? (
            <IconButton icon="create-outline" {...editAction} />
          ) : (
            <DeleteButton
              subject="report"
              onDelete={() =>
                deleteReport.mutate(undefined, { onSuccess: () => navigation.goBack() })
              }
            />
          )
        }
      />
      <ScreenScroll>
        <OutcomeCard
          tile={REPORT_STATUS_TILES[outcome]}
          title={t(`report.outcomes.${outcome}`)}
          message={describeOutcome()}
        >
          {report.fixStatus === "verified" && (
            <Badge tone="success" icon="shield-checkmark" label={t("reportStatus.verified")} />
          )}
          {defect && <ScenarioProgress scenario={scenario} />}
        </OutcomeCard>
        <FeedbackList report={report} />
        <SectionHeader title={t("report.sent")} />
        <FieldList fields={report} />
      </ScreenScroll>
      <ActionBar>
        <FailureNotice error={deleteReport.error} />
        <View className="flex-row gap-2.5">
          <Button
            variant="secondary"
            className="flex-1 px-2"
            {...(defect ? modelAction : workspaceAction)}
          />
          <Button className="flex-1 px-2" {...(defect ? matchedAction : editAction)} />
        </View>
      </ActionBar>
      {isModelShown && defect && (
        <ModelReportSheet defect={defect} onClose={() => setIsModelShown(false)} />
      )}
    </Screen>
  );
}

export function BugReportScreen({ route }: ScreenProps<"BugReport">) {
  return (
    <RecordGate query={useBugReports()} id={route.params.reportId}>
      {(report, scenario) => <ReportReview report={report} scenario={scenario} />}
    </RecordGate>
  );
}
