import type { ApiSchemas } from "@/lib/api/api-client";

/** In Unicode code points, as on the server. */
export const MAX_NOTE_LENGTH = 2000;

export type NoteData = ApiSchemas["Note"];
export type Note = NoteData & { id: string };
export type StepReference = Pick<NoteData, "lessonId" | "stepId">;

/** The notes that are not deleted, most recently edited first. `stepId` limits them to one step. */
export function listNotes(notesById: Record<string, NoteData>, stepId?: string): Note[] {
  return Object.entries(notesById)
    .filter(([, data]) => !data.deleted && (stepId === undefined || data.stepId === stepId))
    .map(([id, data]) => ({ note: { ...data, id }, time: Date.parse(data.updatedAt) }))
    .sort((first, second) => second.time - first.time)
    .map(({ note }) => note);
}

/** A pending edit keeps the `version` that it was based on. */
export function convertToNoteEdit({ version, ...content }: NoteData): ApiSchemas["NoteEdit"] {
  return { ...content, baseVersion: version };
}
