import { randomUUID } from "node:crypto";

import { type CardState, NEW_CARD } from "@/lib/cards/schedule";
import type { NoteData } from "@/lib/notes/notes";

const UPDATED_AT = "2026-03-01T10:00:00.000Z";

export function buildCardState(dueOn: string): CardState {
  return { ...NEW_CARD, reps: 1, intervalDays: 4, dueOn, updatedAt: UPDATED_AT };
}

export function buildNote(lessonId: string, stepId: string, text: string): NoteData {
  return {
    lessonId,
    stepId,
    text,
    deleted: false,
    updatedAt: UPDATED_AT,
    draftId: randomUUID(),
    version: 1,
  };
}
