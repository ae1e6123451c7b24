import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { GradientCard } from "@/components/ui/gradient-card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Lesson } from "@/lib/content/types";

export const BriefCard = memo(function BriefCard({ brief }: { brief: Lesson["brief"] }) {
  const { t } = useTranslation("lesson");
  const { time, sender, message } = brief;
  return (
    <GradientCard className="gap-3 p-4">
      <View className="flex-row items-center gap-2">
        <Icon name="moon" size={15} color="accent" />
        <Text variant="overline" className="flex-1 text-accent">
          {t("brief.heading", { time })}
        </Text>
      </View>
      <View className="flex-row gap-2.5">
        <View className="h-9 w-9 items-center justify-center rounded-full bg-white/12">
          <Icon name={sender.icon as IconName} size={18} color="white" />
        </View>
        <View className="flex-1 gap-1 rounded-2xl rounded-tl bg-white/12 px-3.5 py-3">
          <Text variant="caption" className="font-semibold text-hero-muted">
            {t("brief.sender", { name: sender.name, role: sender.role })}
          </Text>
          <InlineMarkdown variant="detail" className="text-white">
            {message}
          </InlineMarkdown>
        </View>
      </View>
    </GradientCard>
  );
});
