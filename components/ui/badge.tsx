import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TONE_STYLES, type Tone } from "@/components/ui/tones";
import { mergeClasses } from "@/lib/theme/merge-classes";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "info", icon }: BadgeProps) {
  const { backgroundClass, textClass, color } = TONE_STYLES[tone];
  return (
    <View
      className={mergeClasses(
        "flex-row items-center gap-1 rounded-full px-2.5 py-1",
        backgroundClass,
      )}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text
        maxFontSizeMultiplier={1.4}
        className={mergeClasses("font-bold text-[12px] leading-[16px]", textClass)}
      >
        {label}
      </Text>
    </View>
  );
}
