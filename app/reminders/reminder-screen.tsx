import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ReminderForm } from "@/components/reminders/reminder-form";
import { GradientCard } from "@/components/ui/gradient-card";
import { Mascot } from "@/components/ui/mascot";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useReminder } from "@/hooks/use-reminder";

export function ReminderScreen() {
  const { t } = useTranslation("reminders");
  const reminder = useReminder();
  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <ScreenScroll>
        <GradientCard className="flex-row items-center gap-1">
          <View className="flex-1 gap-1.5">
            <Text variant="heading" className="text-white">
              {t("heading")}
            </Text>
            <Text variant="caption" className="text-hero-muted">
              {t("explanation")}
            </Text>
          </View>
          <View className="-mr-3">
            <Mascot size={104} />
          </View>
        </GradientCard>
        {reminder ? <ReminderForm reminder={reminder} /> : <Skeleton heights={[68]} />}
      </ScreenScroll>
    </Screen>
  );
}
