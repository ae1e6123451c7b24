import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useApi } from "@/hooks/use-api";
import { getResponseData, type ApiSchemas } from "@/lib/api/api-client";
import { playHaptic } from "@/lib/haptics";
import type { Protocol } from "@/lib/sandbox/request";

// Joins the refetches of a burst of messages, and lets the server record the exchange first.
const REFETCH_DELAY_MS = 400;

export type Challenge = ApiSchemas["ChallengeState"];
export type Challenges = ReturnType<typeof useChallenges>;

/** A sandbox's challenges, loaded again whenever `latestResult` changes. */
export function useChallenges(sandboxId: Protocol | "sql", latestResult: object | undefined) {
  const api = useApi();
  const query = useQuery({
    queryKey: ["challenges", sandboxId],
    queryFn: async () => {
      const { challenges } = await getResponseData(
        sandboxId === "sql"
          ? api.GET("/v1/sql/challenges")
          : api.GET("/v1/sandbox/protocols/{protocol}/challenges", {
              params: { path: { protocol: sandboxId } },
            }),
      );
      return challenges;
    },
  });
  const { data: challenges = [], refetch } = query;
  const [selectedId, selectChallenge] = useState<string>();
  const [idsOpenBeforeAttempt, setIdsOpenBeforeAttempt] = useState<string[]>([]);
  const completed = challenges.filter(({ completedAt }) => completedAt);
  const newlyCompleted = completed.filter(({ id }) => idsOpenBeforeAttempt.includes(id));
  const hasNewCompletion = newlyCompleted.length > 0;

  useEffect(() => {
    if (!latestResult) return;
    const timer = setTimeout(() => void refetch(), REFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [latestResult, refetch]);

  useEffect(() => {
    if (hasNewCompletion) playHaptic("success");
  }, [hasNewCompletion]);

  return {
    query,
    completedCount: completed.length,
    /** Those completed since the last `startAttempt`. */
    newlyCompleted,
    selected: challenges.find(({ id }) => id === selectedId),
    selectChallenge,
    startAttempt: () =>
      setIdsOpenBeforeAttempt(challenges.filter((item) => !item.completedAt).map(({ id }) => id)),
  };
}
