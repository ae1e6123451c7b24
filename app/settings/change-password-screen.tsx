import { useTranslation } from "react-i18next";

import { AccountField } from "@/components/accounts/account-field";
import { AccountForm } from "@/components/accounts/account-form";
import { useAccountForm } from "@/hooks/use-account-form";
import { useChangePassword } from "@/hooks/use-account-settings";
import { changePasswordSchema } from "@/lib/accounts/form-schemas";
import type { ScreenProps } from "@/lib/navigation/routes";

export function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePassword">) {
  const { t } = useTranslation("settings");
  const changePassword = useChangePassword();
  const returnToSettings = () => navigation.popTo("Settings", { isPasswordChanged: true });
  const form = useAccountForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: "", newPassword: "" },
    mutation: changePassword,
    onSubmit: (values) => changePassword.mutate(values, { onSuccess: returnToSettings }),
  });

  return (
    <AccountForm
      form={form}
      title={t("password.title")}
      subtitle={t("password.subtitle")}
      submitLabel={t("password.submit")}
    >
      <AccountField
        form={form}
        name="currentPassword"
        kind="currentPassword"
        nextName="newPassword"
      />
      <AccountField form={form} name="newPassword" kind="newPassword" />
    </AccountForm>
  );
}
