import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AccountForm } from "@/components/accounts/account-form";
import { NAME_INPUT_PROPS } from "@/components/accounts/input-props";
import { FormField } from "@/components/ui/form-field";
import { useAccount } from "@/hooks/use-account";
import { useUpdateName } from "@/hooks/use-account-settings";
import { editNameSchema } from "@/lib/accounts/form-schemas";
import type { ScreenProps } from "@/lib/navigation/routes";

export function EditNameScreen({ navigation }: ScreenProps<"EditName">) {
  const { t } = useTranslation(["settings", "accounts"]);
  const { displayName } = useAccount();
  const updateName = useUpdateName();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(editNameSchema),
    defaultValues: { displayName },
  });
  const submitForm = () =>
    void handleSubmit((values) =>
      updateName.mutate(values, { onSuccess: () => navigation.goBack() }),
    )();

  return (
    <AccountForm
      title={t("name.title")}
      subtitle={t("name.subtitle")}
      error={updateName.error}
      submission={{ label: t("name.submit"), isLoading: updateName.isPending, onPress: submitForm }}
    >
      <FormField
        {...NAME_INPUT_PROPS}
        control={control}
        name="displayName"
        label={t("accounts:fields.name")}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </AccountForm>
  );
}
