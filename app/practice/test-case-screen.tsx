import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FailureNotice } from "@/components/errors/failure-notice";
import { DeleteButton } from "@/components/practice/delete-button";
import { FieldList } from "@/components/practice/field-list";
import { RecordGate } from "@/components/practice/record-gate";
import { TEST_CASE_STATUS_TILES } from "@/components/practice/status-tiles";
import { TestCaseVerdict } from "@/components/practice/test-case-verdict";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import { useOpenWorkspace } from "@/hooks/use-open-workspace";
import { useDeleteTestCase, useTestCases } from "@/hooks/use-test-cases";
import type { Scenario } from "@/lib/content/types";
import type { ScreenProps } from "@/lib/navigation/routes";
import type { TestCase } from "@/lib/practice/types";
import { joinDetails } from "@/lib/text/join-details";

function TestCaseDetails({ testCase, scenario }: { testCase: TestCase; scenario: Scenario }) {
  const { t } = useTranslation("practice");
  const navigation = useNavigation();
  const openWorkspace = useOpenWorkspace(scenario);
  const deleteTestCase = useDeleteTestCase(testCase.id);
  const requirement = scenario.requirements.find(({ id }) => id === testCase.requirementId);
  const goBack = () => navigation.goBack();
  return (
    <Screen>
      <ScreenHeader
        title={t("testCase.title")}
        trailing={
          <DeleteButton
            subject="testCase"
            onDelete={() => deleteTestCase.mutate(undefined, { onSuccess: goBack })}
          />
        }
      />
      <ScreenScroll>
        <View className="flex-row items-center gap-3">
          <IconTile {...TEST_CASE_STATUS_TILES[testCase.status]} />
          <View className="flex-1 gap-0.5">
            <Text variant="label">{t(`testCase.status.${testCase.status}`)}</Text>
            <Text variant="caption">{joinDetails(scenario.title, requirement?.title)}</Text>
          </View>
          <IconButton
            isOutlined
            icon="create-outline"
            label={t("testCase.edit")}
            onPress={() =>
              navigation.navigate("TestCaseForm", { scenarioId: scenario.id, testCase })
            }
          />
        </View>
        <FieldList fields={testCase} />
      </ScreenScroll>
      <ActionBar>
        <FailureNotice error={deleteTestCase.error} />
        <Button icon="play" label={t("testCase.run")} onPress={() => openWorkspace(testCase.id)} />
        <TestCaseVerdict testCase={testCase} onPassed={goBack} />
      </ActionBar>
    </Screen>
  );
}

export function TestCaseScreen({ route }: ScreenProps<"TestCase">) {
  return (
    <RecordGate query={useTestCases()} id={route.params.testCaseId}>
      {(testCase, scenario) => <TestCaseDetails testCase={testCase} scenario={scenario} />}
    </RecordGate>
  );
}
