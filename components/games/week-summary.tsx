import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PuzzleCountdown } from "@/components/games/puzzle-countdown";
import { GradientCard } from "@/components/ui/gradient-card";
import { Text } from "@/components/ui/text";
import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { getResultKey } from "@/lib/games/results";
import { GAME_TYPES } from "@/lib/games/schedule";
import { mergeClasses } from "@/lib/theme/merge-classes";
import { addDays } from "@/lib/time/local-date";

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

/** Today's count, and one square per game for each of the last seven days. */
export function WeekSummary() {
  const { t } = useTranslation("games");
  const results = useRecords("gameResult");
  const today = useToday();
  const countResults = (date: string) =>
    GAME_TYPES.filter((type) => getResultKey(date, type) in results).length;
  const todayCount = countResults(today);
  const total = GAME_TYPES.length;
  return (
    <GradientCard className="gap-0.5 p-4">
      <Text variant="overline" className="text-accent">
        {dayjs(today).format("dddd, MMMM D")}
      </Text>
      <Text variant="heading" className="text-white">
        {todayCount === total
          ? t("week.allFinished")
          : t("week.finishedCount", { count: todayCount, total })}
      </Text>
      <PuzzleCountdown />
      <View className="mt-3 flex-row justify-between">
        {DAY_OFFSETS.map((offset) => addDays(today, offset)).map((date) => (
          <View
            key={date}
            accessible
            aria-label={t("week.day", {
              day: dayjs(date).format("dddd"),
              finishedCount: countResults(date),
              total,
            })}
            className="items-center gap-1"
          >
            <View className="w-[26px] flex-row flex-wrap gap-[2px]">
              {GAME_TYPES.map((type) => (
                <View
                  key={type}
                  className={mergeClasses(
                    "h-[12px] w-[12px] rounded",
                    getResultKey(date, type) in results ? "bg-accent" : "bg-white/20",
                  )}
                />
              ))}
            </View>
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.3}
              className={date === today ? "font-bold text-white" : "text-hero-muted"}
            >
              {dayjs(date).format("dd")}
            </Text>
          </View>
        ))}
      </View>
    </GradientCard>
  );
}
