import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { usePlan } from "@/hooks/use-plan";
import { useRecords } from "@/hooks/use-records";
import { isPlanSufficient } from "@/lib/plans/plan";

const FEATURES = [
  { route: "Exams", namespace: "exams", icon: "timer", color: "amber" },
  { route: "Drills", namespace: "drills", icon: "barbell", color: "emerald" },
  { route: "CheatSheets", namespace: "cheatSheets", icon: "reader", color: "sky" },
] as const;

/** The Review tab's paid features. On the free plan each row opens the paywall. */
export function PlusRows() {
  const { t } = useTranslation(["paywall", "exams", "drills", "cheatSheets"]);
  const navigation = useNavigation();
  const isLocked = !isPlanSufficient(usePlan(), "plus");
  const isExamRunning = Object.values(useRecords("exam")).some((exam) => exam.status === "running");

  function getBadgeLabel(route: (typeof FEATURES)[number]["route"]): string | undefined {
    if (isLocked) return t("plans.plus");
    return route === "Exams" && isExamRunning ? t("exams:inProgress") : undefined;
  }

  return (
    <RowGroup>
      {FEATURES.map(({ route, namespace, icon, color }) => {
        const title = t(`${namespace}:title`);
        const badgeLabel = getBadgeLabel(route);
        return (
          <Row
            key={route}
            title={title}
            subtitle={t(`${namespace}:subtitle`)}
            statusLabel={badgeLabel}
            leading={<IconTile icon={icon} color={color} />}
            trailing={badgeLabel ? <Badge label={badgeLabel} /> : undefined}
            onPress={() =>
              isLocked
                ? navigation.navigate("Paywall", { feature: { title, requiredPlan: "plus" } })
                : navigation.navigate(route)
            }
          />
        );
      })}
    </RowGroup>
  );
}
