import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { useIsOnline } from "@/hooks/use-is-online";
import { type ApiSchemas, getResponseData } from "@/lib/api/api-client";
import { ApiError } from "@/lib/api/api-error";

export type HelperConversation = ApiSchemas["HelperConversation"];
export type HelperExchange = ApiSchemas["HelperExchange"];
export type HelperSource = ApiSchemas["HelperSource"];
type HelperMessage = ApiSchemas["HelperMessageRequest"];

function getQueryKey(taskId: string): string[] {
  return ["helperConversation", taskId];
}

export function isHelperLimitError(error: unknown): boolean {
  return error instanceof ApiError && error.code === "helper_limit_reached";
}

export function useHelperConversation(taskId: string): UseQueryResult<HelperConversation> {
  const api = useApi();
  const params = { path: { taskId } };
  return useQuery({
    queryKey: getQueryKey(taskId),
    queryFn: () => getResponseData(api.GET("/v1/helper/conversations/{taskId}", { params })),
    enabled: useIsOnline(),
  });
}

/** `onFailure` runs even if the caller has unmounted. */
export function useSendHelperMessage(
  taskId: string,
  onFailure: (message: HelperMessage) => void,
): UseMutationResult<HelperConversation, Error, HelperMessage> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = getQueryKey(taskId);
  const params = { path: { taskId } };
  return useMutation({
    mutationFn: (body) =>
      getResponseData(api.POST("/v1/helper/conversations/{taskId}/messages", { params, body })),
    async onSuccess(conversation) {
      // A fetch that started earlier would overwrite the reply.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, conversation);
    },
    async onError(error, message) {
      onFailure(message);
      if (isHelperLimitError(error)) await queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useReportHelperReply(taskId: string): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => api.PUT("/v1/helper/exchanges/{id}/report", { params: { path: { id } } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getQueryKey(taskId) }),
  });
}
