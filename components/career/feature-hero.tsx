import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GradientCard } from "@/components/ui/gradient-card";
import { Mascot } from "@/components/ui/mascot";
import { Text } from "@/components/ui/text";
import type { CareerFeature } from "@/lib/career/types";

export function FeatureHero({ feature, overline }: { feature: CareerFeature; overline: string }) {
  const { t } = useTranslation("career");
  return (
    <GradientCard className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <Text variant="overline" className="text-accent">
            {overline}
          </Text>
          <Text variant="heading" className="text-white">
            {t(`${feature}.headline`)}
          </Text>
        </View>
        <View>
          <Mascot size={72} />
        </View>
      </View>
      <Text variant="detail" className="text-hero-muted">
        {t(`${feature}.description`)}
      </Text>
    </GradientCard>
  );
}
