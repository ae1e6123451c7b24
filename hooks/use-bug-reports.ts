import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { HINTS_KEY } from "@/hooks/use-hints";
import { getResponseData } from "@/lib/api/api-client";
import type { BugReport, BugReportRequest, RetestDecision } from "@/lib/practice/types";

const REPORTS_KEY = ["bugReports"];
const REPORT_PATH = "/v1/practice/reports/{report_id}";

/** The account's reports in every scenario, newest first. */
export function useBugReports() {
  const api = useApi();
  return useQuery({
    queryKey: REPORTS_KEY,
    queryFn: () => getResponseData(api.GET("/v1/practice/reports")),
  });
}

/** Returns a function that puts a changed report in the list, so that it shows at once. */
function useCacheReport(): (report: BugReport) => void {
  const queryClient = useQueryClient();
  return (report) => {
    queryClient.setQueryData<BugReport[]>(REPORTS_KEY, (reports = []) => [
      report,
      ...reports.filter(({ id }) => id !== report.id),
    ]);
    void queryClient.invalidateQueries({ queryKey: REPORTS_KEY });
    void queryClient.invalidateQueries({ queryKey: HINTS_KEY });
  };
}

/** `onSaved` runs even if the caller has unmounted. */
export function useSubmitBugReport(reportId: string, onSaved: () => void) {
  const api = useApi();
  const cacheReport = useCacheReport();
  return useMutation({
    mutationFn: (body: BugReportRequest) =>
      getResponseData(api.PUT(REPORT_PATH, { params: { path: { report_id: reportId } }, body })),
    onSuccess(report) {
      onSaved();
      cacheReport(report);
    },
  });
}

export function useRetest(reportId: string) {
  const api = useApi();
  const cacheReport = useCacheReport();
  return useMutation({
    mutationFn: (decision: RetestDecision) =>
      getResponseData(
        api.POST("/v1/practice/reports/{report_id}/retests", {
          params: { path: { report_id: reportId } },
          body: { decision },
        }),
      ),
    onSuccess: ({ report }) => cacheReport(report),
  });
}

export function useDeleteBugReport(reportId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.DELETE(REPORT_PATH, { params: { path: { report_id: reportId } } }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: REPORTS_KEY }),
  });
}
