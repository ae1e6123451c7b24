import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import type { CareerFeature } from "@/lib/career/types";

export function SampleHeading({ feature }: { feature: CareerFeature }) {
  const { t } = useTranslation("career");
  return (
    <View className="flex-row items-center gap-2">
      <Badge icon="eye" label={t("sample")} />
      <Text variant="caption" className="flex-1">
        {t(`${feature}.sampleNote`)}
      </Text>
    </View>
  );
}
