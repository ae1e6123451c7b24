import { useTranslation } from "react-i18next";

import { AccountField } from "@/components/accounts/account-field";
import { AccountForm } from "@/components/accounts/account-form";
import { useAccountForm } from "@/hooks/use-account-form";
import { useRequestResetCode } from "@/hooks/use-email-codes";
import { forgotPasswordSchema } from "@/lib/accounts/form-schemas";
import type { ScreenProps } from "@/lib/navigation/routes";

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<"ForgotPassword">) {
  const { t } = useTranslation("accounts");
  const requestCode = useRequestResetCode();
  const form = useAccountForm({
    schema: forgotPasswordSchema,
    defaultValues: route.params,
    mutation: requestCode,
    onSubmit: ({ email }) =>
      requestCode.mutate(email, {
        onSuccess: ({ codeId }) => navigation.navigate("ResetPassword", { email, codeId }),
      }),
  });

  return (
    <AccountForm
      form={form}
      title={t("forgotPassword.title")}
      subtitle={t("forgotPassword.subtitle")}
      submitLabel={t("forgotPassword.submit")}
    >
      <AccountField form={form} name="email" kind="email" />
    </AccountForm>
  );
}
