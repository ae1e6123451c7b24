import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LockedLessonLine } from "@/components/paywall/locked-lesson-line";
import { Mascot } from "@/components/ui/mascot";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { usePlan } from "@/hooks/use-plan";
import { describePlanStatus } from "@/lib/billing/plan-status";
import type { LessonSummary } from "@/lib/content/types";

export function PaywallHeading({ lockedLesson }: { lockedLesson: LessonSummary | undefined }) {
  const { t } = useTranslation("paywall");
  const plan = usePlan();
  const account = useAccount();
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Mascot size={76} />
        <View className="flex-1 gap-0.5">
          <Text variant="title" className="text-[24px] leading-[30px]">
            {plan === "free" ? t("title") : t("currentPlan", { plan: t(`plans.${plan}`) })}
          </Text>
          {plan !== "free" && <Text variant="caption">{describePlanStatus(t, plan, account)}</Text>}
        </View>
      </View>
      {lockedLesson && <LockedLessonLine lesson={lockedLesson} />}
    </View>
  );
}
