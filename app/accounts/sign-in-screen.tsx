import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AccountField } from "@/components/accounts/account-field";
import { AccountForm } from "@/components/accounts/account-form";
import { IdentityButtons } from "@/components/accounts/identity-buttons";
import { SessionEndNotice } from "@/components/accounts/session-end-notice";
import { Button } from "@/components/ui/button";
import { useAccountForm } from "@/hooks/use-account-form";
import { useSession, useSignIn } from "@/hooks/use-session";
import { signInSchema } from "@/lib/accounts/form-schemas";
import type { ScreenProps } from "@/lib/navigation/routes";

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">) {
  const { t } = useTranslation("accounts");
  const { lastEmail, endReason } = useSession();
  const signIn = useSignIn();
  const form = useAccountForm({
    schema: signInSchema,
    defaultValues: { email: route.params?.email ?? lastEmail ?? "", password: "" },
    mutation: signIn,
    onSubmit: signIn.mutate,
  });
  const heading = endReason === "accountDeleted" ? "afterDeletion" : "signIn";

  return (
    <AccountForm
      form={form}
      title={t(`${heading}.title`)}
      subtitle={t(`${heading}.subtitle`)}
      submitLabel={t("signIn.submit")}
    >
      <SessionEndNotice />
      <IdentityButtons />
      <AccountField form={form} name="email" kind="email" nextName="password" />
      <AccountField
        form={form}
        name="password"
        kind="currentPassword"
        label={t("fields.password")}
      />
      <View>
        <Button
          variant="plain"
          size="compact"
          label={t("signIn.forgotPassword")}
          onPress={() => navigation.navigate("ForgotPassword", { email: form.getValues("email") })}
        />
        <Button
          variant="plain"
          size="compact"
          label={t("signIn.switch")}
          onPress={() => navigation.replace("CreateAccount", { email: form.getValues("email") })}
        />
      </View>
    </AccountForm>
  );
}
