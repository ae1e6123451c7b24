import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  useForm,
} from "react-hook-form";
import { Keyboard, type TextInputProps } from "react-native";
import { z } from "zod/mini";

import { useAccountScope } from "@/hooks/data-provider";
import { useServices } from "@/hooks/use-services";
import { DRAFT_KEY_PREFIX } from "@/lib/storage/drafts";
import { createPartialSchema } from "@/lib/storage/partial-schema";

const DRAFT_SHAPE = { key: z.string(), recordId: z.string(), values: z.object({}) };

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
      const schema = createPartialSchema<FormDraft<Values>>(DRAFT_SHAPE);
      const storedDraft = schema.safeParse(await storage.read(key)).data;
      return storedDraft ?? { key, recordId: recordId ?? generateUuid(), values: {} };
    },
    gcTime: 0,
    staleTime: Infinity,
  });
}

/** A form that starts from `draft` and stores every change in it. */
export function useDraftForm<Values extends FieldValues>(
  draft: FormDraft<Values>,
  resolver: Resolver<Values>,
  initialValues: NoInfer<DefaultValues<Values>>,
) {
  const { storage } = useAccountScope();
  const { reportError } = useServices();
  const form = useForm<Values>({ resolver, defaultValues: { ...initialValues, ...draft.values } });
  const [saveError, setSaveError] = useState<Error | null>(null);
  const { subscribe, setFocus } = form;
  const { key, recordId } = draft;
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
  return {
    ...form,
    /** Set while the latest change is not stored. */
    saveError,
    removeDraft: () => void storage.remove([key]).catch(reportError),
    /** Closes the keyboard before `onValid`, so that a failure's notice leaves the fields in view. */
    submitValues: (onValid: (values: Values) => void) =>
      void form.handleSubmit((values) => {
        Keyboard.dismiss();
        onValid(values);
      })(),
    /** The props of a single-line field whose return key focuses the field `name`. */
    getNextKeyProps: (name: Path<Values>): TextInputProps => ({
      returnKeyType: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => setFocus(name),
    }),
  };
}
