import { useEffect, useState } from "react";

import { type DeepLink, parseDeepLink } from "@/lib/links/deep-links";
import type { Services } from "@/lib/services/services";

export interface PendingLink {
  link: DeepLink;
  clear: () => void;
}

/** The latest link that is not opened yet. Call it above `DataProvider`, so that it outlives a sign-in. */
export function usePendingLink(services: Services): PendingLink | null {
  const [link, setLink] = useState<DeepLink | null>(null);
  useEffect(
    () =>
      services.subscribeToLinks((url) => {
        const parsedLink = parseDeepLink(url);
        if (parsedLink) setLink(parsedLink);
      }),
    [services],
  );
  return link && { link, clear: () => setLink(null) };
}
