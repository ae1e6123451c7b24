import { useTranslation } from "react-i18next";

import { AccountField } from "@/components/accounts/account-field";
import { AccountForm } from "@/components/accounts/account-form";
import { ResendCodeButton } from "@/components/accounts/resend-code-button";
import { useAccountForm } from "@/hooks/use-account-form";
import { useRequestResetCode, useResetPassword } from "@/hooks/use-email-codes";
import { resetPasswordSchema } from "@/lib/accounts/form-schemas";
import type { ScreenProps } from "@/lib/navigation/routes";

export function ResetPasswordScreen({ navigation, route }: ScreenProps<"ResetPassword">) {
  const { t } = useTranslation("accounts");
  const { email, codeId } = route.params;
  const requestCode = useRequestResetCode();
  const resetPassword = useResetPassword();
  const form = useAccountForm({
    schema: resetPasswordSchema,
    defaultValues: { code: "", newPassword: "" },
    mutation: resetPassword,
    onSubmit: (values) => resetPassword.mutate({ ...values, codeId }),
  });

  function resendCode(): void {
    form.clearError();
    requestCode.mutate(email, { onSuccess: (issuedCode) => navigation.setParams(issuedCode) });
  }

  return (
    <AccountForm
      form={form}
      title={t("code.title")}
      subtitle={t("resetPassword.subtitle", { email })}
      submitLabel={t("resetPassword.submit")}
    >
      <AccountField form={form} name="code" kind="code" nextName="newPassword" />
      <AccountField form={form} name="newPassword" kind="newPassword" />
      <ResendCodeButton request={requestCode} onPress={resendCode} />
    </AccountForm>
  );
}
