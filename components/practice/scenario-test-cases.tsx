import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { QueryGate } from "@/components/errors/query-gate";
import { CoverageList } from "@/components/practice/coverage-list";
import { EmptyListCard } from "@/components/practice/empty-list-card";
import { TestCaseRow } from "@/components/practice/test-case-row";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/row-group";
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
              <EmptyListCard
                icon="clipboard"
                title={t("scenario.noTestCases.title")}
                message={t("scenario.noTestCases.message")}
              />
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
