import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { GlowingMascot } from "@/components/lesson/glowing-mascot";
import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { Lesson } from "@/lib/content/types";

const MASCOT_HEIGHT_RATIO = 0.18;

interface LessonResolutionProps {
  resolution: Lesson["resolution"];
  /** Shown between the title and the body, so that it is visible without scrolling. */
  children: ReactNode;
}

export function LessonResolution({ resolution, children }: LessonResolutionProps) {
  const { t } = useTranslation("lesson");
  const { height } = useWindowDimensions();
  useAnnouncement(resolution.title);
  return (
    <View className="grow items-center justify-center gap-5">
      <GlowingMascot size={height * MASCOT_HEIGHT_RATIO} />
      <View className="gap-2">
        <Text variant="overline" className="text-center text-accent">
          {t("summary.heading", { time: resolution.time })}
        </Text>
        <Text variant="title" className="text-center text-white">
          {resolution.title}
        </Text>
      </View>
      {children}
      <InlineMarkdown variant="detail" className="px-1 leading-[24px] text-hero-muted">
        {resolution.body}
      </InlineMarkdown>
    </View>
  );
}
