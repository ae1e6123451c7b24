import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Notice } from "@/components/ui/notice";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { describeError } from "@/lib/api/describe-error";

export function RejectedChangesNotice() {
  const { t } = useTranslation(["profile", "common"]);
  const sync = useSyncStatus();
  const [isConfirming, setIsConfirming] = useState(false);
  const resolution = useMutation({
    mutationFn: (action: "retry" | "discard") =>
      action === "retry" ? sync.retryRejected() : sync.discardRejected(),
    onSettled: () => setIsConfirming(false),
  });

  if (sync.rejectedChanges.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t("sync.rejectedTitle", { count: sync.rejectedChanges.length })}
      message={resolution.error ? describeError(resolution.error) : t("sync.rejectedMessage")}
    >
      <View className="flex-row gap-2.5">
        <Button
          className="flex-1"
          size="compact"
          variant="secondary"
          label={t("sync.discard")}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          className="flex-1"
          size="compact"
          label={t("common:retry")}
          onPress={() => resolution.mutate("retry")}
        />
      </View>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("sync.discardTitle")}
        message={t("sync.discardMessage")}
        confirmation={{
          variant: "destructive",
          label: t("sync.discardConfirm"),
          onPress: () => resolution.mutate("discard"),
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </Notice>
  );
}
