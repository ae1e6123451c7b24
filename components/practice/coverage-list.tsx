import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryGate } from "@/components/errors/query-gate";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { SectionHeader } from "@/components/ui/section-header";
import { useCoverage } from "@/hooks/use-test-cases";
import type { Scenario } from "@/lib/content/types";
import type { RequirementCoverage } from "@/lib/practice/types";
import { joinDetails } from "@/lib/text/join-details";

const STATUS_ICONS = {
  covered: { name: "checkmark-circle", color: "success" },
  partial: { name: "alert-circle", color: "warning" },
  missed: { name: "ellipse-outline", color: "muted" },
} as const;

function getStatus({ testCaseCount, boundaries }: RequirementCoverage): keyof typeof STATUS_ICONS {
  if (testCaseCount === 0) return "missed";
  return boundaries.every((boundary) => boundary.isCovered) ? "covered" : "partial";
}

function CoverageRow({
  scenario,
  coverage,
}: {
  scenario: Scenario;
  coverage: RequirementCoverage;
}) {
  const { t } = useTranslation("practice");
  const navigation = useNavigation();
  const { requirementId, testCaseCount, boundaries } = coverage;
  const requirement = scenario.requirements.find(({ id }) => id === requirementId);
  const missedValues = boundaries.filter((item) => !item.isCovered).map((item) => item.value);
  return (
    <Row
      title={requirement?.title ?? requirementId}
      subtitle={joinDetails(
        t("coverage.caseCount", { count: testCaseCount }),
        missedValues.length > 0 && t("coverage.missed", { count: missedValues.length }),
      )}
      statusLabel={missedValues.join(", ")}
      leading={<Icon size={22} {...STATUS_ICONS[getStatus(coverage)]} />}
      footer={
        boundaries.length > 0 && (
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            {boundaries.map(({ value, isCovered }) => (
              <Badge
                key={value}
                label={value}
                tone={isCovered ? "success" : "warning"}
                icon={isCovered ? "checkmark" : "close"}
              />
            ))}
          </View>
        )
      }
      trailing={<Icon name="add" color="link" />}
      onPress={() =>
        navigation.navigate("TestCaseForm", { scenarioId: scenario.id, requirementId })
      }
    />
  );
}

export function CoverageList({ scenario }: { scenario: Scenario }) {
  const { t } = useTranslation("practice");
  return (
    <QueryGate query={useCoverage(scenario.id)}>
      {(coverage) => (
        <>
          <SectionHeader
            title={t("coverage.title")}
            detail={t("coverage.summary", {
              coveredCount: coverage.filter((item) => item.testCaseCount > 0).length,
              requirementCount: coverage.length,
            })}
          />
          <RowGroup>
            {coverage.map((item) => (
              <CoverageRow key={item.requirementId} scenario={scenario} coverage={item} />
            ))}
          </RowGroup>
        </>
      )}
    </QueryGate>
  );
}
