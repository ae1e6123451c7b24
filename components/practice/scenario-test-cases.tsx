import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { CoverageList } from "@/components/practice/coverage-list";
import { QueryGate } from "@/components/practice/query-gate";
import { TestCaseRow } from "@/components/practice/test-case-row";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { useTestCases } from "@/hooks/use-test-cases";
import type { Scenario } from "@/lib/content/types";

export function ScenarioTestCases({ scenario }: { scenario: Scenario }) {
  const { t } = useTranslation("practice");
  const navigation = useNavigation();
  return (
    <QueryGate query={useTestCases()}>
      {(allTestCases) => {
        const testCases = allTestCases.filter((item) => item.scenarioId === scenario.id);
        return (
          <>
            {testCases.length === 0 ? (
              <Text variant="detail" className="px-4 py-2 text-center text-muted">
                {t("scenario.noTestCases")}
              </Text>
            ) : (
              <RowGroup>
                {testCases.map((testCase) => (
                  <TestCaseRow key={testCase.id} testCase={testCase} />
                ))}
              </RowGroup>
            )}
            <Button
              variant="secondary"
              size="compact"
              icon="add"
              label={t("testCase.write")}
              onPress={() => navigation.navigate("TestCaseForm", { scenarioId: scenario.id })}
            />
            {testCases.length > 0 && <CoverageList scenario={scenario} />}
          </>
        );
      }}
    </QueryGate>
  );
}
