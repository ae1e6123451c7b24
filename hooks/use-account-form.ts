import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type DefaultValues, type UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";
import type { ZodMiniType } from "zod/mini";

export type AccountFormValues = Record<string, string>;

interface AccountFormOptions<Values extends AccountFormValues> {
  schema: ZodMiniType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** The request that the form leads to. */
  mutation: { isPending: boolean; error: Error | null; reset: () => void };
  /** Receives the valid values, as parsed by `schema`. */
  onSubmit: (values: Values) => void;
}

export interface AccountFormState<Values extends AccountFormValues> extends Pick<
  UseFormReturn<Values>,
  "control" | "getValues" | "setFocus"
> {
  isPending: boolean;
  error: Error | null;
  submitForm: () => void;
  clearError: () => void;
}

/** Binds a validated form to the mutation that submits it. */
export function useAccountForm<Values extends AccountFormValues>({
  schema,
  defaultValues,
  mutation,
  onSubmit,
}: AccountFormOptions<Values>): AccountFormState<Values> {
  const { control, getValues, setFocus, handleSubmit } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isPending, error } = mutation;

  function submitForm(): void {
    // The return key stays enabled while the button is disabled.
    if (isPending) return;
    void handleSubmit((values) => {
      Keyboard.dismiss();
      onSubmit(values);
    })();
  }

  function clearError(): void {
    if (error) mutation.reset();
  }

  return { control, getValues, setFocus, isPending, error, submitForm, clearError };
}
