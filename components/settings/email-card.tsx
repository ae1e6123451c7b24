import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useRequestVerificationCode } from "@/hooks/use-email-codes";
import { describeError } from "@/lib/api/describe-error";

export function EmailCard() {
  const { t } = useTranslation(["settings", "accounts"]);
  const navigation = useNavigation();
  const { email, isEmailVerified } = useAccount();
  const requestCode = useRequestVerificationCode();
  const startVerification = () =>
    requestCode.mutate(undefined, {
      onSuccess: (issuedCode) => navigation.navigate("VerifyEmail", issuedCode),
    });

  return (
    <Card className="gap-3.5 p-3.5">
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={isEmailVerified ? "shield-checkmark" : "mail-unread"}
          color={isEmailVerified ? "emerald" : "amber"}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{t("accounts:fields.email")}</Text>
          <Text variant="caption" className="text-foreground">
            {email}
          </Text>
          <Text variant="caption">
            {t(isEmailVerified ? "email.verified" : "email.unverified")}
          </Text>
        </View>
      </View>
      {requestCode.error && <Notice tone="error" message={describeError(requestCode.error)} />}
      {!isEmailVerified && (
        <Button
          size="compact"
          variant="secondary"
          label={t("email.verify")}
          isLoading={requestCode.isPending}
          onPress={startVerification}
        />
      )}
    </Card>
  );
}
