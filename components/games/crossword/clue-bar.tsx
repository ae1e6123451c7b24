import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { CrosswordEntry } from "@/lib/games/crossword/generate";
import { joinDetails } from "@/lib/text/join-details";

interface ClueBarProps {
  entry: CrosswordEntry;
  onStep: (step: 1 | -1) => void;
  onSwitchDirection: () => void;
}

export function ClueBar({ entry, onStep, onSwitchDirection }: ClueBarProps) {
  const { t } = useTranslation("games");
  const heading = joinDetails(
    t(`crossword.${entry.direction}`, { number: entry.number }),
    t("letterCount", { count: entry.cells.length }),
  );
  const label = `${heading}. ${entry.term.clue}`;
  useAnnouncement(label);
  return (
    // The minimum height holds a clue of two lines, so that the grid keeps its size.
    <View className="-mx-2 min-h-[68px] flex-row items-center rounded-control bg-primary/12">
      <IconButton
        icon="chevron-back"
        color="link"
        label={t("crossword.previousClue")}
        onPress={() => onStep(-1)}
      />
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={t("crossword.switchDirection")}
        onPress={onSwitchDirection}
        className="flex-1 py-1.5 active:opacity-60"
      >
        <Text variant="overline" maxFontSizeMultiplier={1.4} className="text-center">
          {heading}
        </Text>
        <Text variant="label" maxFontSizeMultiplier={1.6} className="text-center font-regular">
          {entry.term.clue}
        </Text>
      </Pressable>
      <IconButton
        icon="chevron-forward"
        color="link"
        label={t("crossword.nextClue")}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
