import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AccountForm } from "@/components/accounts/account-form";
import { CODE_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from "@/components/accounts/input-props";
import { ResendCodeButton } from "@/components/accounts/resend-code-button";
import { FormField } from "@/components/ui/form-field";
import { useRequestResetCode, useResetPassword } from "@/hooks/use-email-codes";
import { resetPasswordSchema } from "@/lib/accounts/form-schemas";
import type { ScreenProps } from "@/lib/navigation/routes";

export function ResetPasswordScreen({ navigation, route }: ScreenProps<"ResetPassword">) {
  const { t } = useTranslation("accounts");
  const { email, codeId } = route.params;
  const requestCode = useRequestResetCode();
  const resetPassword = useResetPassword();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { code: "", newPassword: "" },
  });
  const submitForm = () =>
    void handleSubmit((values) => resetPassword.mutate({ ...values, codeId }))();
  const resendCode = () => {
    resetPassword.reset();
    requestCode.mutate(email, { onSuccess: (issuedCode) => navigation.setParams(issuedCode) });
  };

  return (
    <AccountForm
      title={t("code.title")}
      subtitle={t("resetPassword.subtitle", { email })}
      error={resetPassword.error}
      submission={{
        label: t("resetPassword.submit"),
        isLoading: resetPassword.isPending,
        onPress: submitForm,
      }}
    >
      <FormField {...CODE_INPUT_PROPS} control={control} name="code" label={t("fields.code")} />
      <FormField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={control}
        name="newPassword"
        label={t("fields.newPassword")}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ResendCodeButton request={requestCode} onPress={resendCode} />
    </AccountForm>
  );
}
