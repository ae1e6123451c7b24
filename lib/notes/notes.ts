import type { ApiSchemas } from "@/lib/api/api-client";

/** In Unicode code points, as on the server. */
export const MAX_NOTE_LENGTH = 2000;

export type NoteData = ApiSchemas["Note"];
export type Note = NoteData & { id: string };
export type StepReference = Pick<NoteData, "lessonId" | "stepId">;

/** The notes that are not deleted, most recently edited first. */
export function listNotes(notesById: Record<string, NoteData>): Note[] {
  return Object.entries(notesById)
    .map(([id, data]) => ({ ...data, id }))
    .filter((note) => !note.deleted)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

/** A pending edit keeps the `version` that it was based on. */
export function toNoteChangeData({ version, ...content }: NoteData): ApiSchemas["NoteEdit"] {
  return { ...content, baseVersion: version };
}
