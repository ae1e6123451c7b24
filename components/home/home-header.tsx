import { useNavigation } from "@react-navigation/native";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useServices } from "@/hooks/use-services";

function getDayPeriod(hour: number): "morning" | "afternoon" | "evening" {
  if (hour >= 5 && hour < 12) return "morning";
  if (hour >= 12 && hour < 18) return "afternoon";
  return "evening";
}

export function HomeHeader() {
  const { t } = useTranslation(["home", "notes", "search"]);
  const navigation = useNavigation();
  const { displayName } = useAccount();
  const isNarrow = useIsNarrow();
  const dayPeriod = getDayPeriod(dayjs(useServices().clock.getTime()).hour());
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {t(`greeting.${dayPeriod}`, { name: displayName })}
        </Text>
        <Text variant={isNarrow ? "heading" : "title"} className="font-extrabold">
          {t("title")}
        </Text>
      </View>
      <IconButton
        isOutlined
        icon="search"
        label={t("search:title")}
        onPress={() => navigation.navigate("Search")}
      />
      <IconButton
        isOutlined
        icon="document-text-outline"
        label={t("notes:title")}
        onPress={() => navigation.navigate("Notes")}
      />
    </View>
  );
}
