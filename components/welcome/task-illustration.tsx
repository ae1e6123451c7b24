import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

export function TaskIllustration() {
  const { t } = useTranslation("welcome");
  return (
    <View
      aria-hidden
      className="w-[272px] -rotate-2 gap-2.5 rounded-hero border border-white/20 bg-white/10 p-4"
    >
      <Text variant="label" allowFontScaling={false} className="text-white">
        {t("sampleTask.prompt")}
      </Text>
      <View className="flex-row items-center gap-2.5 rounded-control border border-white/20 px-3 py-2.5">
        <Icon name="ellipse-outline" size={22} color="hero-muted" />
        <Text variant="detail" allowFontScaling={false} className="text-hero-muted">
          {t("sampleTask.wrong")}
        </Text>
      </View>
      <View className="flex-row items-center gap-2.5 rounded-control border-selectable border-accent bg-accent/12 px-3 py-2.5">
        <Icon name="checkmark-circle" size={22} color="accent" />
        <View>
          <Text variant="label" allowFontScaling={false} className="text-white">
            {t("sampleTask.correct")}
          </Text>
          <Text variant="caption" allowFontScaling={false} className="text-accent">
            {t("sampleTask.explanation")}
          </Text>
        </View>
      </View>
    </View>
  );
}
