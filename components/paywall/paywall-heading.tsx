import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LockedItemLine } from "@/components/paywall/locked-item-line";
import { Mascot } from "@/components/ui/mascot";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { usePlan } from "@/hooks/use-plan";
import { describePlanStatus } from "@/lib/billing/plan-status";
import type { LockedItem } from "@/lib/plans/plan";

export function PaywallHeading({ lockedItem }: { lockedItem: LockedItem | undefined }) {
  const { t } = useTranslation("paywall");
  const plan = usePlan();
  const account = useAccount();
  const isNarrow = useIsNarrow();
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Mascot size={isNarrow ? 56 : 84} />
        <View className="flex-1 gap-0.5">
          <Text variant={isNarrow ? "heading" : "title"} className="font-extrabold">
            {plan === "free" ? t("title") : t("currentPlan", { plan: t(`plans.${plan}`) })}
          </Text>
          {plan !== "free" && <Text variant="caption">{describePlanStatus(t, plan, account)}</Text>}
        </View>
      </View>
      {lockedItem && <LockedItemLine item={lockedItem} />}
    </View>
  );
}
