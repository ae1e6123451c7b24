import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Product } from "@/lib/billing/billing";
import { playHaptic } from "@/lib/haptics";
import { mergeClasses } from "@/lib/theme/merge-classes";

interface ProductOptionProps {
  product: Product;
  benefits: string[];
  isSelected: boolean;
  isCurrentPlan: boolean;
  onSelect: () => void;
}

export function ProductOption({
  product,
  benefits,
  isSelected,
  isCurrentPlan,
  onSelect,
}: ProductOptionProps) {
  const { t } = useTranslation("paywall");
  const name = t(`plans.${product.tier}`);
  const price = t(`pricePerPeriod.${product.period}`, { price: product.localizedPrice });
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, price, ...(isCurrentPlan ? [t("yourPlan")] : []), ...benefits].join(", ")}
      onPress={() => {
        playHaptic("select");
        onSelect();
      }}
      className={mergeClasses(
        "gap-2 rounded-card border-selectable p-4 active:opacity-75",
        isSelected ? "border-link bg-primary/5" : "border-border bg-surface",
      )}
    >
      <View className="flex-row gap-2.5">
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          size={24}
          color={isSelected ? "link" : "muted"}
        />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View className="flex-row items-center gap-2.5">
            <Text variant="heading" role="none">
              {name}
            </Text>
            {isCurrentPlan && <Badge label={t("yourPlan")} tone="success" />}
          </View>
          <View className="shrink flex-row flex-wrap items-baseline gap-x-1">
            <Text variant="heading" role="none">
              {product.localizedPrice}
            </Text>
            <Text variant="caption">{t(`perPeriod.${product.period}`)}</Text>
          </View>
        </View>
      </View>
      {benefits.map((benefit) => (
        <View key={benefit} className="flex-row gap-2.5">
          <View className="h-[22px] w-6 items-center justify-center">
            <Icon name="checkmark" size={18} color="success" />
          </View>
          <Text variant="detail" className="flex-1">
            {benefit}
          </Text>
        </View>
      ))}
    </Pressable>
  );
}
