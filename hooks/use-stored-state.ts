import { useEffect, useEffectEvent, useState } from "react";
import type { z } from "zod/mini";

import { useAccountScope } from "@/hooks/data-provider";
import { useServices } from "@/hooks/use-services";

export interface StoredState<Value> {
  value: Value;
  isLoaded: boolean;
  /** Set while the latest value is not stored. */
  saveError: Error | null;
  storeValue(value: Value): void;
}

/**
 * State that the account's storage keeps under `key`, which must not change while mounted.
 * It is `initialValue` until a value that matches `schema` is read.
 * With a null `key`, nothing is stored.
 */
export function useStoredState<Value>(
  key: string | null,
  schema: z.ZodMiniType<Value>,
  initialValue: Value,
): StoredState<Value> {
  const { storage } = useAccountScope();
  const { reportError } = useServices();
  const [value, setValue] = useState(initialValue);
  const [isLoaded, setIsLoaded] = useState(key === null);
  const [saveError, setSaveError] = useState<Error | null>(null);

  const restoreValue = useEffectEvent((storedValue: unknown) => {
    const result = schema.safeParse(storedValue);
    if (result.success) setValue(result.data);
  });
  useEffect(() => {
    if (key === null) return;
    void storage
      .read(key)
      .then((storedValue) => restoreValue(storedValue))
      .catch(reportError)
      .finally(() => setIsLoaded(true));
  }, [key, storage, reportError]);

  function storeValue(nextValue: Value): void {
    setValue(nextValue);
    if (key !== null)
      storage.write([[key, nextValue]]).then(() => setSaveError(null), setSaveError);
  }

  return { value, isLoaded, saveError, storeValue };
}
