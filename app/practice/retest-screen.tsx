import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FailureNotice } from "@/components/errors/failure-notice";
import { FieldList } from "@/components/practice/field-list";
import { OutcomeCard } from "@/components/practice/outcome-card";
import { RecordGate } from "@/components/practice/record-gate";
import { REPORT_STATUS_TILES } from "@/components/practice/status-tiles";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { useBugReports, useRetest } from "@/hooks/use-bug-reports";
import { useOpenWorkspace } from "@/hooks/use-open-workspace";
import type { Scenario } from "@/lib/content/types";
import type { ScreenProps } from "@/lib/navigation/routes";
import type { BugReport } from "@/lib/practice/types";

function Retest({ report, scenario }: { report: BugReport; scenario: Scenario }) {
  const { t } = useTranslation("practice");
  const openWorkspace = useOpenWorkspace(scenario);
  const retest = useRetest(report.id);
  const status = report.fixStatus ?? "fixed";
  const result = retest.data;
  const { title, steps, expected } = report;

  function leaveForWorkspace(): void {
    retest.reset();
    openWorkspace();
  }

  return (
    <Screen>
      <ScreenHeader title={t("retest.title")} />
      {/* The key scrolls a new outcome into view. */}
      <ScreenScroll key={retest.submittedAt}>
        {result && result.outcome !== "verified" && (
          <Notice
            tone={result.outcome === "reopened" ? "success" : "warning"}
            title={t(`retest.outcomes.${result.outcome}.title`)}
            message={t(`retest.outcomes.${result.outcome}.message`, {
              failure: result.remainingFailure,
            })}
          />
        )}
        <OutcomeCard
          tile={REPORT_STATUS_TILES[status]}
          title={t(`retest.status.${status}.title`)}
          message={t(`retest.status.${status}.message`)}
        />
        <FieldList fields={{ title, steps, expected }} />
      </ScreenScroll>
      <ActionBar>
        <FailureNotice error={retest.error} />
        {status === "verified" ? (
          <Button label={t("report.continue")} onPress={leaveForWorkspace} />
        ) : (
          <>
            <Button label={t("retest.repeat")} onPress={leaveForWorkspace} />
            <View className="flex-row gap-2.5">
              {(["reopen", "verify"] as const).map((decision) => (
                <Button
                  key={decision}
                  variant={decision === "reopen" ? "destructive" : "secondary"}
                  size="compact"
                  icon={decision === "reopen" ? "arrow-undo" : "checkmark"}
                  className="flex-1 px-2"
                  label={t(`retest.${decision}`)}
                  isLoading={retest.isPending && retest.variables === decision}
                  onPress={() => retest.mutate(decision)}
                />
              ))}
            </View>
          </>
        )}
      </ActionBar>
    </Screen>
  );
}

export function RetestScreen({ route }: ScreenProps<"Retest">) {
  return (
    <RecordGate query={useBugReports()} id={route.params.reportId}>
      {(report, scenario) => <Retest report={report} scenario={scenario} />}
    </RecordGate>
  );
}
