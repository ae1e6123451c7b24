import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { LockedItem } from "@/lib/plans/plan";

export function LockedItemLine({ item }: { item: LockedItem }) {
  const { t } = useTranslation("paywall");
  return (
    <View className="flex-row items-center gap-2.5 rounded-control bg-primary/10 px-3.5 py-2.5">
      <Icon name="lock-closed" size={16} color="link" />
      <Text className="flex-1 text-[14px] leading-[20px]">
        {t("lockedItem", { title: item.title, plan: t(`plans.${item.requiredPlan}`) })}
      </Text>
    </View>
  );
}
