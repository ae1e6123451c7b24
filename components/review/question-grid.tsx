import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { PART_STYLES, type PartState } from "@/components/tasks/part-styles";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { joinDetails } from "@/lib/text/join-details";
import { mergeClasses } from "@/lib/theme/merge-classes";
import type { ColorName } from "@/lib/theme/palette";

export interface GridCell {
  status: "unanswered" | "answered" | "correct" | "incorrect";
  isFlagged: boolean;
}

const CELL_STYLES: Record<
  GridCell["status"],
  { state: PartState; icon?: IconName; color?: ColorName }
> = {
  unanswered: { state: "idle" },
  answered: { state: "selected", icon: "ellipse", color: "link" },
  correct: { state: "correct", icon: "checkmark-sharp", color: "success" },
  incorrect: { state: "incorrect", icon: "close-sharp", color: "error" },
};

interface QuestionGridProps {
  cells: GridCell[];
  onSelect: (index: number) => void;
}

export function QuestionGrid({ cells, onSelect }: QuestionGridProps) {
  const { t } = useTranslation("review");
  return (
    <View className="-m-[3px] flex-row flex-wrap">
      {cells.map(({ status, isFlagged }, index) => {
        const { state, icon, color } = CELL_STYLES[status];
        return (
          <View key={index} className="w-1/5 p-[3px]">
            <Pressable
              role="button"
              aria-label={joinDetails(
                t("grid.question", { position: index + 1 }),
                t(`grid.${status}`),
                isFlagged && t("grid.flagged"),
              )}
              onPress={() => onSelect(index)}
              className={mergeClasses(
                "min-h-11 flex-row items-center justify-center gap-1 rounded-control border active:opacity-60",
                PART_STYLES[state].frameClass,
              )}
            >
              <Text variant="label" maxFontSizeMultiplier={1.4}>
                {index + 1}
              </Text>
              {icon && <Icon name={icon} size={status === "answered" ? 8 : 14} color={color} />}
              {isFlagged && (
                <View className="absolute -right-1 -top-1 rounded-full border border-warning bg-background p-0.5">
                  <Icon name="flag" size={11} color="warning" />
                </View>
              )}
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}
