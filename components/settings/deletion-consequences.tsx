import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useOpenUrl } from "@/hooks/use-open-url";
import { SUBSCRIPTION_PAGE_URL } from "@/lib/billing/subscription-page";

const CONSEQUENCES = ["progress", "writing", "certificates"] as const;

export function DeletionConsequences() {
  const { t } = useTranslation(["settings", "paywall"]);
  const { planSource } = useAccount();
  const openUrl = useOpenUrl();
  return (
    <>
      <Card className="gap-2.5">
        {CONSEQUENCES.map((consequence) => (
          <View key={consequence} className="flex-row gap-2.5">
            <Icon name="close-circle" color="error" />
            <Text variant="detail" className="flex-1">
              {t(`deletion.consequences.${consequence}`)}
            </Text>
          </View>
        ))}
      </Card>
      {/* A grant can outrank a subscription that still renews, so any plan gets the warning. */}
      {planSource !== null && (
        <Notice
          tone="warning"
          title={t("deletion.billingTitle")}
          message={t("deletion.billingMessage")}
        >
          <Button
            variant="secondary"
            size="compact"
            label={t("paywall:manage")}
            onPress={() => openUrl(SUBSCRIPTION_PAGE_URL)}
          />
        </Notice>
      )}
    </>
  );
}
