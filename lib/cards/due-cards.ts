import { type CardState, isCardDue } from "@/lib/cards/schedule";
import type { LessonSummary } from "@/lib/content/types";
import type { ProgressByLessonId } from "@/lib/courses/course-progress";
import { addDays } from "@/lib/time/local-date";

/** The most due cards in one session, so that a backlog is cleared in short batches. */
export const MAX_BATCH_SIZE = 20;

const FORECAST_DAY_COUNT = 7;
const SECONDS_PER_CARD = 12;

export interface CardReference {
  lessonId: string;
  cardId: string;
}

export interface ActiveCard extends CardReference {
  /** Null for a card that was never graded. */
  dueOn: string | null;
}

export interface ForecastDay {
  date: string;
  cardCount: number;
}

/** The cards under review: each card of a completed lesson, and any other that was graded. */
export function listActiveCards(
  openLessons: LessonSummary[],
  progressByLessonId: ProgressByLessonId,
  statesByCardId: Record<string, CardState>,
): ActiveCard[] {
  return openLessons.flatMap(({ id: lessonId, cardIds }) => {
    const cards = cardIds.map((cardId) => ({
      lessonId,
      cardId,
      dueOn: statesByCardId[cardId]?.dueOn ?? null,
    }));
    return progressByLessonId[lessonId]?.completed ? cards : cards.filter((card) => card.dueOn);
  });
}

/** The number of cards due on the local date `date`, if none is graded before then. */
export function countDueCards(cards: ActiveCard[], date: string): number {
  return cards.filter((card) => isCardDue(card, date)).length;
}

function compareDueDates(first: ActiveCard, second: ActiveCard): number {
  if (first.dueOn === second.dueOn) return 0;
  if (first.dueOn === null) return 1;
  if (second.dueOn === null) return -1;
  return first.dueOn < second.dueOn ? -1 : 1;
}

/** The cards of the next session: the longest overdue first, then new cards in course order. */
export function selectDueBatch(cards: ActiveCard[], today: string): ActiveCard[] {
  const dueCards = cards.filter((card) => isCardDue(card, today));
  return dueCards.sort(compareDueDates).slice(0, MAX_BATCH_SIZE);
}

/** The cards due today, overdue ones included, and those that become due on each later day. */
export function forecastWeek(cards: ActiveCard[], today: string): ForecastDay[] {
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, offset) => {
    const date = addDays(today, offset);
    const cardCount =
      offset === 0
        ? countDueCards(cards, date)
        : cards.filter(({ dueOn }) => dueOn === date).length;
    return { date, cardCount };
  });
}

export function estimateMinutes(cardCount: number): number {
  return Math.ceil((cardCount * SECONDS_PER_CARD) / 60);
}
