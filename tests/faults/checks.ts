/** Compares what the learners did and what their devices hold with the server's records. */
import { isDeepStrictEqual } from "node:util";

import { type ApiSchemas, createApiClient, getResponseData } from "@/lib/api/api-client";
import type { Device } from "@/tests/faults/device";
import type { Learner } from "@/tests/faults/learner";
import type { TrafficCounts } from "@/tests/faults/network";

const EXPECTED_OUTCOMES = ["200", "503", "connection error"];

type ServerRecord = ApiSchemas["SyncRecord"];

async function readServerRecords(apiUrl: string, token: string): Promise<ServerRecord[]> {
  const api = createApiClient({ apiUrl, fetch }, { token, onUnauthorized: console.error });
  const page = await getResponseData(api.GET("/v1/sync/pull"));
  if (page.hasMore) throw new Error(`Expected one page, got over ${page.records.length} records.`);
  return page.records;
}

/** Returns how often the server applied each edit, less how often the learner made it. */
function calculateEditDifferences(learner: Learner, records: ServerRecord[]): number[] {
  const summaries = records.filter((record) => record.type === "taskSummary");
  const notes = records.filter((record) => record.type === "note");
  const attemptDifferences = Object.entries(learner.attemptCounts).map(
    ([taskId, count]) =>
      (summaries.find(({ key }) => key === taskId)?.data.attemptCount ?? 0) - count,
  );
  // A note's version counts its writes. A repeated write can also appear as a conflict copy.
  const noteDifferences = Object.values(learner.noteTexts).map((text) => {
    const copies = notes.filter(({ data }) => data.text === text);
    return sumNumbers(copies.map(({ data }) => data.version)) - 1;
  });
  return [...attemptDifferences, ...noteDifferences];
}

function hasSameRecords(device: Device, records: ServerRecord[]): boolean {
  const deviceEntries = Object.entries(device.records.state.getState().records).flatMap(
    ([type, dataByKey]) =>
      Object.entries(dataByKey).map(([key, data]) => [`${type}/${key}`, data] as const),
  );
  const serverEntries = records.map(({ type, key, data }) => [`${type}/${key}`, data] as const);
  return isDeepStrictEqual(new Map(deviceEntries), new Map(serverEntries));
}

export function sumNumbers(numbers: number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0);
}

/** Returns a count for each kind of violation. All are zero when the drill passes. */
export async function countViolations(
  apiUrl: string,
  learners: Learner[],
  traffic: TrafficCounts,
): Promise<Record<string, number>> {
  const differences: number[] = [];
  let divergedDeviceCount = 0;
  let unnotifiedDeviceCount = 0;
  for (const learner of learners) {
    const records = await readServerRecords(apiUrl, learner.token);
    const serverVersion = records.at(-1)?.version;
    differences.push(...calculateEditDifferences(learner, records));
    for (const device of learner.devices) {
      if (!hasSameRecords(device, records)) divergedDeviceCount++;
      if (device.network.announcedVersion !== serverVersion) unnotifiedDeviceCount++;
    }
  }
  const unexpectedRequestCounts = [...traffic.requests]
    .filter(([outcome]) => !EXPECTED_OUTCOMES.includes(outcome))
    .map(([, count]) => count);

  return {
    "Edits lost": sumNumbers(differences.map((difference) => Math.max(-difference, 0))),
    "Edits applied twice": sumNumbers(differences.map((difference) => Math.max(difference, 0))),
    "Devices that differ from the server": divergedDeviceCount,
    "Sockets that missed the last version": unnotifiedDeviceCount,
    "Requests that timed out or got another status": sumNumbers(unexpectedRequestCounts),
  };
}
