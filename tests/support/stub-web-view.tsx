import { useImperativeHandle, useState } from "react";
import { View } from "react-native";

import type { WebViewProps } from "@/lib/services/services";

/**
 * Loads nothing. A test sends it events with `fireEvent(view, "message", text)`, `"historyChange"`
 * or `"error"`. Its accessibility value is the number of times that it went back.
 */
export function StubWebView({ ref, label }: WebViewProps) {
  const [backCount, setBackCount] = useState(0);
  useImperativeHandle(ref, () => ({ goBack: () => setBackCount(backCount + 1) }));
  return <View accessible aria-label={label} aria-valuenow={backCount} />;
}
