import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { useReminder } from "@/hooks/use-reminder";
import { parseTime } from "@/lib/reminders/reminders";
import { formatTimeOfDay } from "@/lib/time/format-time-of-day";

export function ReminderRow() {
  const { t } = useTranslation("reminders");
  const navigation = useNavigation();
  const reminder = useReminder();
  const schedule = reminder?.settings.isEnabled
    ? formatTimeOfDay(parseTime(reminder.settings.time))
    : t("off");
  return (
    <Row
      title={t("title")}
      subtitle={reminder?.isBlocked ? t("blockedStatus") : schedule}
      leading={<IconTile icon="notifications" color="amber" />}
      onPress={() => navigation.navigate("Reminder")}
    />
  );
}
