import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

const SKILLS = [
  { key: "design", icon: "flashlight" },
  { key: "reports", icon: "bug" },
  { key: "devTools", icon: "code-slash" },
  { key: "api", icon: "swap-horizontal" },
  { key: "sql", icon: "server" },
  { key: "git", icon: "git-branch" },
] as const;

export function SkillsIllustration() {
  const { t } = useTranslation("welcome");
  return (
    <View className="w-[286px] flex-row flex-wrap gap-2">
      {SKILLS.map(({ key, icon }) => (
        <View
          key={key}
          className="h-[90px] w-[90px] items-center justify-center gap-2 rounded-card border border-white/20 bg-white/10"
        >
          <Icon name={icon} size={28} color="accent" />
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.2}
            className="text-center font-semibold text-[12px] text-white"
          >
            {t(`skills.${key}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
