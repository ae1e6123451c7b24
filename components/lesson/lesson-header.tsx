import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/progress-bar";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";

interface LessonHeaderProps {
  /** From 1. */
  position: number;
  total: number;
  /** Shown after the step count. */
  children?: ReactNode;
}

export function LessonHeader({ position, total, children }: LessonHeaderProps) {
  const { t } = useTranslation("lesson");
  return (
    <ScreenHeader
      dismissal="close"
      trailing={
        <View className="flex-row items-center">
          <Text
            aria-hidden
            variant="caption"
            maxFontSizeMultiplier={1.4}
            className="pl-1 pr-2 font-semibold"
          >
            {t("progress.count", { position, total })}
          </Text>
          {children}
        </View>
      }
    >
      <ProgressBar fraction={position / total} label={t("progress.label", { position, total })} />
    </ScreenHeader>
  );
}
