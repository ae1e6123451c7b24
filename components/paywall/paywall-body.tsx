import { useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { CheckoutNotice } from "@/components/paywall/checkout-notice";
import { LegalLinks } from "@/components/paywall/legal-links";
import { LockedItemLine } from "@/components/paywall/locked-item-line";
import { PaywallHeading } from "@/components/paywall/paywall-heading";
import { ProductPicker } from "@/components/paywall/product-picker";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Skeleton } from "@/components/ui/skeleton";
import { StatusView } from "@/components/ui/status-view";
import { useCatalog } from "@/hooks/use-catalog";
import type { Checkout } from "@/hooks/use-checkout";
import { useIsOnline } from "@/hooks/use-is-online";
import { usePlan } from "@/hooks/use-plan";
import { useProducts } from "@/hooks/use-products";
import { findClosestProduct } from "@/lib/billing/find-product";
import type { LockedItem } from "@/lib/plans/plan";

interface PaywallBodyProps {
  lockedItem: LockedItem | undefined;
  checkout: Checkout;
}

export function PaywallBody({ lockedItem, checkout }: PaywallBodyProps) {
  const { t } = useTranslation(["paywall", "common"]);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const plan = usePlan();
  const products = useProducts();
  const catalog = useCatalog();
  const heading = <PaywallHeading lockedItem={lockedItem} />;
  const defaultTier = plan === "free" && lockedItem?.requiredPlan !== "pro" ? "plus" : "pro";
  const defaultProduct = findClosestProduct(products.data ?? [], {
    tier: defaultTier,
    period: "year",
  });

  if (products.data && defaultProduct && catalog.status === "ready") {
    return (
      <ProductPicker
        heading={heading}
        products={products.data}
        defaultProduct={defaultProduct}
        catalog={catalog.catalog}
        checkout={checkout}
      />
    );
  }

  function retryLoading(): void {
    void products.refetch();
    if (catalog.status === "error") catalog.retry();
  }

  function getUnavailableStatus(): ComponentProps<typeof StatusView> | null {
    const dismissal = { label: t("keepLearning"), onPress: () => navigation.goBack() };
    if (products.data?.length === 0) {
      return {
        icon: "storefront",
        title: t("noProducts.title"),
        message: t("noProducts.message"),
        action: dismissal,
      };
    }
    if (!isOnline) {
      return {
        icon: "cloud-offline",
        title: t("common:needsConnection"),
        message: t("offline"),
        isFailure: true,
        action: dismissal,
      };
    }
    if ((products.isError || catalog.status === "error") && !products.isFetching) {
      return {
        icon: "storefront",
        title: t("loadFailed.title"),
        message: t("loadFailed.message"),
        isFailure: true,
        action: { label: t("common:retry"), onPress: retryLoading },
      };
    }
    return null;
  }

  const unavailableStatus = getUnavailableStatus();
  return (
    <ScreenScroll className="gap-3 pt-0">
      {checkout.outcome && <CheckoutNotice outcome={checkout.outcome} />}
      {unavailableStatus ? (
        <>
          {lockedItem && <LockedItemLine item={lockedItem} />}
          <StatusView {...unavailableStatus} />
          <LegalLinks />
        </>
      ) : (
        <>
          {heading}
          <Skeleton heights={[48, 156, 96]} />
        </>
      )}
    </ScreenScroll>
  );
}
