import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useSetModelConsent } from "@/hooks/use-language-model";
import { describeError } from "@/lib/api/describe-error";

/** Show it while the server has a model and the consent is `undecided`. */
export function ModelConsentCard() {
  const { t } = useTranslation("languageModel");
  const consent = useSetModelConsent();
  return (
    <View className="gap-2.5 rounded-card border border-border bg-surface p-4">
      <View className="flex-row items-center gap-2">
        <Icon name="sparkles" color="link" />
        <Text variant="subheading" className="flex-1">
          {t("consent.title")}
        </Text>
      </View>
      <Text variant="detail">{t("consent.message")}</Text>
      <Text variant="caption">{t("consent.alternative")}</Text>
      {consent.error && <Notice tone="error" message={describeError(consent.error)} />}
      <Button
        size="compact"
        label={t("consent.allow")}
        isLoading={consent.isPending && consent.variables}
        onPress={() => consent.mutate(true)}
      />
      <Button
        size="compact"
        variant="secondary"
        label={t("consent.decline")}
        isLoading={consent.isPending && !consent.variables}
        onPress={() => consent.mutate(false)}
      />
    </View>
  );
}
