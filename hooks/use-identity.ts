import {
  useMutation,
  type UseMutationResult,
  usePrefetchQuery,
  useQuery,
} from "@tanstack/react-query";
import { Platform } from "react-native";

import { useAppData } from "@/hooks/data-provider";
import { useApi } from "@/hooks/use-api";
import type { IdentityProvider } from "@/lib/accounts/identity";
import { type ApiClient, getResponseData } from "@/lib/api/api-client";
import { signInWithIdentity } from "@/lib/session/authentication";

const PLATFORM = Platform.OS === "ios" ? "ios" : "android";

function buildProvidersQuery(api: ApiClient) {
  const params = { query: { platform: PLATFORM } } as const;
  return {
    queryKey: ["identityProviders"],
    queryFn: () => getResponseData(api.GET("/v1/identity-providers", { params })),
  };
}

export function usePrefetchIdentityProviders(): void {
  usePrefetchQuery(buildProvidersQuery(useApi()));
}

/** The providers that the server has configured for this platform. Empty until it answers. */
export function useIdentityProviders(): IdentityProvider[] {
  return useQuery(buildProvidersQuery(useApi())).data ?? [];
}

export function useIdentitySignIn(): UseMutationResult<void, Error, IdentityProvider> {
  const { session, services } = useAppData();
  return useMutation({ mutationFn: (provider) => signInWithIdentity(session, services, provider) });
}
