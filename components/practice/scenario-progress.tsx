import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useBugReports } from "@/hooks/use-bug-reports";
import type { Scenario } from "@/lib/content/types";
import { countConfirmed } from "@/lib/practice/reports";

export function ScenarioProgress({ scenario: { id, defectCount } }: { scenario: Scenario }) {
  const { t } = useTranslation("practice");
  const { data: reports } = useBugReports();
  if (!reports) return null;
  const foundCount = countConfirmed(reports, id);
  const label = t("found", { foundCount, defectCount });
  return (
    <View className="flex-row items-center gap-3 self-stretch">
      <ProgressBar
        color="success"
        className="flex-1"
        fraction={foundCount / defectCount}
        label={label}
      />
      <Text aria-hidden variant="caption" className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}
