import type { Unsubscribe } from "@/lib/services/services";

/** Launches the preview with the URL in its `link` parameter: `/?link=glowbug://cards`. */
export function subscribeToBrowserLinks(listener: (url: string) => void): Unsubscribe {
  const url = new URLSearchParams(location.search).get("link");
  if (url) listener(url);
  return () => {};
}
