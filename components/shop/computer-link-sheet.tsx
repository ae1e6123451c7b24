import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useServices } from "@/hooks/use-services";

export function ComputerLinkSheet({ url, onClose }: { url: string; onClose: () => void }) {
  const { t } = useTranslation("shop");
  const { sharing, reportError } = useServices();
  return (
    <Sheet title={t("computer.title")} onClose={onClose}>
      <Text variant="detail">{t("computer.message")}</Text>
      <Card className="rounded-control p-3">
        <Text selectable variant="code">
          {url}
        </Text>
      </Card>
      <Text variant="caption">{t("computer.caution")}</Text>
      <Button
        icon="share-outline"
        className="mt-2"
        label={t("computer.share")}
        onPress={() => void sharing.shareText(url).catch(reportError)}
      />
    </Sheet>
  );
}
