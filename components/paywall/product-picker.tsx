import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, View } from "react-native";

import { CheckoutNotice } from "@/components/paywall/checkout-notice";
import { ProductOption } from "@/components/paywall/product-option";
import { PurchaseBar } from "@/components/paywall/purchase-bar";
import { Notice } from "@/components/ui/notice";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { Checkout } from "@/hooks/use-checkout";
import { useIsOnline } from "@/hooks/use-is-online";
import { usePlan } from "@/hooks/use-plan";
import { useLanguageModel } from "@/hooks/use-language-model";
import { listBenefits } from "@/lib/billing/benefits";
import type { BillingPeriod, Product, Tier } from "@/lib/billing/billing";
import { findClosestProduct } from "@/lib/billing/find-product";
import { calculateYearlySavingPct } from "@/lib/billing/yearly-saving";
import type { Catalog } from "@/lib/content/types";

const PERIODS: BillingPeriod[] = ["month", "year"];

interface ProductPickerProps {
  heading: ReactNode;
  products: Product[];
  defaultProduct: Product;
  catalog: Catalog;
  checkout: Checkout;
}

export function ProductPicker({
  heading,
  products,
  defaultProduct,
  catalog,
  checkout,
}: ProductPickerProps) {
  const { t } = useTranslation(["paywall", "common"]);
  const plan = usePlan();
  const isOnline = useIsOnline();
  const scrollRef = useRef<ScrollView>(null);
  const [selectedId, setSelectedId] = useState<string>();

  const selectedProduct = products.find(({ id }) => id === selectedId) ?? defaultProduct;
  const hasChatModel = useLanguageModel().data?.isAvailable ?? false;
  const periods = PERIODS.filter((period) => products.some((product) => product.period === period));
  // The preselected tier is first, so that it is in view beside the button that buys it.
  const tiers: Tier[] = defaultProduct.tier === "pro" ? ["pro", "plus"] : ["plus", "pro"];
  const options = tiers.flatMap((tier) =>
    products.filter(
      (product) => product.tier === tier && product.period === selectedProduct.period,
    ),
  );

  // The notices are at the top, which may be scrolled out of view.
  useEffect(() => {
    if (checkout.outcome || !isOnline) scrollRef.current?.scrollTo({ y: 0 });
  }, [checkout.outcome, isOnline]);

  function selectPeriod(period: BillingPeriod): void {
    setSelectedId(findClosestProduct(products, { tier: selectedProduct.tier, period })?.id);
  }

  const benefits = listBenefits(t, catalog, hasChatModel);
  const savingPct = calculateYearlySavingPct(products, selectedProduct.tier);
  const periodLabels = {
    month: t("monthly"),
    year: savingPct > 0 ? t("yearlyWithSaving", { savingPct }) : t("yearly"),
  };

  return (
    <>
      <ScreenScroll ref={scrollRef} className="gap-3 pt-0">
        {checkout.outcome && <CheckoutNotice outcome={checkout.outcome} />}
        {!isOnline && (
          <Notice icon="cloud-offline" title={t("common:needsConnection")} message={t("offline")} />
        )}
        {heading}
        <SegmentedControl
          label={t("periodLabel")}
          options={periods.map((value) => ({ value, label: periodLabels[value] }))}
          value={selectedProduct.period}
          onChange={selectPeriod}
        />
        <View role="radiogroup" aria-label={t("plansLabel")} className="gap-3">
          {options.map((product) => (
            <ProductOption
              key={product.tier}
              product={product}
              benefits={benefits[product.tier]}
              isSelected={product === selectedProduct}
              isCurrentPlan={product.tier === plan}
              onSelect={() => setSelectedId(product.id)}
            />
          ))}
        </View>
      </ScreenScroll>
      <PurchaseBar product={selectedProduct} checkout={checkout} />
    </>
  );
}
