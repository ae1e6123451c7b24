import { type ApiClient, type ApiSchemas, getResponseData } from "@/lib/api/api-client";
import type { ChangeOutcome, RecordStore } from "@/lib/sync/record-store";
import { getChangeData } from "@/lib/sync/record-types";
import type { Change } from "@/lib/sync/stored-record";

const MAX_BATCH_CHANGES = 500;
// A UTF-16 code unit takes at most 3 bytes in UTF-8, so the body stays under the 1 MB limit.
const MAX_BATCH_CODE_UNITS = 300_000;

function takeBatch(changes: Change[]): Change[] {
  const batch: Change[] = [];
  let codeUnitCount = 0;
  for (const change of changes.slice(0, MAX_BATCH_CHANGES)) {
    codeUnitCount += JSON.stringify(change).length;
    if (batch.length > 0 && codeUnitCount > MAX_BATCH_CODE_UNITS) break;
    batch.push(change);
  }
  return batch;
}

function toRequestChange(change: Change): ApiSchemas["SyncChange"] {
  const { changeId, type, key } = change;
  return { changeId, type, key, data: getChangeData(change) } as ApiSchemas["SyncChange"];
}

function getOutcomes(batch: Change[], results: ApiSchemas["ChangeResult"][]): ChangeOutcome[] {
  return batch.map((change, index) => {
    const result = results[index];
    if (!result) throw new Error(`Expected ${batch.length} results, got ${results.length}`);
    return { change, rejection: result.error ?? null };
  });
}

export function getUnsentChanges(records: RecordStore): Change[] {
  return records.state.getState().changes.filter((change) => !change.rejection);
}

/** Sends the pending changes, oldest first, until none is left. */
export async function pushChanges(api: ApiClient, records: RecordStore): Promise<void> {
  let batch = takeBatch(getUnsentChanges(records));
  while (batch.length > 0) {
    const body = { changes: batch.map(toRequestChange) };
    const response = await getResponseData(api.POST("/v1/sync/push", { body }));
    await records.receive(response.records, getOutcomes(batch, response.results));
    batch = takeBatch(getUnsentChanges(records));
  }
}
