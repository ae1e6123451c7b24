import dayjs from "dayjs";
import type { TFunction } from "i18next";

import type { Plan } from "@/lib/plans/plan";
import type { Account } from "@/lib/session/credentials";

/** Says when `plan`, the plan in effect, renews or ends. */
export function describePlanStatus(t: TFunction<"paywall">, plan: Plan, account: Account): string {
  if (plan === "free") return t("planStatus.free");
  if (account.planExpiresAt === null) return t("planStatus.unlimited");

  const date = dayjs(account.planExpiresAt).format("MMMM D, YYYY");
  if (account.planSource === "trial") {
    return t(account.planRenews ? "planStatus.trial" : "planStatus.endingTrial", { date });
  }
  return t(account.planRenews ? "planStatus.renewing" : "planStatus.ending", { date });
}
