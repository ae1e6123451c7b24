import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Quote } from "@/components/career/quote";
import { FailureNotice } from "@/components/errors/failure-notice";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useReportCoaching } from "@/hooks/use-career";
import { useTheme } from "@/hooks/use-theme";
import type { Coaching } from "@/lib/career/types";

/** The chat model's comments. */
export function CoachingCard({ coaching }: { coaching: Coaching }) {
  const { t } = useTranslation(["career", "helper"]);
  const { colors } = useTheme();
  const report = useReportCoaching(coaching.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function sendReport(): void {
    setIsConfirming(false);
    report.mutate();
  }

  if (coaching.status === "failed") return <Notice message={t("coaching.failed")} />;
  if (coaching.status === "pending") {
    return (
      <Card className="flex-row items-center gap-3">
        <ActivityIndicator aria-hidden color={colors.link} />
        <Text variant="detail" className="flex-1">
          {t("coaching.pending")}
        </Text>
      </Card>
    );
  }
  return (
    <Card className="gap-3 pt-1.5">
      <View className="-mb-1 -mr-2.5 flex-row items-center gap-2">
        <Icon name="sparkles" color="link" />
        <Text variant="subheading" className="flex-1">
          {t("coaching.title")}
        </Text>
        <IconButton
          icon={coaching.isReported ? "flag" : "flag-outline"}
          color="muted"
          label={t("helper:report.action")}
          disabled={coaching.isReported || report.isPending}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {coaching.comments.map(({ quote, advice }, index) => (
        <View key={index} className="gap-1.5">
          <Quote text={quote} />
          <Text variant="detail">{advice}</Text>
        </View>
      ))}
      <Text variant="caption">
        {t(coaching.isReported ? "helper:report.done" : "coaching.caveat")}
      </Text>
      <FailureNotice error={report.error} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("helper:report.title")}
        message={t("coaching.reportMessage")}
        confirmation={{ label: t("helper:report.confirm"), onPress: sendReport }}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
