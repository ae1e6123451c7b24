import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Mascot } from "@/components/ui/mascot";
import { Text } from "@/components/ui/text";
import { SkillsIllustration } from "@/components/welcome/skills-illustration";
import { TaskIllustration } from "@/components/welcome/task-illustration";
import { useIsShort } from "@/hooks/use-is-short";

export const PANEL_KEYS = ["lessons", "tasks", "career"] as const;

interface WelcomePanelProps {
  panelKey: (typeof PANEL_KEYS)[number];
  width: number;
}

export function WelcomePanel({ panelKey, width }: WelcomePanelProps) {
  const { t } = useTranslation("welcome");
  const isShort = useIsShort();
  const illustrationHeight = isShort ? 196 : 270;
  return (
    <ScrollView
      style={{ width }}
      contentContainerClassName="grow items-center justify-center px-5 pt-2"
    >
      <View className="justify-center" style={{ minHeight: illustrationHeight }}>
        {panelKey === "lessons" && <Mascot size={illustrationHeight} />}
        {panelKey === "tasks" && <TaskIllustration />}
        {panelKey === "career" && <SkillsIllustration />}
      </View>
      <View className="mt-3 max-w-[340px] items-center gap-2">
        <Text variant="overline" className="text-accent">
          {t(`panels.${panelKey}.overline`)}
        </Text>
        <Text variant={isShort ? "heading" : "display"} className="text-center text-white">
          {t(`panels.${panelKey}.title`)}
        </Text>
        <Text variant={isShort ? "detail" : "body"} className="text-center text-hero-muted">
          {t(`panels.${panelKey}.body`)}
        </Text>
      </View>
    </ScrollView>
  );
}
