import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LegalLinks } from "@/components/paywall/legal-links";
import { ActionBar } from "@/components/ui/action-bar";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import type { Checkout } from "@/hooks/use-checkout";
import { useIsOnline } from "@/hooks/use-is-online";
import { useOpenUrl } from "@/hooks/use-open-url";
import { usePlan } from "@/hooks/use-plan";
import type { Product } from "@/lib/billing/billing";
import { SUBSCRIPTION_PAGE_URL } from "@/lib/billing/subscription-page";
import { isPlanSufficient } from "@/lib/plans/plan";

interface PurchaseBarProps {
  product: Product;
  checkout: Checkout;
}

function usePurchaseAction({ product, checkout }: PurchaseBarProps): {
  button: ButtonProps;
  disclosure: string;
} {
  const { t } = useTranslation("paywall");
  const plan = usePlan();
  const { planSource } = useAccount();
  const isOnline = useIsOnline();
  const openUrl = useOpenUrl();

  const purchaseButton = {
    onPress: () => checkout.purchase(product.id),
    isLoading: checkout.runningAction === "purchase",
    disabled: !isOnline || checkout.runningAction === "restore",
  };
  const price = t(`pricePerPeriod.${product.period}`, { price: product.localizedPrice });
  const isIncluded = isPlanSufficient(plan, product.tier);

  if (isIncluded && planSource === "grant") {
    return {
      button: { ...purchaseButton, label: t("included"), disabled: true },
      disclosure: t("disclosure.grant"),
    };
  }
  if (isIncluded) {
    const onPress = () => openUrl(SUBSCRIPTION_PAGE_URL);
    return {
      button: { label: t("manage"), variant: "secondary", onPress },
      disclosure: t("disclosure.subscriber"),
    };
  }
  if (product.trialDays !== null) {
    const dayCount = product.trialDays;
    return {
      button: { ...purchaseButton, label: t("startTrial", { dayCount }) },
      disclosure: t("disclosure.trial", { dayCount, price }),
    };
  }
  const label = t(plan === "free" ? "subscribe" : "upgrade", { plan: t(`plans.${product.tier}`) });
  return { button: { ...purchaseButton, label }, disclosure: t("disclosure.paid", { price }) };
}

/** The action for the selected product, with the disclosures that the stores require. */
export function PurchaseBar(props: PurchaseBarProps) {
  const { button, disclosure } = usePurchaseAction(props);
  return (
    <ActionBar className="border-t border-border">
      <Button {...button} />
      <View className="-mb-3">
        <Text variant="caption" maxFontSizeMultiplier={1.4} className="text-center">
          {disclosure}
        </Text>
        <LegalLinks />
      </View>
    </ActionBar>
  );
}
