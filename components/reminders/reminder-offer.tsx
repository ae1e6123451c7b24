import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useReminder, useSaveReminder } from "@/hooks/use-reminder";
import { describeError } from "@/lib/api/describe-error";

/** Offers the reminder, on a gradient, until the learner accepts or declines it. */
export function ReminderOffer() {
  const { t } = useTranslation("reminders");
  const navigation = useNavigation();
  const reminder = useReminder();
  const { mutate: saveReminder, error, isPending } = useSaveReminder();
  if (!reminder?.isUndecided) return null;

  const { settings } = reminder;
  return (
    <View className="gap-3 self-stretch rounded-card bg-white/10 p-3.5">
      <View className="flex-row gap-3">
        <Icon name="notifications" size={22} color="accent" />
        <View className="flex-1 gap-0.5">
          <Text variant="label" className="text-white">
            {t("offer.title")}
          </Text>
          <Text variant="caption" className="text-hero-muted" aria-live="polite">
            {error ? describeError(error) : t("offer.message")}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-2">
        <Button
          variant="translucent"
          size="compact"
          className="flex-1"
          label={t("offer.decline")}
          disabled={isPending}
          onPress={() => saveReminder(settings)}
        />
        <Button
          variant="inverse"
          size="compact"
          className="flex-1"
          label={t("offer.accept")}
          disabled={isPending}
          onPress={() =>
            saveReminder(
              { ...settings, isEnabled: true },
              { onSuccess: () => navigation.navigate("Reminder") },
            )
          }
        />
      </View>
    </View>
  );
}
