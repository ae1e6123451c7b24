import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useReducer, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { PendingQuery } from "@/components/errors/query-gate";
import { FieldList } from "@/components/practice/field-list";
import { RequirementList } from "@/components/practice/requirement-list";
import { RetestBanner } from "@/components/practice/retest-banner";
import { ScenarioGate } from "@/components/practice/scenario-gate";
import { ScenarioHints } from "@/components/practice/scenario-hints";
import { TestCaseVerdict } from "@/components/practice/test-case-verdict";
import { ComputerLinkSheet } from "@/components/shop/computer-link-sheet";
import { Inspector } from "@/components/shop/inspector";
import { ShopToolbar, type ShopPanel } from "@/components/shop/shop-toolbar";
import { ShopView } from "@/components/shop/shop-view";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { useIsWide } from "@/hooks/use-is-wide";
import { useBackButton } from "@/hooks/use-back-button";
import { useBugReports } from "@/hooks/use-bug-reports";
import { useShopUrl } from "@/hooks/use-shop-url";
import { useTestCases } from "@/hooks/use-test-cases";
import type { Scenario } from "@/lib/content/types";
import type { ScreenProps } from "@/lib/navigation/routes";
import { appendMessage, EMPTY_LOG } from "@/lib/practice/inspector-log";
import { isAwaitingRetest } from "@/lib/practice/reports";

function ShopWorkspace({ scenario, testCaseId }: { scenario: Scenario; testCaseId?: string }) {
  const { t } = useTranslation("shop");
  const navigation = useNavigation();
  const hasSidePanel = useIsWide();
  const shopUrl = useShopUrl(scenario.id);
  const testCase = useTestCases().data?.find(({ id }) => id === testCaseId);
  const reports = useBugReports().data?.filter((item) => item.scenarioId === scenario.id) ?? [];
  const fixedReports = reports.filter(isAwaitingRetest);
  const [log, logMessage] = useReducer(appendMessage, EMPTY_LOG);
  const [selectedPanel, setSelectedPanel] = useState<ShopPanel | null>("testCase");
  const [isLinkShown, setIsLinkShown] = useState(false);
  const panel = selectedPanel === "testCase" && !(testCase && shopUrl.data) ? null : selectedPanel;
  const isFocused = useIsFocused();
  useBackButton(isFocused && panel !== null, () => setSelectedPanel(null));
  // A loaded page still shows the defect, so each fix reloads the storefront.
  const buildKey = fixedReports.map(({ id, fixStatus }) => id + fixStatus).sort();

  return (
    <Screen>
      <ScreenHeader
        title={scenario.title}
        trailing={
          shopUrl.data ? (
            <IconButton
              icon="laptop-outline"
              label={t("computer.title")}
              onPress={() => setIsLinkShown(true)}
            />
          ) : null
        }
      />
      {fixedReports[0] && <RetestBanner report={fixedReports[0]} />}
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        <View className={hasSidePanel ? "flex-1 flex-row" : "flex-1"}>
          <View className="flex-1">
            {shopUrl.data ? (
              <ShopView
                key={buildKey.join()}
                url={shopUrl.data}
                handlesBackButton={isFocused && panel === null}
                onMessage={logMessage}
              />
            ) : (
              <ScreenScroll>
                <PendingQuery query={shopUrl} />
              </ScreenScroll>
            )}
          </View>
          {panel && (
            <View
              className={
                hasSidePanel ? "w-[380px] border-l border-border" : "flex-1 border-t border-border"
              }
            >
              {panel === "inspector" && <Inspector log={log} />}
              {panel === "requirements" && (
                <ScrollView contentContainerClassName="gap-3 p-3">
                  <ScenarioHints scenarioId={scenario.id} />
                  <RequirementList requirements={scenario.requirements} />
                </ScrollView>
              )}
              {panel === "testCase" && testCase && (
                <>
                  <ScrollView contentContainerClassName="p-3">
                    <FieldList fields={testCase} />
                  </ScrollView>
                  <View className="gap-2 px-3 py-2">
                    <TestCaseVerdict testCase={testCase} onPassed={() => navigation.goBack()} />
                  </View>
                </>
              )}
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
      <ShopToolbar
        scenarioId={scenario.id}
        panels={[testCase ? "testCase" : "requirements", "inspector"]}
        openPanel={panel}
        onOpenPanel={setSelectedPanel}
      />
      {isLinkShown && shopUrl.data ? (
        <ComputerLinkSheet url={shopUrl.data} onClose={() => setIsLinkShown(false)} />
      ) : null}
    </Screen>
  );
}

export function ShopScreen({ route }: ScreenProps<"Shop">) {
  const { scenarioId, testCaseId } = route.params;
  return (
    <ScenarioGate scenarioId={scenarioId}>
      {(scenario) => <ShopWorkspace scenario={scenario} testCaseId={testCaseId} />}
    </ScenarioGate>
  );
}
