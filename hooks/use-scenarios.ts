import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useAccountScope } from "@/hooks/data-provider";
import { usePlan } from "@/hooks/use-plan";
import type { Catalog, Scenario } from "@/lib/content/types";
import { isPlanSufficient } from "@/lib/plans/plan";

/** The scenarios that the plan opens, in order. */
export function useScenarios(catalog: Catalog): UseQueryResult<Scenario[]> {
  const { content } = useAccountScope();
  const plan = usePlan();
  return useQuery({
    queryKey: ["scenarios", catalog.version, plan],
    queryFn: async () => {
      const scenarios = await Promise.all(
        catalog.documents
          .filter(
            (entry) => entry.kind === "scenario" && isPlanSufficient(plan, entry.requiredPlan),
          )
          .map((entry) => content.loadDocument("scenario", entry.id)),
      );
      return scenarios.sort((first, second) => first.order - second.order);
    },
    staleTime: Infinity,
  });
}
