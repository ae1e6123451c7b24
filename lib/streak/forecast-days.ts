import { type ActiveCard, countDueCards } from "@/lib/cards/due-cards";
import { calculateStreak } from "@/lib/streak/calculate-streak";
import { addDays } from "@/lib/time/local-date";

const FORECAST_DAY_COUNT = 30;

export interface DayForecast {
  date: string;
  hasActivity: boolean;
  streakDays: number;
  dueCardCount: number;
}

/** The values of `today` and the following dates, assuming no further activity. */
export function forecastDays(
  activityDates: string[],
  cards: ActiveCard[],
  today: string,
): DayForecast[] {
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, offset) => {
    const date = addDays(today, offset);
    return {
      date,
      hasActivity: activityDates.includes(date),
      streakDays: calculateStreak(activityDates, date),
      dueCardCount: countDueCards(cards, date),
    };
  });
}
