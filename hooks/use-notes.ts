import { useMemo } from "react";

import { useAccountScope } from "@/hooks/data-provider";
import { useRecords } from "@/hooks/use-records";
import type { NoteActions } from "@/lib/notes/note-actions";
import { listNotes, type Note } from "@/lib/notes/notes";

/** The learner's notes, most recently edited first. */
export function useNotes(): Note[] {
  const notesById = useRecords("note");
  return useMemo(() => listNotes(notesById), [notesById]);
}

/** The notes on one step, most recently edited first. */
export function useStepNotes(stepId: string): Note[] {
  const notesById = useRecords("note");
  return useMemo(() => listNotes(notesById, stepId), [notesById, stepId]);
}

export function useNoteActions(): NoteActions {
  return useAccountScope().notes;
}
