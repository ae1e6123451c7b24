import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GradientCard } from "@/components/ui/gradient-card";
import { Text } from "@/components/ui/text";
import type { BugReport } from "@/lib/practice/types";

interface PortfolioSummaryProps {
  reports: BugReport[];
  testCaseCount: number;
}

export function PortfolioSummary({ reports, testCaseCount }: PortfolioSummaryProps) {
  const { t } = useTranslation("practice");
  const counts = [
    ["confirmed", reports.length],
    ["verified", reports.filter((report) => report.fixStatus === "verified").length],
    ["testCases", testCaseCount],
  ] as const;
  return (
    <GradientCard className="gap-3 p-4">
      <View className="flex-row gap-2">
        {counts.map(([name, count]) => (
          <View key={name} accessible className="flex-1 rounded-control bg-white/12 px-1 py-3">
            <Text className="text-center font-extrabold text-[22px] text-white">{count}</Text>
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.3}
              className="text-center text-hero-muted"
            >
              {t(`portfolio.counts.${name}`, { count })}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" className="px-1 text-hero-muted">
        {t("portfolio.advice")}
      </Text>
    </GradientCard>
  );
}
