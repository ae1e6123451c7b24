import { useStore } from "zustand";

import { useAccountScope } from "@/hooks/data-provider";
import type { RecordsByType } from "@/lib/sync/record-store";
import type { RecordType } from "@/lib/sync/record-types";

/** All records of `type`, by key. */
export function useRecords<Type extends RecordType>(type: Type): RecordsByType[Type] {
  return useStore(useAccountScope().records.state, (state) => state.records[type]);
}

export function useRecord<Type extends RecordType>(
  type: Type,
  key: string,
): RecordsByType[Type][string] | undefined {
  return useStore(
    useAccountScope().records.state,
    (state) => state.records[type][key] as RecordsByType[Type][string] | undefined,
  );
}
