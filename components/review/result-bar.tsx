import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { ActionBar } from "@/components/ui/action-bar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TONE_STYLES } from "@/components/ui/tones";
import { useAnnouncement } from "@/hooks/use-announcement";
import { stripMarkdown } from "@/lib/markdown/parsers";
import { mergeClasses } from "@/lib/theme/merge-classes";

const MAX_MESSAGE_HEIGHT_RATIO = 0.2;

export interface ResultBarProps {
  tone?: "success" | "error";
  title: string;
  /** Inline markdown. */
  message?: string;
  /** The actions. */
  children: ReactNode;
}

/** Takes the place of the action bar once a question or a game's round is decided. */
export function ResultBar({ tone = "success", title, message, children }: ResultBarProps) {
  const { height } = useWindowDimensions();
  const { backgroundClass, textClass, icon, color } = TONE_STYLES[tone];
  useAnnouncement(message ? `${title}. ${stripMarkdown(message)}` : title);
  return (
    <ActionBar className={mergeClasses("rounded-t-hero pt-4", backgroundClass)}>
      <View role="alert" className="gap-1.5 pb-1">
        <View className="flex-row items-center gap-2">
          <Icon name={icon} size={22} color={color} />
          <Text
            variant="subheading"
            maxFontSizeMultiplier={1.5}
            className={mergeClasses("flex-1", textClass)}
          >
            {title}
          </Text>
        </View>
        {message ? (
          <ScrollView persistentScrollbar style={{ maxHeight: height * MAX_MESSAGE_HEIGHT_RATIO }}>
            <InlineMarkdown variant="detail">{message}</InlineMarkdown>
          </ScrollView>
        ) : null}
      </View>
      {children}
    </ActionBar>
  );
}
