import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AccountForm } from "@/components/accounts/account-form";
import { CODE_INPUT_PROPS } from "@/components/accounts/input-props";
import { ResendCodeButton } from "@/components/accounts/resend-code-button";
import { FormField } from "@/components/ui/form-field";
import { useAccount } from "@/hooks/use-account";
import { useRequestVerificationCode, useVerifyEmail } from "@/hooks/use-email-codes";
import { verifyEmailSchema } from "@/lib/accounts/form-schemas";
import type { ScreenProps } from "@/lib/navigation/routes";

export function VerifyEmailScreen({ navigation, route }: ScreenProps<"VerifyEmail">) {
  const { t } = useTranslation(["settings", "accounts"]);
  const { email } = useAccount();
  const requestCode = useRequestVerificationCode();
  const verifyEmail = useVerifyEmail();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(verifyEmailSchema),
    defaultValues: { code: "" },
  });
  const submitForm = () =>
    void handleSubmit(({ code }) =>
      verifyEmail.mutate(
        { code, codeId: route.params.codeId },
        { onSuccess: () => navigation.goBack() },
      ),
    )();
  const resendCode = () => {
    verifyEmail.reset();
    requestCode.mutate(undefined, { onSuccess: (issuedCode) => navigation.setParams(issuedCode) });
  };

  return (
    <AccountForm
      title={t("accounts:code.title")}
      subtitle={t("email.codeSent", { email })}
      error={verifyEmail.error}
      submission={{
        label: t("email.submit"),
        isLoading: verifyEmail.isPending,
        onPress: submitForm,
      }}
    >
      <FormField
        {...CODE_INPUT_PROPS}
        control={control}
        name="code"
        label={t("accounts:fields.code")}
        onSubmitEditing={submitForm}
      />
      <ResendCodeButton request={requestCode} onPress={resendCode} />
    </AccountForm>
  );
}
