import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorView } from "@/components/errors/error-view";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { useBackButton } from "@/hooks/use-back-button";
import { useServices } from "@/hooks/use-services";
import { ApiError } from "@/lib/api/api-error";
import { isWithinShop } from "@/lib/practice/shop-url";
import type { WebViewHandle } from "@/lib/services/services";

interface ShopViewProps {
  url: string;
  /** Whether Android's back button goes to the storefront's previous page, if it has one. */
  handlesBackButton: boolean;
  onMessage: (text: string) => void;
}

export function ShopView({ url, handlesBackButton, onMessage }: ShopViewProps) {
  const { t } = useTranslation("shop");
  const { WebView } = useServices();
  const [error, setError] = useState<Error | null>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  const webViewRef = useRef<WebViewHandle>(null);
  useBackButton(handlesBackButton && canGoBack && !error, () => webViewRef.current?.goBack());
  if (error) {
    return (
      <ScreenScroll>
        <ErrorView title={t("loadError")} error={error} onRetry={() => setError(null)} />
      </ScreenScroll>
    );
  }
  return (
    <WebView
      ref={webViewRef}
      url={url}
      label={t("name")}
      isUrlAllowed={(target) => isWithinShop(target, url)}
      onMessage={onMessage}
      onHistoryChange={setCanGoBack}
      onError={() => setError(new ApiError("offline", "The storefront failed to load"))}
    />
  );
}
