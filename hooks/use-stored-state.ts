import { useEffect, useState } from "react";

import { useAccountScope } from "@/hooks/data-provider";
import { useServices } from "@/hooks/use-services";

/**
 * State that the account's storage keeps under `key`, which must not change while mounted.
 * It is `initialValue` until the stored value is read. With a null `key`, nothing is stored.
 * `saveError` is set while the latest value is not stored.
 */
export function useStoredState<Value>(key: string | null, initialValue: Value) {
  const { storage } = useAccountScope();
  const { reportError } = useServices();
  const [value, setValue] = useState(initialValue);
  const [isLoaded, setIsLoaded] = useState(key === null);
  const [saveError, setSaveError] = useState<Error | null>(null);

  useEffect(() => {
    if (key === null) return;
    void storage
      .read(key)
      .then((storedValue) => storedValue !== undefined && setValue(storedValue as Value))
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
