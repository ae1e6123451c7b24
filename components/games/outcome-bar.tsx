import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TONE_STYLES } from "@/components/ui/tones";
import { useAnnouncement } from "@/hooks/use-announcement";
import { stripMarkdown } from "@/lib/markdown/parsers";
import { mergeClasses } from "@/lib/theme/merge-classes";

const MAX_MESSAGE_HEIGHT_RATIO = 0.2;

interface OutcomeBarProps {
  tone?: "success" | "error";
  title: string;
  /** Inline markdown. */
  message: string;
  /** Whether the button leads to the result instead of the next round. */
  isLast: boolean;
  onContinue: () => void;
}

/** Ends a round or a game. */
export function OutcomeBar({
  tone = "success",
  title,
  message,
  isLast,
  onContinue,
}: OutcomeBarProps) {
  const { t } = useTranslation("games");
  const { height } = useWindowDimensions();
  const { backgroundClass, textClass, icon, color } = TONE_STYLES[tone];
  useAnnouncement(`${title}. ${stripMarkdown(message)}`);
  return (
    <ActionBar className={mergeClasses("rounded-t-hero pt-4", backgroundClass)}>
      <View role="alert" className="flex-row items-center gap-2">
        <Icon name={icon} size={22} color={color} />
        <Text variant="subheading" className={mergeClasses("flex-1", textClass)}>
          {title}
        </Text>
      </View>
      <ScrollView style={{ maxHeight: height * MAX_MESSAGE_HEIGHT_RATIO }}>
        <InlineMarkdown variant="detail">{message}</InlineMarkdown>
      </ScrollView>
      <Button label={t(isLast ? "showResult" : "next")} onPress={onContinue} />
    </ActionBar>
  );
}
