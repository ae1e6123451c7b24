import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { ForecastDay } from "@/lib/cards/due-cards";
import { mergeClasses } from "@/lib/theme/merge-classes";

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 44;

function getBarClass(day: ForecastDay, isToday: boolean): string {
  if (day.cardCount === 0) return "bg-border";
  return isToday ? "bg-primary" : "bg-link/40";
}

export function ForecastChart({ days }: { days: ForecastDay[] }) {
  const { t } = useTranslation("cards");
  const maxCount = Math.max(1, ...days.map((day) => day.cardCount));
  const summary = days
    .map((day) => `${dayjs(day.date).format("dddd")} ${day.cardCount}`)
    .join(", ");
  return (
    <View
      accessible
      role="img"
      aria-label={t("forecast", { summary })}
      className="flex-row items-end gap-1"
    >
      {days.map((day, index) => (
        <View key={day.date} className="w-3.5 items-center gap-1">
          <View
            className={mergeClasses("w-3 rounded", getBarClass(day, index === 0))}
            style={{
              height:
                MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * day.cardCount) / maxCount,
            }}
          />
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.1}
            className={mergeClasses(
              "text-[11px] leading-[14px]",
              index === 0 && "font-bold text-link",
            )}
          >
            {dayjs(day.date).format("dd").charAt(0)}
          </Text>
        </View>
      ))}
    </View>
  );
}
