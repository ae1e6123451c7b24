import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";

import { Text } from "@/components/ui/text";
import { TONE_STYLES, type Tone } from "@/components/ui/tones";
import { calculateIntervalDays, type CardSchedule, type Grade, GRADES } from "@/lib/cards/schedule";
import { mergeClasses } from "@/lib/theme/merge-classes";

/** The width that four labels need in one row at the default text size. */
const MIN_ROW_WIDTH = 310;

export const GRADE_TONES: Record<Grade, Tone> = {
  again: "error",
  hard: "warning",
  good: "success",
  easy: "info",
};

interface GradeButtonsProps {
  schedule: CardSchedule;
  onGrade: (grade: Grade) => void;
}

/** The four grades with their next intervals. Large text moves them into two rows. */
export function GradeButtons({ schedule, onGrade }: GradeButtonsProps) {
  const { t } = useTranslation("cards");
  const { width, fontScale } = useWindowDimensions();
  const hasTwoRows = width < MIN_ROW_WIDTH * fontScale;
  return (
    <View className="flex-row flex-wrap gap-2">
      {GRADES.map((grade) => {
        const { backgroundClass, textClass } = TONE_STYLES[GRADE_TONES[grade]];
        const label = t(`grade.${grade}`);
        const interval = t("days", { count: calculateIntervalDays(schedule, grade) });
        return (
          <Pressable
            key={grade}
            role="button"
            aria-label={`${label}, ${interval}`}
            onPress={() => onGrade(grade)}
            className={mergeClasses(
              "min-h-[54px] grow items-center justify-center rounded-control py-1.5 active:opacity-70",
              backgroundClass,
            )}
            style={{ flexBasis: hasTwoRows ? "40%" : 0 }}
          >
            <Text variant="label" className={mergeClasses("font-bold", textClass)}>
              {label}
            </Text>
            <Text variant="caption" className={textClass}>
              {interval}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
