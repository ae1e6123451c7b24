import type { ApiSchemas } from "@/lib/api/api-client";
import { selectBestScore } from "@/lib/drills/scores";
import { mergeExamAnswers } from "@/lib/exams/answers";
import { convertToNoteEdit } from "@/lib/notes/notes";
import { mergeLessonProgress, toProgressChangeData } from "@/lib/progress/lesson-progress";
import { mergeReviewResults } from "@/lib/review/review-results";
import type { Change, StoredRecord } from "@/lib/sync/stored-record";

type ChangeData<Type> = Extract<ApiSchemas["SyncChange"], { type: Type }>["data"];

/** The data of each record type, as screens see it. */
export type RecordData = {
  [Record in ApiSchemas["SyncRecord"] as Record["type"]]: Record["data"];
} & {
  /** `isCorrect` stays on the device, which lists mistakes before the server has checked them. */
  attempt: ChangeData<"attempt"> & { isCorrect: boolean };
  problemReport: ChangeData<"problemReport">;
};

export type RecordType = keyof RecordData;
type EditableType = ApiSchemas["SyncChange"]["type"];

export type RecordEdit = {
  [Type in EditableType]: { type: Type; key: string; data: RecordData[Type] };
}[EditableType];

interface RecordTypeDefinition<Type extends RecordType> {
  isEditable: Type extends EditableType ? true : false;
  /** Predicts the server's merge. Without it, a pending edit hides the server's copy. */
  merge?(serverData: RecordData[Type], pendingData: RecordData[Type]): RecordData[Type];
  /** Converts to the change that the server takes. Without it, all data is pushed. */
  toChangeData?(data: RecordData[Type]): ChangeData<Type>;
}

/** A type that is added to the server's registry fails to compile until it is listed here. */
const RECORD_TYPES: { [Type in RecordType]: RecordTypeDefinition<Type> } = {
  account: { isEditable: false },
  activityDay: { isEditable: true },
  attempt: { isEditable: true, toChangeData: ({ isCorrect, ...attempt }) => attempt },
  cardState: { isEditable: true },
  drillBest: { isEditable: true, merge: selectBestScore },
  exam: { isEditable: false },
  examAnswers: { isEditable: true, merge: mergeExamAnswers },
  gameResult: { isEditable: true, merge: (serverData) => serverData },
  certificate: { isEditable: false },
  lessonProgress: {
    isEditable: true,
    merge: mergeLessonProgress,
    toChangeData: toProgressChangeData,
  },
  note: { isEditable: true, toChangeData: convertToNoteEdit },
  problemReport: { isEditable: true },
  reviewResult: { isEditable: true, merge: mergeReviewResults },
  taskSummary: { isEditable: false },
};

export const RECORD_TYPE_NAMES = Object.keys(RECORD_TYPES) as RecordType[];

export function isRecordType(type: string): type is RecordType {
  return type in RECORD_TYPES;
}

export function isEditableType(type: string): boolean {
  return isRecordType(type) && RECORD_TYPES[type].isEditable;
}

/** The server's copy of a record with the pending edit applied. */
export function getVisibleData<Type extends RecordType>(type: Type, record: StoredRecord): unknown {
  const serverData = record.server?.data as RecordData[Type] | undefined;
  const pendingData = record.pending?.data as RecordData[Type] | undefined;
  const { merge } = RECORD_TYPES[type];
  if (serverData && pendingData && merge) return merge(serverData, pendingData);
  return pendingData ?? serverData;
}

export function getChangeData<Type extends RecordType>(change: Change): unknown {
  const { toChangeData } = RECORD_TYPES[change.type as Type];
  return toChangeData ? toChangeData(change.data as RecordData[Type]) : change.data;
}
