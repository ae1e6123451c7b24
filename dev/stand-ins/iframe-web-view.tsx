import { useEffect, useRef } from "react";

import type { WebViewProps } from "@/lib/services/services";

/** The sandbox blocks new windows and navigation of the app's own page. */
export function IframeWebView({ url, label, onMessage }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    function forwardMessage(event: MessageEvent): void {
      if (event.source === frameRef.current?.contentWindow) onMessage(String(event.data));
    }
    window.addEventListener("message", forwardMessage);
    return () => window.removeEventListener("message", forwardMessage);
  }, [onMessage]);
  return (
    <iframe
      ref={frameRef}
      src={url}
      title={label}
      sandbox="allow-scripts allow-same-origin allow-forms"
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}
