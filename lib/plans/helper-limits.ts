import type { Plan } from "@/lib/plans/plan";

/** Daily helper messages, for offers. The server enforces them in `helper/allowance.py`. */
export const HELPER_LIMITS: Record<Plan, number> = { free: 10, plus: 100, pro: 300 };
