import type { ApiSchemas } from "@/lib/api/api-client";
import { createReviewResult, mergeReviewResults } from "@/lib/review/review-results";
import type { Services } from "@/lib/services/services";
import type { RecordStore } from "@/lib/sync/record-store";
import { getLocalDate } from "@/lib/time/local-date";

export type ProblemReport = ApiSchemas["ProblemReport"];

/** Each action resolves once its change is on the device, and rejects with `StorageError`. */
export interface ReviewActions {
  /** Stores an answer to a task or question that was given outside a lesson. */
  recordAnswer(itemId: string, isCorrect: boolean): Promise<void>;
  reportProblem(report: ProblemReport): Promise<void>;
}

export function createReviewActions(
  records: RecordStore,
  services: Pick<Services, "clock" | "generateUuid">,
): ReviewActions {
  return {
    recordAnswer: (itemId, isCorrect) =>
      records.edit((current) => {
        const result = createReviewResult(isCorrect, getLocalDate(services.clock));
        const data = mergeReviewResults(current.reviewResult[itemId], result);
        return [{ type: "reviewResult", key: itemId, data }];
      }),

    reportProblem: (data) =>
      records.edit(() => [{ type: "problemReport", key: services.generateUuid(), data }]),
  };
}
