import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { getResponseData } from "@/lib/api/api-client";
import { prepareShop, type ShopSetup } from "@/lib/sandbox/prepare-shop";
import type { Protocol, SandboxTarget } from "@/lib/sandbox/request";

const TARGET_KEY = ["sandboxTarget"];

/** Applies `setup` to the learner's shop once, and returns its token and addresses. */
export function useSandboxTarget(setup: ShopSetup) {
  const api = useApi();
  const services = useServices();
  return useQuery({
    queryKey: [...TARGET_KEY, setup],
    queryFn: () => prepareShop(setup, api, services),
    // Another screen may change the shop's scenario, so each visit prepares it again.
    gcTime: 0,
    staleTime: Infinity,
  });
}

function useUpdateTarget(): (changes: Partial<SandboxTarget>) => void {
  const queryClient = useQueryClient();
  return (changes) =>
    queryClient.setQueriesData<SandboxTarget>(
      { queryKey: TARGET_KEY },
      (target) => target && { ...target, ...changes },
    );
}

export function useDeactivateScenario() {
  const api = useApi();
  const updateTarget = useUpdateTarget();
  return useMutation({
    mutationFn: () => api.PUT("/v1/sandbox/scenario", { body: { scenarioId: null } }),
    onSuccess: () => updateTarget({ scenarioId: null }),
  });
}

export function useRotateToken() {
  const api = useApi();
  return useMutation({
    mutationFn: () => getResponseData(api.POST("/v1/sandbox/token")),
    onSuccess: useUpdateTarget(),
  });
}

export function useResetShop() {
  const api = useApi();
  return useMutation({ mutationFn: () => api.POST("/v1/sandbox/reset") });
}

export function useSandboxGuide(protocol: Protocol) {
  const api = useApi();
  return useQuery({
    queryKey: ["sandboxGuide", protocol],
    queryFn: () =>
      getResponseData(
        api.GET("/v1/sandbox/protocols/{protocol}", { params: { path: { protocol } } }),
      ),
    staleTime: Infinity,
  });
}
