import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { type LanguageModelStatus, useSetModelConsent } from "@/hooks/use-language-model";
import { describeError } from "@/lib/api/describe-error";

/** Says whether a model or the course material writes the replies, and changes the consent. */
export function ReplyOriginLine({ status }: { status: LanguageModelStatus }) {
  const { t } = useTranslation("languageModel");
  const consent = useSetModelConsent();
  const isModelUsed = status.isAvailable && status.consent === "granted";
  return (
    <View className="items-center">
      <Text variant="caption" className="text-center">
        {t(isModelUsed ? "origin.model" : "origin.course")}
      </Text>
      {status.isAvailable && (
        <Button
          variant="plain"
          size="compact"
          label={t(isModelUsed ? "turnOff" : "turnOn")}
          isLoading={consent.isPending}
          onPress={() => consent.mutate(!isModelUsed)}
        />
      )}
      {consent.error && <Notice tone="error" message={describeError(consent.error)} />}
    </View>
  );
}
