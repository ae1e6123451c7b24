import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { PaywallBody } from "@/components/paywall/paywall-body";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useCatalog } from "@/hooks/use-catalog";
import { useCheckout } from "@/hooks/use-checkout";
import { useIsOnline } from "@/hooks/use-is-online";
import { usePlan } from "@/hooks/use-plan";
import { listLessons } from "@/lib/courses/course-progress";
import { playHaptic } from "@/lib/haptics";
import type { ScreenProps } from "@/lib/navigation/routes";
import { isPlanSufficient } from "@/lib/plans/plan";

export function PaywallScreen({ navigation, route }: ScreenProps<"Paywall">) {
  const { t } = useTranslation("paywall");
  const catalog = useCatalog();
  const checkout = useCheckout();
  const isOnline = useIsOnline();
  const plan = usePlan();
  const [initialPlan] = useState(plan);

  const { lessonId, stepId, feature } = route.params ?? {};
  const lessons = catalog.status === "ready" ? catalog.catalog.courses.flatMap(listLessons) : [];
  const lockedItem = feature ?? lessons.find((lesson) => lesson.id === lessonId);
  const isUpgraded = !isPlanSufficient(initialPlan, plan);

  // This watches the plan, not the checkout: an approval or a retried receipt also raises it.
  useEffect(() => {
    if (!isUpgraded) return;
    playHaptic("success");
    if (lessonId) navigation.popTo("Lesson", { lessonId, stepId });
    else navigation.goBack();
  }, [isUpgraded, lessonId, stepId, navigation]);

  return (
    <Screen>
      <ScreenHeader
        dismissal="close"
        trailing={
          <Button
            variant="plain"
            size="compact"
            className="px-2"
            label={t("restore")}
            isLoading={checkout.runningAction === "restore"}
            disabled={!isOnline || checkout.runningAction === "purchase"}
            onPress={checkout.restore}
          />
        }
      />
      <PaywallBody lockedItem={lockedItem} checkout={checkout} />
    </Screen>
  );
}
