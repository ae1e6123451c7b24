import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { getResponseData } from "@/lib/api/api-client";

export const HINTS_KEY = ["hints"];
const HINTS_PATH = "/v1/practice/scenarios/{scenario_id}/hints";

export function useHints(scenarioId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = [...HINTS_KEY, scenarioId];
  const params = { path: { scenario_id: scenarioId } };
  const { data: hints } = useQuery({
    queryKey,
    queryFn: () => getResponseData(api.GET(HINTS_PATH, { params })),
  });
  const revealHint = useMutation({
    mutationFn: () => getResponseData(api.POST(HINTS_PATH, { params })),
    onSuccess: (data) => queryClient.setQueryData(queryKey, data),
  });
  return { hints, revealHint };
}
