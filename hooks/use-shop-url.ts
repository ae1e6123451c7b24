import { useQuery } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { getResponseData } from "@/lib/api/api-client";

/** Activates the scenario in the learner's shop, and returns the storefront's address. */
export function useShopUrl(scenarioId: string) {
  const api = useApi();
  const { apiUrl } = useServices();
  return useQuery({
    queryKey: ["shopUrl", scenarioId],
    queryFn: async () => {
      const params = { path: { scenario_id: scenarioId } };
      const { path } = await getResponseData(
        api.POST("/v1/practice/scenarios/{scenario_id}/shop", { params }),
      );
      return apiUrl + path;
    },
    // The address is the same for every scenario, so a cached one could open the previous one.
    gcTime: 0,
    staleTime: Infinity,
  });
}
