import { useTranslation } from "react-i18next";

import { ReminderForm } from "@/components/reminders/reminder-form";
import { HeroCard } from "@/components/ui/hero-card";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Skeleton } from "@/components/ui/skeleton";
import { useReminder } from "@/hooks/use-reminder";

export function ReminderScreen() {
  const { t } = useTranslation("reminders");
  const reminder = useReminder();
  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <ScreenScroll>
        <HeroCard title={t("heading")} detail={t("explanation")} />
        {reminder ? <ReminderForm reminder={reminder} /> : <Skeleton heights={[68]} />}
      </ScreenScroll>
    </Screen>
  );
}
