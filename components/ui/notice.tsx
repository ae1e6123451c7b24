import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TONE_STYLES, type Tone } from "@/components/ui/tones";
import { useAnnouncement } from "@/hooks/use-announcement";
import { mergeClasses } from "@/lib/theme/merge-classes";

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

/** An inline message, which screen readers announce when it appears. */
export function Notice({ message, title, tone = "info", icon, children }: NoticeProps) {
  const toneStyle = TONE_STYLES[tone];
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <View
      role="alert"
      className={mergeClasses("gap-3 rounded-control p-3.5", toneStyle.backgroundClass)}
    >
      <View className="flex-row gap-2.5">
        <Icon name={icon ?? toneStyle.icon} color={toneStyle.color} />
        <View className="flex-1 gap-0.5">
          {title ? (
            <Text variant="label" className={toneStyle.textClass}>
              {title}
            </Text>
          ) : null}
          <Text className="text-[14px] leading-[20px]">{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}
