import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SyncIndicator } from "@/components/sync/sync-indicator";
import { Badge } from "@/components/ui/badge";
import { GradientCard } from "@/components/ui/gradient-card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { usePlan } from "@/hooks/use-plan";

export function ProfileHeader() {
  const { t } = useTranslation("paywall");
  const plan = usePlan();
  const { displayName } = useAccount();
  return (
    <View className="flex-row items-center gap-3">
      <GradientCard className="h-16 w-16 items-center justify-center rounded-full p-0">
        <View>
          <Icon name="person" size={28} color="white" />
        </View>
      </GradientCard>
      <View className="flex-1 gap-1">
        <Text variant="heading" numberOfLines={2}>
          {displayName}
        </Text>
        <SyncIndicator />
      </View>
      {plan !== "free" && <Badge label={t(`plans.${plan}`)} />}
    </View>
  );
}
