import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { useAccountScope } from "@/hooks/data-provider";
import { useSignOut } from "@/hooks/use-session";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { hasDrafts } from "@/lib/storage/drafts";

export function SignOutRow() {
  const { t } = useTranslation("settings");
  const { pendingCount, rejectedChanges } = useSyncStatus();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const { storage } = useAccountScope();
  const drafts = useQuery({ queryKey: ["hasDrafts"], queryFn: () => hasDrafts(storage) });
  const hasUnsyncedWork = pendingCount + rejectedChanges.length > 0 || drafts.data;
  return (
    <>
      <Row
        title={t("signOut.action")}
        leading={<IconTile icon="log-out" color="slate" />}
        trailing={null}
        onPress={() => (hasUnsyncedWork ? setIsConfirming(true) : signOut.mutate())}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("signOut.title")}
        message={t("signOut.message")}
        confirmation={{
          variant: "destructive",
          label: t("signOut.confirm"),
          onPress: () => signOut.mutate(),
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
