import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BriefCard } from "@/components/lesson/brief-card";
import { RequirementList } from "@/components/practice/requirement-list";
import { ScenarioGate } from "@/components/practice/scenario-gate";
import { ScenarioHints } from "@/components/practice/scenario-hints";
import { ScenarioProgress } from "@/components/practice/scenario-progress";
import { ScenarioReports } from "@/components/practice/scenario-reports";
import { ScenarioTestCases } from "@/components/practice/scenario-test-cases";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SectionHeader } from "@/components/ui/section-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useOpenWorkspace } from "@/hooks/use-open-workspace";
import type { Scenario } from "@/lib/content/types";
import type { ScreenProps } from "@/lib/navigation/routes";

const TABS = ["mission", "testCases", "reports"] as const;

function ScenarioOverview({ scenario }: { scenario: Scenario }) {
  const { t } = useTranslation("practice");
  const openWorkspace = useOpenWorkspace(scenario);
  const [tab, setTab] = useState<(typeof TABS)[number]>("mission");
  return (
    <Screen>
      <ScreenHeader title={scenario.title} />
      <ScreenScroll className="gap-3.5">
        <ScenarioProgress scenario={scenario} />
        <SegmentedControl
          label={t("scenario.sections")}
          options={TABS.map((value) => ({ value, label: t(`scenario.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {tab === "mission" && (
          <>
            <BriefCard brief={scenario.mission} />
            <SectionHeader title={t("scenario.requirements")} />
            <RequirementList requirements={scenario.requirements} />
            <ScenarioHints scenarioId={scenario.id} />
          </>
        )}
        {tab === "testCases" && <ScenarioTestCases scenario={scenario} />}
        {tab === "reports" && <ScenarioReports scenarioId={scenario.id} />}
      </ScreenScroll>
      <ActionBar>
        <Button label={t("scenario.start")} onPress={() => openWorkspace()} />
      </ActionBar>
    </Screen>
  );
}

export function ScenarioScreen({ route }: ScreenProps<"Scenario">) {
  return (
    <ScenarioGate scenarioId={route.params.scenarioId}>
      {(scenario) => <ScenarioOverview scenario={scenario} />}
    </ScenarioGate>
  );
}
