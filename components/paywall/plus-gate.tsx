import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StatusScreen } from "@/components/errors/status-screen";
import { StatusView } from "@/components/ui/status-view";
import { usePlan } from "@/hooks/use-plan";
import { isPlanSufficient } from "@/lib/plans/plan";

/** Renders `children`, or a locked screen once the plan no longer includes the feature. */
export function PlusGate({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation("paywall");
  const navigation = useNavigation();
  if (isPlanSufficient(usePlan(), "plus")) return children;
  return (
    <StatusScreen>
      <StatusView
        icon="lock-closed"
        title={t("lockedItem", { title, plan: t("plans.plus") })}
        message={t("workIsKept")}
        action={{
          label: t("seePlans"),
          onPress: () =>
            navigation.navigate("Paywall", { feature: { title, requiredPlan: "plus" } }),
        }}
      />
    </StatusScreen>
  );
}
