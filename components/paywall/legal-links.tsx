import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";
import { useOpenUrl } from "@/hooks/use-open-url";
import { useServices } from "@/hooks/use-services";

const PAGES = ["terms", "privacy"] as const;

export function LegalLinks() {
  const { t } = useTranslation("paywall");
  const { apiUrl } = useServices();
  const openUrl = useOpenUrl();
  return (
    <View className="flex-row justify-center">
      {PAGES.map((page) => (
        <Pressable
          key={page}
          role="link"
          onPress={() => openUrl(`${apiUrl}/${page}`)}
          className="min-h-11 justify-center px-3 active:opacity-60"
        >
          <Text variant="caption" maxFontSizeMultiplier={1.4} className="underline">
            {t(page)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
