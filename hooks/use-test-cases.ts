import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { getResponseData } from "@/lib/api/api-client";
import type { TestCase } from "@/lib/practice/types";

const TEST_CASES_KEY = ["testCases"];
const TEST_CASE_PATH = "/v1/practice/test-cases/{test_case_id}";

/** The account's test cases in every scenario, oldest first. */
export function useTestCases() {
  const api = useApi();
  return useQuery({
    queryKey: TEST_CASES_KEY,
    queryFn: () => getResponseData(api.GET("/v1/practice/test-cases")),
  });
}

export function useCoverage(scenarioId: string) {
  const api = useApi();
  const params = { path: { scenario_id: scenarioId } };
  return useQuery({
    queryKey: [...TEST_CASES_KEY, "coverage", scenarioId],
    queryFn: () =>
      getResponseData(api.GET("/v1/practice/scenarios/{scenario_id}/coverage", { params })),
  });
}

/** `onSaved` runs even if the caller has unmounted. */
export function useSaveTestCase(onSaved?: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, ...body }: TestCase) =>
      api.PUT(TEST_CASE_PATH, { params: { path: { test_case_id: id } }, body }),
    onSuccess() {
      onSaved?.();
      return queryClient.invalidateQueries({ queryKey: TEST_CASES_KEY });
    },
  });
}

export function useDeleteTestCase(testCaseId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.DELETE(TEST_CASE_PATH, { params: { path: { test_case_id: testCaseId } } }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: TEST_CASES_KEY }),
  });
}
