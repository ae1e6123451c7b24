import { useTranslation } from "react-i18next";

import { AccountField } from "@/components/accounts/account-field";
import { AccountForm } from "@/components/accounts/account-form";
import { useAccount } from "@/hooks/use-account";
import { useAccountForm } from "@/hooks/use-account-form";
import { useUpdateName } from "@/hooks/use-account-settings";
import { editNameSchema } from "@/lib/accounts/form-schemas";
import type { ScreenProps } from "@/lib/navigation/routes";

export function EditNameScreen({ navigation }: ScreenProps<"EditName">) {
  const { t } = useTranslation("settings");
  const { displayName } = useAccount();
  const updateName = useUpdateName();
  const form = useAccountForm({
    schema: editNameSchema,
    defaultValues: { displayName },
    mutation: updateName,
    onSubmit: (values) => updateName.mutate(values, { onSuccess: () => navigation.goBack() }),
  });

  return (
    <AccountForm
      form={form}
      title={t("name.title")}
      subtitle={t("name.subtitle")}
      submitLabel={t("name.submit")}
    >
      <AccountField form={form} name="displayName" kind="name" />
    </AccountForm>
  );
}
