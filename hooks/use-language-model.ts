import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { useIsOnline } from "@/hooks/use-is-online";
import { type ApiSchemas, getResponseData } from "@/lib/api/api-client";

export type LanguageModelStatus = ApiSchemas["LanguageModelStatus"];

const QUERY_KEY = ["languageModel"];

/** Whether the server has a chat model, and whether the learner has consented to it. */
export function useLanguageModel(): UseQueryResult<LanguageModelStatus> {
  const api = useApi();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => getResponseData(api.GET("/v1/language-model")),
    enabled: useIsOnline(),
  });
}

export function useSetModelConsent(): UseMutationResult<LanguageModelStatus, Error, boolean> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isGranted) =>
      getResponseData(api.PUT("/v1/language-model/consent", { body: { isGranted } })),
    onSuccess: (status) => queryClient.setQueryData(QUERY_KEY, status),
  });
}
