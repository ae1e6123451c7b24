import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DefectProgress } from "@/components/practice/defect-progress";
import { Button } from "@/components/ui/button";
import { GradientCard } from "@/components/ui/gradient-card";
import { Mascot } from "@/components/ui/mascot";
import { Text } from "@/components/ui/text";
import type { Scenario } from "@/lib/content/types";
import { countConfirmed } from "@/lib/practice/reports";
import type { BugReport } from "@/lib/practice/types";

interface NextScenarioCardProps {
  scenarios: Scenario[];
  /** Undefined until they are loaded. */
  reports: BugReport[] | undefined;
}

/** Offers the unfinished scenario with the latest report, or else the first unfinished one. */
export function NextScenarioCard({ scenarios, reports }: NextScenarioCardProps) {
  const { t } = useTranslation("practice");
  const navigation = useNavigation();
  const countFound = ({ id }: Scenario) => countConfirmed(reports ?? [], id);
  const unfinished = scenarios.filter((item) => countFound(item) < item.defectCount);
  const scenario = unfinished.find(({ id }) => id === reports?.[0]?.scenarioId) ?? unfinished[0];
  const countedScenarios = scenario ? [scenario] : scenarios;
  const foundCount = countedScenarios.reduce((sum, item) => sum + countFound(item), 0);
  const defectCount = countedScenarios.reduce((sum, item) => sum + item.defectCount, 0);
  return (
    <GradientCard className="gap-3.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <Text variant="overline" className="text-accent">
            {t(scenario ? "next.overline" : "next.doneOverline")}
          </Text>
          <Text variant="heading" className="text-white">
            {scenario?.title ?? t("next.doneTitle")}
          </Text>
          <Text variant="caption" className="text-hero-muted">
            {scenario?.topic ?? t("next.doneMessage")}
          </Text>
        </View>
        <Mascot size={76} />
      </View>
      {reports && <DefectProgress isOnGradient foundCount={foundCount} defectCount={defectCount} />}
      <Button
        variant="inverse"
        size="compact"
        label={t(scenario ? "next.open" : "portfolio.open")}
        onPress={() =>
          scenario
            ? navigation.navigate("Scenario", { scenarioId: scenario.id })
            : navigation.navigate("Portfolio")
        }
      />
    </GradientCard>
  );
}
