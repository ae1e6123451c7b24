import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useOpenUrl } from "@/hooks/use-open-url";
import { usePlan } from "@/hooks/use-plan";
import { describePlanStatus } from "@/lib/billing/plan-status";
import { SUBSCRIPTION_PAGE_URL } from "@/lib/billing/subscription-page";

/** The plan in effect, when it renews or ends, and the ways to change it. */
export function PlanCard() {
  const { t } = useTranslation("paywall");
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const account = useAccount();
  const plan = usePlan();
  const isFree = plan === "free";
  const canUpgrade = plan !== "pro";
  const hasSubscription = !isFree && account.planSource !== "grant";
  return (
    <Card className="gap-3.5 p-3.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={isFree ? "leaf" : "sparkles"} color={isFree ? "emerald" : "violet"} />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{t("planName", { plan: t(`plans.${plan}`) })}</Text>
          <Text variant="caption">{describePlanStatus(t, plan, account)}</Text>
        </View>
      </View>
      {(canUpgrade || hasSubscription) && (
        <View className="flex-row flex-wrap gap-2.5">
          {canUpgrade && (
            <Button
              size="compact"
              variant={isFree ? "primary" : "secondary"}
              className="grow"
              label={t("seePlans")}
              onPress={() => navigation.navigate("Paywall")}
            />
          )}
          {hasSubscription && (
            <Button
              size="compact"
              variant="secondary"
              className="grow"
              label={t("manage")}
              onPress={() => openUrl(SUBSCRIPTION_PAGE_URL)}
            />
          )}
        </View>
      )}
    </Card>
  );
}
