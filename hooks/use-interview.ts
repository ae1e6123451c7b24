import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { CAREER_KEY, getCoachingPollInterval } from "@/hooks/use-career";
import { getResponseData } from "@/lib/api/api-client";
import type { InterviewRound } from "@/lib/career/types";

const OVERVIEW_KEY = [...CAREER_KEY, "interview"];
const ROUND_PATH = "/v1/career/interview/rounds/{round_id}";

function getRoundKey(roundId: string): string[] {
  return [...CAREER_KEY, "round", roundId];
}

function useStoreRound(): (round: InterviewRound) => Promise<void> {
  const queryClient = useQueryClient();
  return async (round) => {
    // A poll that started before the answer would replace it with the older round.
    await queryClient.cancelQueries({ queryKey: getRoundKey(round.id) });
    queryClient.setQueryData(getRoundKey(round.id), round);
    void queryClient.invalidateQueries({ queryKey: OVERVIEW_KEY });
  };
}

export function useInterviewOverview() {
  const api = useApi();
  return useQuery({
    queryKey: OVERVIEW_KEY,
    queryFn: () => getResponseData(api.GET("/v1/career/interview")),
  });
}

export function useInterviewRound(roundId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getRoundKey(roundId),
    queryFn: () =>
      getResponseData(api.GET(ROUND_PATH, { params: { path: { round_id: roundId } } })),
    refetchInterval: ({ state }) =>
      getCoachingPollInterval(state.data?.turns.map((turn) => turn.coaching) ?? []),
  });
}

/** A `topicId` of null starts a round of mixed topics. */
export function useStartRound() {
  const api = useApi();
  return useMutation({
    mutationFn: (topicId: string | null) =>
      getResponseData(api.POST("/v1/career/interview/rounds", { body: { topicId } })),
    onSuccess: useStoreRound(),
  });
}

/** An empty `text` skips the question. */
export function useAnswerQuestion(roundId: string, index: number, onAnswered: () => void) {
  const api = useApi();
  const storeRound = useStoreRound();
  const params = { path: { round_id: roundId, index } };
  return useMutation({
    mutationFn: (text: string) =>
      getResponseData(api.PUT(`${ROUND_PATH}/answers/{index}`, { params, body: { text } })),
    onSuccess: (round) => {
      onAnswered();
      return storeRound(round);
    },
  });
}

export function useDeleteRound(roundId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.DELETE(ROUND_PATH, { params: { path: { round_id: roundId } } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: OVERVIEW_KEY }),
  });
}
