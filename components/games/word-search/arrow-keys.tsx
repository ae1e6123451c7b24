import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import type { Step } from "@/lib/games/word-search/grid";

const ARROWS = [
  { direction: "left", icon: "arrow-back", step: { rowStep: 0, columnStep: -1 } },
  { direction: "up", icon: "arrow-up", step: { rowStep: -1, columnStep: 0 } },
  { direction: "down", icon: "arrow-down", step: { rowStep: 1, columnStep: 0 } },
  { direction: "right", icon: "arrow-forward", step: { rowStep: 0, columnStep: 1 } },
] as const;

interface ArrowKeysProps {
  /** Whether a word's first letter is marked. */
  hasStart: boolean;
  onMove: (step: Step) => void;
  onSelect: () => void;
}

/** Full-size controls for the grid, whose cells are under 44 pt on most phones. */
export function ArrowKeys({ hasStart, onMove, onSelect }: ArrowKeysProps) {
  const { t } = useTranslation("games");
  const end = hasStart ? "last" : "first";
  return (
    <View className="flex-row items-center gap-1.5 pt-2">
      {ARROWS.map(({ direction, icon, step }) => (
        <IconButton
          key={direction}
          isOutlined
          icon={icon}
          color="link"
          label={t(`wordSearch.move.${direction}`)}
          onPress={() => onMove(step)}
        />
      ))}
      <Button
        size="compact"
        className="flex-1 px-2"
        label={t(`wordSearch.mark.${end}`)}
        accessibilityLabel={t(`wordSearch.markLabel.${end}`)}
        onPress={onSelect}
      />
    </View>
  );
}
