import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Notice } from "@/components/ui/notice";

/** Rendered while progress is unsaved. It offers a retry, and asks before the screen closes. */
export function SaveFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation("lesson");
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));
  return (
    <View className="w-full max-w-readable self-center px-4 py-2">
      <Notice tone="error" title={t("saveFailed.title")} message={t("saveFailed.message")}>
        <Button
          variant="secondary"
          size="compact"
          label={t("saveFailed.retry")}
          onPress={onRetry}
        />
      </Notice>
      {blockedAction && (
        <ConfirmDialog
          isOpen
          title={t("saveFailed.leaveTitle")}
          message={t("saveFailed.leaveMessage")}
          confirmation={{
            variant: "destructive",
            label: t("saveFailed.leave"),
            onPress: () => navigation.dispatch(blockedAction),
          }}
          onCancel={() => setBlockedAction(undefined)}
        />
      )}
    </View>
  );
}
