import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AccountForm } from "@/components/accounts/account-form";
import { IdentityButtons } from "@/components/accounts/identity-buttons";
import { CURRENT_PASSWORD_INPUT_PROPS, EMAIL_INPUT_PROPS } from "@/components/accounts/input-props";
import { SessionEndNotice } from "@/components/accounts/session-end-notice";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { useSession, useSignIn } from "@/hooks/use-session";
import { signInSchema } from "@/lib/accounts/form-schemas";
import type { ScreenProps } from "@/lib/navigation/routes";

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">) {
  const { t } = useTranslation("accounts");
  const { lastEmail, endReason } = useSession();
  const signIn = useSignIn();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: route.params?.email ?? lastEmail ?? "", password: "" },
  });
  const submitForm = () => void handleSubmit((values) => signIn.mutate(values))();
  const heading = endReason === "accountDeleted" ? "afterDeletion" : "signIn";

  return (
    <AccountForm
      title={t(`${heading}.title`)}
      subtitle={t(`${heading}.subtitle`)}
      error={signIn.error}
      submission={{ label: t("signIn.submit"), isLoading: signIn.isPending, onPress: submitForm }}
    >
      <SessionEndNotice />
      <IdentityButtons />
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
        {...CURRENT_PASSWORD_INPUT_PROPS}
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
          label={t("signIn.forgotPassword")}
          onPress={() => navigation.navigate("ForgotPassword", { email: getValues("email") })}
        />
        <Button
          variant="plain"
          size="compact"
          label={t("signIn.switch")}
          onPress={() => navigation.replace("CreateAccount", { email: getValues("email") })}
        />
      </View>
    </AccountForm>
  );
}
