import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useActivityDates, useStreak } from "@/hooks/use-streak";
import { useToday } from "@/hooks/use-today";
import { listCalendarWeeks } from "@/lib/streak/calendar-weeks";
import { mergeClasses } from "@/lib/theme/merge-classes";

export function ActivityCalendar() {
  const { t } = useTranslation("profile");
  const streak = useStreak();
  const today = useToday();
  const activityDates = new Set(useActivityDates());
  const weekCount = useWindowDimensions().width < 600 ? 15 : 26;
  const weeks = listCalendarWeeks(today, weekCount);
  const activeDayCount = weeks.flat().filter((date) => activityDates.has(date)).length;
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <IconTile icon="flame" color="amber" size={28} />
        <Text variant="label" className="grow">
          {streak > 0 ? t("activity.streak", { count: streak }) : t("activity.noStreak")}
        </Text>
        <Text variant="caption">{t("activity.range", { count: weekCount })}</Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t("activity.summary", { count: activeDayCount, weekCount })}
        className="flex-row gap-1"
      >
        {weeks.map((week) => (
          <View key={week[0]} className="flex-1 gap-1">
            {week.map((date) => (
              <View
                key={date}
                className={mergeClasses(
                  "aspect-square rounded-[5px]",
                  activityDates.has(date) ? "bg-primary" : "bg-border/70",
                  date === today && "border-selectable border-link",
                )}
              />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}
