import { MAX_NOTE_LENGTH, type Note, type StepReference } from "@/lib/notes/notes";
import type { Services } from "@/lib/services/services";
import type { RecordStore } from "@/lib/sync/record-store";
import type { ServerClock } from "@/lib/sync/server-clock";

/**
 * A series of edits of one note. All of them are based on the `version` that the learner saw at
 * the start, so the server detects an edit that another device makes in the meantime.
 */
export type NoteDraft = Pick<Note, "id" | "lessonId" | "stepId" | "text" | "version" | "draftId">;

export interface NoteActions {
  createDraft(step: StepReference): NoteDraft;
  openDraft(note: Note): NoteDraft;
  /**
   * Stores the first `MAX_NOTE_LENGTH` code points of `text`, or deletes the note if `text` is
   * blank. Resolves once the change is on the device, and rejects with `StorageError`.
   */
  saveDraft(draft: NoteDraft, text: string): Promise<void>;
}

export function createNoteActions(
  records: RecordStore,
  serverClock: ServerClock,
  services: Pick<Services, "generateUuid">,
): NoteActions {
  function hasPendingEdit(noteId: string): boolean {
    const { changes } = records.state.getState();
    return changes.some(({ type, key }) => type === "note" && key === noteId);
  }

  return {
    createDraft: ({ lessonId, stepId }) => ({
      id: services.generateUuid(),
      draftId: services.generateUuid(),
      lessonId,
      stepId,
      text: "",
      version: 0,
    }),

    // The server may already hold an unacknowledged edit. Its draft continues, to avoid a conflict.
    openDraft: (note) => ({
      ...note,
      draftId: hasPendingEdit(note.id) ? note.draftId : services.generateUuid(),
    }),

    saveDraft: ({ id, lessonId, stepId, version, draftId }, text) =>
      records.edit((current) => {
        const deleted = text.trim() === "";
        const data = {
          lessonId,
          stepId,
          version,
          draftId,
          deleted,
          text: deleted ? "" : [...text].slice(0, MAX_NOTE_LENGTH).join(""),
          updatedAt: serverClock.createEditTimestamp(current.note[id]?.updatedAt),
        };
        return [{ type: "note", key: id, data }];
      }),
  };
}
