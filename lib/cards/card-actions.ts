import {
  type CardSchedule,
  type Grade,
  isCardDue,
  NEW_CARD,
  scheduleCard,
} from "@/lib/cards/schedule";
import type { Clock } from "@/lib/services/services";
import { buildActivityEdits } from "@/lib/streak/activity";
import type { RecordsByType, RecordStore } from "@/lib/sync/record-store";
import type { RecordEdit } from "@/lib/sync/record-types";
import type { ServerClock } from "@/lib/sync/server-clock";
import { getLocalDate } from "@/lib/time/local-date";

/** Each action resolves once its change is on the device, and rejects with `StorageError`. */
export interface CardActions {
  /** Counts towards the streak. A card that is not due, or has no `grade`, keeps its schedule. */
  reviewCard(cardId: string, grade?: Grade): Promise<void>;
  /** Undoes a grade. */
  restoreCard(cardId: string, schedule: CardSchedule): Promise<void>;
}

export function createCardActions(
  records: RecordStore,
  clock: Clock,
  serverClock: ServerClock,
): CardActions {
  function buildEdit(current: RecordsByType, cardId: string, schedule: CardSchedule): RecordEdit {
    const updatedAt = serverClock.createEditTimestamp(current.cardState[cardId]?.updatedAt);
    return { type: "cardState", key: cardId, data: { ...schedule, updatedAt } };
  }

  return {
    reviewCard: (cardId, grade) =>
      records.edit((current) => {
        const today = getLocalDate(clock);
        const card = current.cardState[cardId] ?? NEW_CARD;
        const activityEdits = buildActivityEdits(current, today);
        if (!grade || !isCardDue(card, today)) return activityEdits;
        return [...activityEdits, buildEdit(current, cardId, scheduleCard(card, grade, today))];
      }),

    restoreCard: (cardId, schedule) =>
      records.edit((current) => [buildEdit(current, cardId, schedule)]),
  };
}
