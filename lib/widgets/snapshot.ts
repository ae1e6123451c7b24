import type { Catalog } from "@/lib/content/types";
import { getRunPosition, type ProgressByLessonId } from "@/lib/courses/course-progress";
import { suggestLesson } from "@/lib/courses/suggest-lesson";
import { i18n } from "@/lib/i18n";
import { buildLessonUrl, CARDS_URL, STREAK_URL } from "@/lib/links/deep-links";
import { isPlanSufficient, type Plan } from "@/lib/plans/plan";
import type { DayForecast } from "@/lib/streak/forecast-days";

// targets/widget/Snapshot.swift decodes these four types. Change both files together.
export interface WidgetMetric {
  count: number;
  label: string;
  accessibilityLabel: string;
  url: string;
}

export interface WidgetDay {
  date: string;
  streak: WidgetMetric;
  cards: WidgetMetric;
}

export interface WidgetLesson {
  overline: string;
  title: string;
  /** The share of steps behind the learner. Null unless the lesson is in progress. */
  fraction: number | null;
  url: string;
}

export interface WidgetSnapshot {
  lesson: WidgetLesson;
  /** Consecutive dates, from the date of writing. */
  days: WidgetDay[];
}

export interface WidgetPublisher {
  /** Stores `snapshot` and redraws the widgets. Null shows the signed-out widget. */
  publish(snapshot: WidgetSnapshot | null): Promise<void>;
}

const t = i18n.getFixedT(null, ["widgets", "home"]);

export function buildWidgetDay({ date, streakDays, dueCardCount }: DayForecast): WidgetDay {
  return {
    date,
    streak: {
      count: streakDays,
      label: t("streak.label"),
      accessibilityLabel: t("streak.description", { count: streakDays }),
      url: STREAK_URL,
    },
    cards: {
      count: dueCardCount,
      label: t("cards.label", { count: dueCardCount }),
      accessibilityLabel: t("cards.description", { count: dueCardCount }),
      url: CARDS_URL,
    },
  };
}

export function buildWidgetLesson(
  catalog: Catalog,
  progressByLessonId: ProgressByLessonId,
  plan: Plan,
): WidgetLesson {
  const lesson = suggestLesson(catalog, progressByLessonId, plan);
  if (!lesson) {
    return {
      overline: t("home:continue.finishedOverline"),
      title: t("home:continue.finishedTitle"),
      fraction: null,
      url: CARDS_URL,
    };
  }
  const position = isPlanSufficient(plan, lesson.requiredPlan)
    ? getRunPosition(lesson, progressByLessonId[lesson.id])
    : null;
  return {
    overline: position ? t("position", { ...position }) : t("home:continue.nextOverline"),
    title: lesson.title,
    fraction: position?.fraction ?? null,
    url: buildLessonUrl(lesson.id),
  };
}

/** Returns the day of `date`, or the nearest one if `date` is outside the snapshot. */
export function selectWidgetDay({ days }: WidgetSnapshot, date: string): WidgetDay | undefined {
  return days.find((day) => day.date >= date) ?? days.at(-1);
}
