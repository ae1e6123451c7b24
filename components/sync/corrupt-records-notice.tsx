import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useAccountScope } from "@/hooks/data-provider";

/** A corrupt record may have held an unsynced edit, which no pull can restore. */
export function CorruptRecordsNotice() {
  const { t } = useTranslation(["profile", "common"]);
  const [isVisible, setIsVisible] = useState(useAccountScope().records.hasCorruptRecords);
  if (!isVisible) return null;
  return (
    <Notice tone="warning" title={t("sync.corruptTitle")} message={t("sync.corruptMessage")}>
      <Button
        size="compact"
        variant="secondary"
        label={t("common:close")}
        onPress={() => setIsVisible(false)}
      />
    </Notice>
  );
}
