import { useMutation, useQuery } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { getResponseData } from "@/lib/api/api-client";

export function useRunSql(scenarioId: string | undefined) {
  const api = useApi();
  return useMutation({
    mutationFn: (script: string) =>
      getResponseData(api.POST("/v1/sql/runs", { body: { script, scenarioId } })),
  });
}

export function useSqlSchema() {
  const api = useApi();
  return useQuery({
    queryKey: ["sqlSchema"],
    queryFn: () => getResponseData(api.GET("/v1/sql/schema")),
    staleTime: Infinity,
  });
}

export function useSqlExamples() {
  const api = useApi();
  return useQuery({
    queryKey: ["sqlExamples"],
    queryFn: () => getResponseData(api.GET("/v1/sql/examples")),
    staleTime: Infinity,
  });
}
