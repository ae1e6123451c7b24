import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { useReminder } from "@/hooks/use-reminder";
import { formatTime } from "@/lib/reminders/reminders";

export function ReminderRow() {
  const { t } = useTranslation("reminders");
  const navigation = useNavigation();
  const reminder = useReminder();
  const schedule = reminder?.settings.isEnabled ? formatTime(reminder.settings.time) : t("off");
  return (
    <Row
      title={t("title")}
      subtitle={reminder?.isBlocked ? t("blockedStatus") : schedule}
      leading={<IconTile icon="notifications" color="amber" />}
      onPress={() => navigation.navigate("Reminder")}
    />
  );
}
