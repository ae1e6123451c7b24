import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AccountForm } from "@/components/accounts/account-form";
import { EMAIL_INPUT_PROPS } from "@/components/accounts/email-input-props";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { useCreateAccount } from "@/hooks/use-session";
import { createAccountSchema, MIN_PASSWORD_LENGTH } from "@/lib/accounts/form-schemas";
import type { ScreenProps } from "@/lib/navigation/routes";

export function CreateAccountScreen({ navigation, route }: ScreenProps<"CreateAccount">) {
  const { t } = useTranslation("accounts");
  const createAccount = useCreateAccount();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createAccountSchema),
    defaultValues: { displayName: "", email: route.params?.email ?? "", password: "" },
  });
  const submitForm = () => void handleSubmit((values) => createAccount.mutate(values))();

  return (
    <AccountForm
      title={t("createAccount.title")}
      subtitle={t("createAccount.subtitle")}
      error={createAccount.error}
      submission={{
        label: t("createAccount.submit"),
        isLoading: createAccount.isPending,
        onPress: submitForm,
      }}
    >
      <FormField
        control={control}
        name="displayName"
        label={t("fields.name")}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("email")}
      />
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t("fields.email")}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormField
        secureTextEntry
        control={control}
        name="password"
        label={t("fields.password")}
        hint={t("fields.passwordHint", { limit: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        variant="plain"
        size="compact"
        label={t("createAccount.switch")}
        onPress={() => navigation.replace("SignIn", { email: getValues("email") })}
      />
    </AccountForm>
  );
}
