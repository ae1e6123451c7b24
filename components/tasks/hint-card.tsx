import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { Mascot } from "@/components/ui/mascot";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { stripMarkdown } from "@/lib/markdown/parsers";

export function HintCard({ hint }: { hint: string }) {
  const { t } = useTranslation("tasks");
  useAnnouncement(stripMarkdown(hint));
  return (
    <View className="flex-row items-center gap-2.5 rounded-control bg-accent/12 p-3">
      <Mascot size={44} />
      <View className="flex-1 gap-0.5">
        <Text variant="overline" className="text-warning">
          {t("hint")}
        </Text>
        <InlineMarkdown variant="detail">{hint}</InlineMarkdown>
      </View>
    </View>
  );
}
