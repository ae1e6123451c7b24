import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AccountForm } from "@/components/accounts/account-form";
import { EMAIL_INPUT_PROPS } from "@/components/accounts/input-props";
import { FormField } from "@/components/ui/form-field";
import { useRequestResetCode } from "@/hooks/use-email-codes";
import { forgotPasswordSchema } from "@/lib/accounts/form-schemas";
import type { ScreenProps } from "@/lib/navigation/routes";

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<"ForgotPassword">) {
  const { t } = useTranslation("accounts");
  const requestCode = useRequestResetCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: route.params,
  });
  const submitForm = () =>
    void handleSubmit(({ email }) =>
      requestCode.mutate(email, {
        onSuccess: ({ codeId }) => navigation.navigate("ResetPassword", { email, codeId }),
      }),
    )();

  return (
    <AccountForm
      title={t("forgotPassword.title")}
      subtitle={t("forgotPassword.subtitle")}
      error={requestCode.error}
      submission={{
        label: t("forgotPassword.submit"),
        isLoading: requestCode.isPending,
        onPress: submitForm,
      }}
    >
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t("fields.email")}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </AccountForm>
  );
}
