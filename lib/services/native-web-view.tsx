import { useImperativeHandle, useRef } from "react";
import { WebView } from "react-native-webview";

import type { WebViewProps } from "@/lib/services/services";

// The library opens a URL outside this list in the system browser instead of asking the handler.
const ALL_ORIGINS = ["*"];

export function NativeWebView(props: WebViewProps) {
  const { ref, url, label, isUrlAllowed, onMessage, onHistoryChange, onError } = props;
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ goBack: () => webViewRef.current?.goBack() }));
  return (
    <WebView
      ref={webViewRef}
      aria-label={label}
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) => isUrlAllowed(request.url)}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      startInLoadingState
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onNavigationStateChange={({ canGoBack }) => onHistoryChange(canGoBack)}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
