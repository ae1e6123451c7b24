import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { CAREER_KEY, getCoachingPollInterval } from "@/hooks/use-career";
import { type ApiSchemas, getResponseData } from "@/lib/api/api-client";
import type { ResumeValues } from "@/lib/career/form-schemas";

type ResumeOverview = ApiSchemas["ResumeOverview"];

const OVERVIEW_KEY = [...CAREER_KEY, "resume"];
const REVIEW_PATH = "/v1/career/resume/review";

function useStoreReview(): (review: ResumeOverview["review"]) => Promise<void> {
  const queryClient = useQueryClient();
  return async (review) => {
    await queryClient.cancelQueries({ queryKey: OVERVIEW_KEY });
    queryClient.setQueryData<ResumeOverview>(
      OVERVIEW_KEY,
      (overview) => overview && { ...overview, review },
    );
  };
}

export function useResumeOverview() {
  const api = useApi();
  return useQuery({
    queryKey: OVERVIEW_KEY,
    queryFn: () => getResponseData(api.GET("/v1/career/resume")),
    refetchInterval: ({ state }) => getCoachingPollInterval([state.data?.review?.coaching]),
  });
}

export function useReviewResume() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: ResumeValues) => getResponseData(api.PUT(REVIEW_PATH, { body })),
    onSuccess: useStoreReview(),
    // The mutation's variables hold the resume.
    gcTime: 0,
  });
}

export function useDeleteResumeReview() {
  const api = useApi();
  const storeReview = useStoreReview();
  return useMutation({
    mutationFn: () => api.DELETE(REVIEW_PATH),
    onSuccess: () => storeReview(null),
  });
}
