import type { ApiSchemas } from "@/lib/api/api-client";
import { addDays } from "@/lib/time/local-date";

export type CardState = ApiSchemas["CardState"];
export type CardSchedule = Omit<CardState, "updatedAt">;

export const GRADES = ["again", "hard", "good", "easy"] as const;
export type Grade = (typeof GRADES)[number];

export const NEW_CARD: CardSchedule = {
  ease: 2.5,
  intervalDays: 0,
  dueOn: null,
  reps: 0,
  lapses: 0,
};

const FIRST_INTERVAL_DAYS: Record<Grade, number> = { again: 1, hard: 1, good: 2, easy: 4 };
const MAX_INTERVAL_DAYS = 365;
// Factors are whole percentages, because in floating point 25 × 2.3 is just under 57.5.
const HARD_FACTOR_PCT = 120;
const EASY_BONUS_PCT = 130;
const EASE_PENALTY_PCT = 20;
const MIN_EASE_PCT = 130;

function getEasePct(card: CardSchedule): number {
  return Math.round(card.ease * 100);
}

export function calculateIntervalDays(card: CardSchedule, grade: Grade): number {
  if (card.reps === 0 || grade === "again") return FIRST_INTERVAL_DAYS[grade];
  const factorPct = {
    hard: HARD_FACTOR_PCT,
    good: getEasePct(card),
    easy: (getEasePct(card) * EASY_BONUS_PCT) / 100,
  }[grade];
  const scaledDays = Math.round((card.intervalDays * factorPct) / 100);
  return Math.min(Math.max(scaledDays, card.intervalDays + 1), MAX_INTERVAL_DAYS);
}

/** The schedule after `grade` is given on the local date `today`. */
export function scheduleCard(card: CardSchedule, grade: Grade, today: string): CardSchedule {
  const intervalDays = calculateIntervalDays(card, grade);
  const isForgotten = grade === "again";
  const easePct = getEasePct(card) - (isForgotten ? EASE_PENALTY_PCT : 0);
  return {
    ease: Math.max(easePct, MIN_EASE_PCT) / 100,
    intervalDays,
    dueOn: addDays(today, intervalDays),
    reps: card.reps + 1,
    lapses: card.lapses + (isForgotten && card.reps > 0 ? 1 : 0),
  };
}

/** A card without a due date is new, and is due at once. */
export function isCardDue({ dueOn }: Pick<CardSchedule, "dueOn">, date: string): boolean {
  return dueOn === null || dueOn <= date;
}
