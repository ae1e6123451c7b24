import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AccountField } from "@/components/accounts/account-field";
import { AccountForm } from "@/components/accounts/account-form";
import { IdentityButtons } from "@/components/accounts/identity-buttons";
import { LegalLinks } from "@/components/paywall/legal-links";
import { Button } from "@/components/ui/button";
import { useAccountForm } from "@/hooks/use-account-form";
import { useCreateAccount } from "@/hooks/use-session";
import { createAccountSchema } from "@/lib/accounts/form-schemas";
import type { ScreenProps } from "@/lib/navigation/routes";

export function CreateAccountScreen({ navigation, route }: ScreenProps<"CreateAccount">) {
  const { t } = useTranslation("accounts");
  const createAccount = useCreateAccount();
  const form = useAccountForm({
    schema: createAccountSchema,
    defaultValues: { displayName: "", email: route.params?.email ?? "", password: "" },
    mutation: createAccount,
    onSubmit: createAccount.mutate,
  });

  return (
    <AccountForm
      form={form}
      title={t("createAccount.title")}
      subtitle={t("createAccount.subtitle")}
      submitLabel={t("createAccount.submit")}
    >
      <IdentityButtons />
      <AccountField form={form} name="displayName" kind="name" nextName="email" />
      <AccountField form={form} name="email" kind="email" nextName="password" />
      <AccountField form={form} name="password" kind="newPassword" label={t("fields.password")} />
      <View>
        <Button
          variant="plain"
          size="compact"
          label={t("createAccount.switch")}
          onPress={() => navigation.replace("SignIn", { email: form.getValues("email") })}
        />
        <LegalLinks />
      </View>
    </AccountForm>
  );
}
