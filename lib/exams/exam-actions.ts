import { type ApiClient, type ApiSchemas, getResponseData } from "@/lib/api/api-client";
import { NO_ANSWERS } from "@/lib/exams/answers";
import { createExamClock } from "@/lib/exams/exam-clock";
import type { Exam, ExamAnswer, ExamResult } from "@/lib/exams/types";
import type { Clock } from "@/lib/services/services";
import type { RecordsByType, RecordStore } from "@/lib/sync/record-store";
import type { ServerClock } from "@/lib/sync/server-clock";
import type { SyncEngine } from "@/lib/sync/sync-engine";

export type AnswerEdit = Partial<Omit<ExamAnswer, "updatedAt">>;

export interface ExamActions {
  getRemainingSeconds(exam: Exam): number;
  /** Resolves to the ID of the course's running exam, which may have started earlier. */
  start(courseId: string): Promise<string>;
  /** Stores an answer or a flag on the device. Past the deadline it does nothing. */
  saveAnswer(examId: string, questionId: string, edit: AnswerEdit): Promise<void>;
  submit(examId: string): Promise<ExamResult | null>;
  /** Resolves to null while the exam has time left on the server's clock. */
  fetchResult(examId: string): Promise<ExamResult | null>;
}

interface ExamActionsOptions {
  api: ApiClient;
  records: RecordStore;
  sync: SyncEngine;
  clock: Clock;
  serverClock: ServerClock;
}

/** The server's time has passed each of these, whatever the device's clock says now. */
function listStoredTimes({ exam, examAnswers }: RecordsByType): number[] {
  return Object.entries(exam)
    .filter(([, { status }]) => status === "running")
    .flatMap(([examId, { startedAt }]) => {
      const answers = Object.values((examAnswers[examId] ?? NO_ANSWERS).byQuestionId);
      return [startedAt, ...answers.map((answer) => answer.updatedAt)];
    })
    .map(Date.parse);
}

export function createExamActions(options: ExamActionsOptions): ExamActions {
  const { api, records, sync, clock, serverClock } = options;
  const getRecords = () => records.state.getState().records;
  const initialTimeMs = Math.max(serverClock.getTime(), ...listStoredTimes(getRecords()));
  const examClock = createExamClock(clock, initialTimeMs);
  sync.state.subscribe((current, previous) => {
    if (current.lastSyncedAt !== previous.lastSyncedAt)
      examClock.synchronize(serverClock.getTime());
  });

  function getRemainingSeconds({ startedAt, durationMin }: Exam): number {
    const elapsedMs = Math.max(examClock.getTime() - Date.parse(startedAt), 0);
    return Math.max(durationMin * 60 - Math.floor(elapsedMs / 1000), 0);
  }

  async function storeResponse({ record, serverTime }: ApiSchemas["ExamResponse"]): Promise<void> {
    examClock.synchronize(Date.parse(serverTime));
    await records.receive([record]);
  }

  return {
    getRemainingSeconds,

    async start(courseId) {
      const response = await getResponseData(api.POST("/v1/exams", { body: { courseId } }));
      await storeResponse(response);
      return response.record.key;
    },

    saveAnswer: (examId, questionId, edit) =>
      records.edit((current) => {
        const exam = current.exam[examId];
        if (exam?.status !== "running" || getRemainingSeconds(exam) === 0) return [];
        const { byQuestionId } = current.examAnswers[examId] ?? NO_ANSWERS;
        const previous = byQuestionId[questionId];
        const earliestTime = previous ? Date.parse(previous.updatedAt) + 1 : 0;
        const updatedAt = new Date(Math.max(examClock.getTime(), earliestTime)).toISOString();
        const answer = { optionId: null, isFlagged: false, ...previous, ...edit, updatedAt };
        const data = { byQuestionId: { ...byQuestionId, [questionId]: answer } };
        return [{ type: "examAnswers", key: examId, data }];
      }),

    async submit(examId) {
      await records.waitForWrites();
      const response = await getResponseData(
        api.POST("/v1/exams/{id}/submission", {
          params: { path: { id: examId } },
          body: getRecords().examAnswers[examId] ?? NO_ANSWERS,
        }),
      );
      await storeResponse(response);
      return response.result;
    },

    async fetchResult(examId) {
      // Answers that were given offline must reach the server before it reports the result.
      await sync.run();
      const response = await getResponseData(
        api.GET("/v1/exams/{id}", { params: { path: { id: examId } } }),
      );
      await storeResponse(response);
      return response.result;
    },
  };
}
