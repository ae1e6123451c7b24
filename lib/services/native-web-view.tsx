import { WebView } from "react-native-webview";

import type { WebViewProps } from "@/lib/services/services";

// The library opens a URL outside this list in the system browser instead of asking the handler.
const ALL_ORIGINS = ["*"];

export function NativeWebView({ url, label, isUrlAllowed, onMessage, onError }: WebViewProps) {
  return (
    <WebView
      aria-label={label}
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) => isUrlAllowed(request.url)}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      startInLoadingState
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
