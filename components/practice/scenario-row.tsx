import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import type { Scenario } from "@/lib/content/types";
import { countConfirmed } from "@/lib/practice/reports";
import type { BugReport } from "@/lib/practice/types";
import { joinDetails } from "@/lib/text/join-details";

const DIFFICULTY_COLORS = { easy: "emerald", medium: "amber", hard: "rose" } as const;

interface ScenarioRowProps {
  scenario: Scenario;
  /** Undefined until they are loaded. */
  reports: BugReport[] | undefined;
}

export function ScenarioRow({ scenario, reports }: ScenarioRowProps) {
  const { t } = useTranslation("practice");
  const navigation = useNavigation();
  const { id, title, topic, difficulty, defectCount, mission } = scenario;
  const foundCount = countConfirmed(reports ?? [], id);
  return (
    <Row
      title={title}
      subtitle={joinDetails(t(`difficulty.${difficulty}`), topic)}
      statusLabel={reports && t("found", { foundCount, defectCount })}
      leading={
        <IconTile icon={mission.sender.icon as IconName} color={DIFFICULTY_COLORS[difficulty]} />
      }
      trailing={
        reports && (
          <ProgressRing fraction={foundCount / defectCount} size={42}>
            {foundCount >= defectCount ? (
              <Icon name="checkmark" size={18} color="success" />
            ) : (
              <Text maxFontSizeMultiplier={1.1} className="font-bold text-[11px] leading-[14px]">
                {foundCount}/{defectCount}
              </Text>
            )}
          </ProgressRing>
        )
      }
      onPress={() => navigation.navigate("Scenario", { scenarioId: id })}
    />
  );
}
