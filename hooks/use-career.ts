import { useNavigation } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useApi } from "@/hooks/use-api";
import { usePlan } from "@/hooks/use-plan";
import type { CareerFeature, Coaching } from "@/lib/career/types";
import { isPlanSufficient } from "@/lib/plans/plan";

export const CAREER_KEY = ["career"];
const COACHING_POLL_INTERVAL_MS = 2000;

/** The `refetchInterval` of a query whose data holds `coachings`. */
export function getCoachingPollInterval(coachings: (Coaching | null | undefined)[]) {
  return coachings.some((item) => item?.status === "pending") && COACHING_POLL_INTERVAL_MS;
}

export function useCareerAccess(feature: CareerFeature) {
  const { t } = useTranslation("career");
  const navigation = useNavigation();
  const lockedItem = { title: t(`${feature}.title`), requiredPlan: "pro" } as const;
  return {
    isLocked: !isPlanSufficient(usePlan(), lockedItem.requiredPlan),
    openPaywall: () => navigation.navigate("Paywall", { feature: lockedItem }),
  };
}

export function useReportCoaching(coachingId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { coaching_id: coachingId } };
  return useMutation({
    mutationFn: () => api.PUT("/v1/career/coaching/{coaching_id}/report", { params }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CAREER_KEY }),
  });
}
