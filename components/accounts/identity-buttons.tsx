import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useIdentityProviders, useIdentitySignIn } from "@/hooks/use-identity";
import { describeError } from "@/lib/api/describe-error";

/** A button for each configured provider, then a divider that leads to the email form. */
export function IdentityButtons() {
  const { t } = useTranslation("accounts");
  const providers = useIdentityProviders();
  const signIn = useIdentitySignIn();
  if (providers.length === 0) return null;

  return (
    <View className="gap-2.5">
      {providers.map((entry) => {
        const isLoading = signIn.isPending && signIn.variables.provider === entry.provider;
        return (
          <Button
            key={entry.provider}
            variant="neutral"
            icon={`logo-${entry.provider}`}
            label={t(`identity.${entry.provider}`)}
            isLoading={isLoading}
            disabled={signIn.isPending && !isLoading}
            onPress={() => signIn.mutate(entry)}
          />
        );
      })}
      {signIn.error && <Notice tone="error" message={describeError(signIn.error)} />}
      <View className="mt-1.5 flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="caption">{t("identity.divider")}</Text>
        <View className="h-px flex-1 bg-border" />
      </View>
    </View>
  );
}
