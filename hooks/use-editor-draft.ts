import { z } from "zod/mini";

import { useServices } from "@/hooks/use-services";
import { useStoredState } from "@/hooks/use-stored-state";
import { addHistoryEntry, type HistoryEntry } from "@/lib/sandbox/history";
import { createPartialSchema } from "@/lib/storage/partial-schema";

const DRAFT_SHAPE = { isEdited: z.boolean() };
const HISTORY_ENTRY_SHAPE = { time: z.string(), wasSent: z.boolean() };

export interface EditorDraft<Value> {
  value: Value;
  isLoaded: boolean;
  history: HistoryEntry<Value>[];
  /** Set while the latest draft or history is not stored. */
  saveError: Error | null;
  editValue(value: Value): void;
  /** Replaces the draft. Edits that were never sent go to the history first. */
  loadValue(value: Value): void;
  markSent(): void;
}

/** A stored request or script with its history. A `lessonValue` leaves the stored draft alone. */
export function useEditorDraft<Value>(
  name: string,
  starterValue: Value,
  lessonValue?: Value,
): EditorDraft<Value> {
  const { clock } = useServices();
  const history = useStoredState(
    `sandbox/${name}/history`,
    z.array(createPartialSchema<HistoryEntry<Value>>(HISTORY_ENTRY_SHAPE)),
    [],
  );
  const draft = useStoredState(
    lessonValue === undefined ? `sandbox/${name}/draft` : null,
    createPartialSchema<{ value: Value; isEdited: boolean }>(DRAFT_SHAPE),
    { value: lessonValue ?? starterValue, isEdited: false },
  );
  const { value, isEdited } = draft.value;

  function addToHistory(wasSent: boolean): void {
    const time = new Date(clock.getTime()).toISOString();
    history.storeValue(addHistoryEntry(history.value, { value, time, wasSent }));
  }

  return {
    value,
    isLoaded: draft.isLoaded && history.isLoaded,
    history: history.value,
    saveError: draft.saveError ?? history.saveError,
    editValue: (nextValue) => draft.storeValue({ value: nextValue, isEdited: true }),
    loadValue(nextValue) {
      if (isEdited) addToHistory(false);
      draft.storeValue({ value: nextValue, isEdited: false });
    },
    markSent() {
      addToHistory(true);
      draft.storeValue({ value, isEdited: false });
    },
  };
}
