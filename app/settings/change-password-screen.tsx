import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AccountForm } from "@/components/accounts/account-form";
import {
  CURRENT_PASSWORD_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from "@/components/accounts/input-props";
import { FormField } from "@/components/ui/form-field";
import { useChangePassword } from "@/hooks/use-account-settings";
import { changePasswordSchema } from "@/lib/accounts/form-schemas";
import type { ScreenProps } from "@/lib/navigation/routes";

export function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePassword">) {
  const { t } = useTranslation(["settings", "accounts"]);
  const changePassword = useChangePassword();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: "", newPassword: "" },
  });
  const returnToSettings = () => navigation.popTo("Settings", { isPasswordChanged: true });
  const submitForm = () =>
    void handleSubmit((values) => changePassword.mutate(values, { onSuccess: returnToSettings }))();

  return (
    <AccountForm
      title={t("password.title")}
      subtitle={t("password.subtitle")}
      error={changePassword.error}
      submission={{
        label: t("password.submit"),
        isLoading: changePassword.isPending,
        onPress: submitForm,
      }}
    >
      <FormField
        {...CURRENT_PASSWORD_INPUT_PROPS}
        control={control}
        name="currentPassword"
        label={t("accounts:fields.currentPassword")}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("newPassword")}
      />
      <FormField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={control}
        name="newPassword"
        label={t("accounts:fields.newPassword")}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </AccountForm>
  );
}
