import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { useAccountScope } from "@/hooks/data-provider";
import { useServices } from "@/hooks/use-services";
import { DRAFT_KEY_PREFIX } from "@/lib/storage/drafts";

export interface FormDraft<Values> {
  key: string;
  /** The ID that the record will have. It is stored too, so that a retry creates no copy. */
  recordId: string;
  values: Partial<Values>;
}

/** Loads the draft stored under `draftKey`, or starts one for `recordId` or a new record. */
export function useStoredDraft<Values>(draftKey: string, recordId: string | undefined) {
  const { storage } = useAccountScope();
  const { generateUuid } = useServices();
  const key = DRAFT_KEY_PREFIX + draftKey;
  return useQuery({
    queryKey: [key],
    queryFn: async (): Promise<FormDraft<Values>> => {
      const storedDraft = (await storage.read(key)) as FormDraft<Values> | undefined;
      return storedDraft ?? { key, recordId: recordId ?? generateUuid(), values: {} };
    },
    gcTime: 0,
    staleTime: Infinity,
  });
}

/** Stores every change of a form. `saveError` is set while the latest change is not stored. */
export function useDraftAutosave<Values extends FieldValues>(
  { key, recordId }: FormDraft<Values>,
  subscribe: UseFormReturn<Values>["subscribe"],
) {
  const { storage } = useAccountScope();
  const { reportError } = useServices();
  const [saveError, setSaveError] = useState<Error | null>(null);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          void storage
            .write([[key, { key, recordId, values }]])
            .then(() => setSaveError(null), setSaveError),
      }),
    [subscribe, storage, key, recordId],
  );
  return { saveError, removeDraft: () => void storage.remove([key]).catch(reportError) };
}
