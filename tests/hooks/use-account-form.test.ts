import { act, renderHook } from "@testing-library/react-native";

import { useAccountForm } from "@/hooks/use-account-form";
import { editNameSchema } from "@/lib/accounts/form-schemas";

async function submitNameForm({ isPending }: { isPending: boolean }): Promise<jest.Mock> {
  const onSubmit = jest.fn();
  const { result } = renderHook(() =>
    useAccountForm({
      schema: editNameSchema,
      defaultValues: { displayName: " Sam " },
      mutation: { isPending, error: null, reset: jest.fn() },
      onSubmit,
    }),
  );
  await act(async () => result.current.submitForm());
  return onSubmit;
}

test("submits the values as the schema parses them", async () => {
  expect(await submitNameForm({ isPending: false })).toHaveBeenCalledWith({ displayName: "Sam" });
});

test("does not submit while the previous submission is pending", async () => {
  expect(await submitNameForm({ isPending: true })).not.toHaveBeenCalled();
});
