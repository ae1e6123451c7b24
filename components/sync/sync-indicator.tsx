import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useSyncStatus, type SyncStatus } from "@/hooks/use-sync-status";

const STATUS_ICONS: Record<SyncStatus["status"], IconName> = {
  idle: "cloud-done-outline",
  syncing: "sync-outline",
  offline: "cloud-offline-outline",
  failed: "alert-circle-outline",
};

export function SyncIndicator() {
  const { t } = useTranslation("profile");
  const { status, pendingCount, rejectedChanges } = useSyncStatus();

  function describeStatus(): string {
    if (status === "failed" || status === "syncing") return t(`sync.${status}`);
    if (pendingCount > 0) return t("sync.pending", { count: pendingCount });
    if (rejectedChanges.length > 0)
      return t("sync.rejectedTitle", { count: rejectedChanges.length });
    return t(status === "offline" ? "sync.offline" : "sync.synced");
  }

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={STATUS_ICONS[status]} size={15} color="muted" />
      <Text variant="caption" className="shrink">
        {describeStatus()}
      </Text>
    </View>
  );
}
