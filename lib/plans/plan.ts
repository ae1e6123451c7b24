import type { ApiSchemas } from "@/lib/api/api-client";

export type Plan = ApiSchemas["Plan"];
type PlanGrant = Pick<ApiSchemas["Account"], "plan" | "planExpiresAt" | "planRenews">;

/** A lesson or feature that the paywall names as the reason for its appearance. */
export interface LockedItem {
  title: string;
  requiredPlan: Plan;
}

const PLAN_RANKS: Record<Plan, number> = { free: 0, plus: 1, pro: 2 };
const OFFLINE_GRACE_MS = 3 * 24 * 60 * 60 * 1000;

export function isPlanSufficient(plan: Plan, requiredPlan: Plan): boolean {
  return PLAN_RANKS[plan] >= PLAN_RANKS[requiredPlan];
}

/**
 * The plan in effect at `nowMs`. A device that has not synced since the expiry cannot know of a
 * renewal, so there a renewing plan stays open for three more days.
 */
export function getEffectivePlan(
  grant: PlanGrant,
  nowMs: number,
  lastSyncedAt: string | null,
): Plan {
  if (grant.planExpiresAt === null) return grant.plan;
  const expiryMs = Date.parse(grant.planExpiresAt);
  const hasSyncedSinceExpiry = lastSyncedAt !== null && Date.parse(lastSyncedAt) >= expiryMs;
  if (hasSyncedSinceExpiry) return "free";
  return nowMs < expiryMs + (grant.planRenews ? OFFLINE_GRACE_MS : 0) ? grant.plan : "free";
}
