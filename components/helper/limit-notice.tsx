import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import type { HelperConversation } from "@/hooks/use-helper";
import { usePlan } from "@/hooks/use-plan";
import type { Tier } from "@/lib/billing/billing";
import { HELPER_LIMITS } from "@/lib/plans/helper-limits";
import { formatTimeOfDay } from "@/lib/time/format-time-of-day";

interface LimitNoticeProps {
  allowance: HelperConversation["allowance"];
  onUpgrade: (tier: Tier) => void;
}

export function LimitNotice({ allowance, onUpgrade }: LimitNoticeProps) {
  const { t } = useTranslation(["helper", "paywall"]);
  const plan = usePlan();
  const title = t("limit.title", { limit: allowance.limit });
  const resetsAt = dayjs(allowance.resetsAt);
  const reset = t("limit.reset", {
    day: resetsAt.format("dddd"),
    time: formatTimeOfDay(resetsAt.toDate()),
  });
  if (plan === "pro") return <Notice icon="moon" title={title} message={reset} />;

  const nextPlan = plan === "free" ? "plus" : "pro";
  const planName = t(`paywall:plans.${nextPlan}`);
  const offer = t("limit.offer", { plan: planName, limit: HELPER_LIMITS[nextPlan] });
  return (
    <Notice icon="moon" title={title} message={`${reset} ${offer}`}>
      <Button
        size="compact"
        label={t("paywall:upgrade", { plan: planName })}
        onPress={() => onUpgrade(nextPlan)}
      />
    </Notice>
  );
}
