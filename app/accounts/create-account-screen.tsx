import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AccountForm } from "@/components/accounts/account-form";
import { IdentityButtons } from "@/components/accounts/identity-buttons";
import {
  EMAIL_INPUT_PROPS,
  NAME_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from "@/components/accounts/input-props";
import { LegalLinks } from "@/components/paywall/legal-links";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { useCreateAccount } from "@/hooks/use-session";
import { createAccountSchema } from "@/lib/accounts/form-schemas";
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
      <IdentityButtons />
      <FormField
        {...NAME_INPUT_PROPS}
        control={control}
        name="displayName"
        label={t("fields.name")}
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
        {...NEW_PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        label={t("fields.password")}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <View>
        <Button
          variant="plain"
          size="compact"
          label={t("createAccount.switch")}
          onPress={() => navigation.replace("SignIn", { email: getValues("email") })}
        />
        <LegalLinks />
      </View>
    </AccountForm>
  );
}
