import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useSyncExternalStore } from "react";

import { useAccountScope } from "@/hooks/data-provider";
import type { RecordsByType } from "@/lib/sync/record-store";
import type { RecordType } from "@/lib/sync/record-types";

/**
 * Renders the caller again when the result of `select` changes. Covered screens and inactive tabs
 * stay mounted, so they wait until they are focused: an answer renders only the screen in view.
 */
export function useRecordSelector<Value>(select: (records: RecordsByType) => Value): Value {
  const { state } = useAccountScope().records;
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener("focus", onChange);
      const unsubscribeFromRecords = state.subscribe(() => {
        if (!navigation || navigation.isFocused()) onChange();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromRecords();
      };
    },
    [state, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(state.getState().records));
}

/** All records of `type`, by key. */
export function useRecords<Type extends RecordType>(type: Type): RecordsByType[Type] {
  return useRecordSelector((records) => records[type]);
}

export function useRecord<Type extends RecordType>(
  type: Type,
  key: string,
): RecordsByType[Type][string] | undefined {
  return useRecordSelector(
    (records) => records[type][key] as RecordsByType[Type][string] | undefined,
  );
}
