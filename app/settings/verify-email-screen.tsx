import { useTranslation } from "react-i18next";

import { AccountField } from "@/components/accounts/account-field";
import { AccountForm } from "@/components/accounts/account-form";
import { ResendCodeButton } from "@/components/accounts/resend-code-button";
import { useAccount } from "@/hooks/use-account";
import { useAccountForm } from "@/hooks/use-account-form";
import { useRequestVerificationCode, useVerifyEmail } from "@/hooks/use-email-codes";
import { verifyEmailSchema } from "@/lib/accounts/form-schemas";
import type { ScreenProps } from "@/lib/navigation/routes";

export function VerifyEmailScreen({ navigation, route }: ScreenProps<"VerifyEmail">) {
  const { t } = useTranslation(["settings", "accounts"]);
  const { codeId } = route.params;
  const { email } = useAccount();
  const requestCode = useRequestVerificationCode();
  const verifyEmail = useVerifyEmail();
  const form = useAccountForm({
    schema: verifyEmailSchema,
    defaultValues: { code: "" },
    mutation: verifyEmail,
    onSubmit: ({ code }) =>
      verifyEmail.mutate({ code, codeId }, { onSuccess: () => navigation.goBack() }),
  });

  function resendCode(): void {
    form.clearError();
    requestCode.mutate(undefined, { onSuccess: (issuedCode) => navigation.setParams(issuedCode) });
  }

  return (
    <AccountForm
      form={form}
      title={t("accounts:code.title")}
      subtitle={t("email.codeSent", { email })}
      submitLabel={t("email.submit")}
    >
      <AccountField form={form} name="code" kind="code" />
      <ResendCodeButton request={requestCode} onPress={resendCode} />
    </AccountForm>
  );
}
