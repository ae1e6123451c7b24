import { useStore } from "zustand";

import { useAccountScope } from "@/hooks/data-provider";
import type { Plan } from "@/lib/plans/plan";

/** The plan in effect now. It becomes `free` when the expiry passes, also offline. */
export function usePlan(): Plan {
  return useStore(useAccountScope().state, (state) => state.plan);
}
