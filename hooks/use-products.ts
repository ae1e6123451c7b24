import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useIsOnline } from "@/hooks/use-is-online";
import { useServices } from "@/hooks/use-services";
import type { Product } from "@/lib/billing/billing";
import { withStoreTimeout } from "@/lib/billing/store-timeout";

/** The store's products. They are not cached, because a purchase ends trial eligibility. */
export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ["products"],
    queryFn: () => withStoreTimeout(billing.loadProducts()),
    enabled: useIsOnline(),
    gcTime: 0,
  });
}
