import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";

interface ScreenHeaderProps {
  title?: string;
  /** `close` is for a flow that slides up, `back` for a pushed screen. */
  dismissal?: "back" | "close";
  /** Defaults to going back. */
  onDismiss?: () => void;
  /** Fills the middle in place of the title. */
  children?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  dismissal = "back",
  onDismiss,
  children,
  trailing,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-[52px] flex-row items-center gap-2 px-2">
      <IconButton
        icon={dismissal === "back" ? "chevron-back" : "close"}
        label={t(dismissal)}
        onPress={onDismiss ?? (() => navigation.goBack())}
      />
      <View className="flex-1">
        {title ? (
          <Text
            variant="subheading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {title}
          </Text>
        ) : (
          children
        )}
      </View>
      <View className="min-w-11 flex-row items-center justify-end">{trailing}</View>
    </View>
  );
}
