import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Switch, View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { Notice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { type ReminderState, useSaveReminder } from "@/hooks/use-reminder";
import { useServices } from "@/hooks/use-services";
import { useTheme } from "@/hooks/use-theme";
import { describeError } from "@/lib/api/describe-error";
import { parseTime } from "@/lib/reminders/reminders";
import { formatTimeOfDay } from "@/lib/time/format-time-of-day";

export function ReminderForm({ reminder }: { reminder: ReminderState }) {
  const { t } = useTranslation("reminders");
  const { colors } = useTheme();
  const { TimePicker, reminderScheduler, reportError } = useServices();
  const { mutate: saveReminder, variables, error, isPending } = useSaveReminder();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Native controls snap back to their `value`, so a pending save is shown at once.
  const settings = isPending ? variables : reminder.settings;
  const timeLabel = formatTimeOfDay(parseTime(settings.time));

  return (
    <>
      {error && <Notice tone="error" message={describeError(error)} />}
      {reminder.isBlocked && (
        <Notice tone="warning" title={t("blocked.title")} message={t("blocked.message")}>
          <Button
            variant="secondary"
            size="compact"
            label={t("blocked.action")}
            onPress={() => void reminderScheduler.openSettings().catch(reportError)}
          />
        </Notice>
      )}
      <RowGroup>
        <View className="min-h-16 flex-row items-center gap-3 px-3.5 py-3">
          <IconTile icon="notifications" color="amber" />
          <Text aria-hidden variant="label" className="flex-1">
            {t("toggle")}
          </Text>
          <Switch
            aria-label={t("toggle")}
            hitSlop={12}
            value={settings.isEnabled}
            trackColor={{ true: colors.primary, false: colors.muted }}
            thumbColor={colors.white}
            onValueChange={(isEnabled) => saveReminder({ ...settings, isEnabled })}
          />
        </View>
        {settings.isEnabled && (
          <View>
            <Row
              title={t("time")}
              statusLabel={timeLabel}
              leading={<IconTile icon="time" color="indigo" />}
              trailing={
                <Text variant="label" className="rounded-control bg-primary/12 px-3 py-2 text-link">
                  {timeLabel}
                </Text>
              }
              isExpanded={isPickerOpen}
              onPress={() => setIsPickerOpen(!isPickerOpen)}
            />
            {isPickerOpen && (
              <View className="items-center">
                <TimePicker
                  time={settings.time}
                  label={t("title")}
                  onChange={(time) => saveReminder({ ...settings, time })}
                  onClose={() => setIsPickerOpen(false)}
                />
              </View>
            )}
          </View>
        )}
      </RowGroup>
    </>
  );
}
