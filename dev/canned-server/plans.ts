import { type CannedState, type CannedUser, getTimestamp } from "@/dev/canned-server/state";
import { ApiError } from "@/lib/api/api-error";
import { getEffectivePlan, isPlanSufficient, type Plan } from "@/lib/plans/plan";

/** Returns `user`, or ends the request with 403. */
export function requirePlan(state: CannedState, user: CannedUser, requiredPlan: Plan): CannedUser {
  const plan = getEffectivePlan(user.account, state.getTime(), getTimestamp(state));
  if (!isPlanSufficient(plan, requiredPlan)) {
    throw new ApiError("plan_required", `The resource requires the ${requiredPlan} plan.`, 403);
  }
  return user;
}
