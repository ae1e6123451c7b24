import { View } from "react-native";

import type { WebViewProps } from "@/lib/services/services";

/** Loads nothing. A test sends it events with `fireEvent(view, "message", text)` or `"error"`. */
export function StubWebView({ label }: WebViewProps) {
  return <View accessible aria-label={label} />;
}
