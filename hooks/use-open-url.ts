import { openURL } from "expo-linking";

import { useServices } from "@/hooks/use-services";

/** Returns a function that opens a URL in the browser or in the app that handles it. */
export function useOpenUrl(): (url: string) => void {
  const { reportError } = useServices();
  return (url) => void openURL(url).catch(reportError);
}
