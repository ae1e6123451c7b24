import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorView } from "@/components/errors/error-view";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { useServices } from "@/hooks/use-services";
import { ApiError } from "@/lib/api/api-error";
import { isWithinShop } from "@/lib/practice/shop-url";

interface ShopViewProps {
  url: string;
  onMessage: (text: string) => void;
}

export function ShopView({ url, onMessage }: ShopViewProps) {
  const { t } = useTranslation("shop");
  const { WebView } = useServices();
  const [error, setError] = useState<Error | null>(null);
  if (error) {
    return (
      <ScreenScroll>
        <ErrorView title={t("loadError")} error={error} onRetry={() => setError(null)} />
      </ScreenScroll>
    );
  }
  return (
    <WebView
      url={url}
      label={t("name")}
      isUrlAllowed={(target) => isWithinShop(target, url)}
      onMessage={onMessage}
      onError={() => setError(new ApiError("offline", "The storefront failed to load"))}
    />
  );
}
