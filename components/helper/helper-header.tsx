import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { IconButton } from "@/components/ui/icon-button";
import { Mascot } from "@/components/ui/mascot";
import { Text } from "@/components/ui/text";

const LOW_REMAINING_COUNT = 2;

interface HelperHeaderProps {
  remainingCount: number | undefined;
  onClose: () => void;
}

export function HelperHeader({ remainingCount, onClose }: HelperHeaderProps) {
  const { t } = useTranslation(["helper", "common"]);
  return (
    <View className="flex-row items-center gap-2 border-b border-border pb-2 pl-3 pr-1.5">
      <Mascot size={44} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="subheading" maxFontSizeMultiplier={1.4}>
            {t("title")}
          </Text>
          {remainingCount !== undefined && (
            <Badge
              tone={remainingCount > LOW_REMAINING_COUNT ? "info" : "warning"}
              label={t("remaining", { count: remainingCount })}
            />
          )}
        </View>
        <Text variant="caption" maxFontSizeMultiplier={1.4}>
          {t("subtitle")}
        </Text>
      </View>
      <IconButton icon="close" color="muted" label={t("common:close")} onPress={onClose} />
    </View>
  );
}
