import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useAccountScope } from "@/hooks/data-provider";
import { useRecords } from "@/hooks/use-records";
import { type CardSchedule, type Grade, NEW_CARD } from "@/lib/cards/schedule";
import type { Card } from "@/lib/content/types";

export type CardWithTopic = Card & { topic: string };

export interface CardSession {
  /** Undefined after the last card. */
  card: CardWithTopic | undefined;
  /** The current card's schedule before its review. */
  schedule: CardSchedule;
  /** One per reviewed card. A card that was studied before its due date has no grade. */
  grades: (Grade | undefined)[];
  /** Why the last review or undo was not stored. The session then stays on its card. */
  error: Error | null;
  reviewCard: (grade?: Grade) => void;
  undoReview: () => void;
}

interface Review {
  cardId: string;
  grade: Grade | undefined;
  previousSchedule: CardSchedule;
}

export function useCardSession(cards: CardWithTopic[]): CardSession {
  const actions = useAccountScope().cards;
  const states = useRecords("cardState");
  const [reviews, setReviews] = useState<Review[]>([]);
  const card = cards[reviews.length];
  const schedule = (card && states[card.id]) ?? NEW_CARD;

  const review = useMutation({
    mutationFn: ({ cardId, grade }: Review) => actions.reviewCard(cardId, grade),
    onSuccess: (_, completed) => setReviews([...reviews, completed]),
  });
  const undo = useMutation({
    mutationFn: async ({ cardId, grade, previousSchedule }: Review) => {
      if (grade) await actions.restoreCard(cardId, previousSchedule);
    },
    onSuccess: () => setReviews(reviews.slice(0, -1)),
  });
  const isSaving = review.isPending || undo.isPending;

  return {
    card,
    // The record changes just before the session moves on, which must not redraw the grades.
    schedule: review.isPending ? review.variables.previousSchedule : schedule,
    grades: reviews.map(({ grade }) => grade),
    error: review.error ?? undo.error,
    reviewCard(grade) {
      if (!card || isSaving) return;
      undo.reset();
      review.mutate({ cardId: card.id, grade, previousSchedule: schedule });
    },
    undoReview() {
      const lastReview = reviews.at(-1);
      if (!lastReview || isSaving) return;
      review.reset();
      undo.mutate(lastReview);
    },
  };
}
