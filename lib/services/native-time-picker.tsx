import DateTimePicker from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { Platform } from "react-native";

import { parseTime, TIME_FORMAT } from "@/lib/reminders/reminders";
import type { TimePickerProps } from "@/lib/services/services";

/** An inline wheel on iOS, and a dialog on Android. */
export function NativeTimePicker({ time, label, onChange, onClose }: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display={Platform.OS === "ios" ? "spinner" : "default"}
      accessibilityLabel={label}
      value={parseTime(time)}
      onValueChange={(_event, date) => {
        // The Android dialog would open again if it stayed mounted.
        if (Platform.OS === "android") onClose();
        onChange(dayjs(date).format(TIME_FORMAT));
      }}
      onDismiss={onClose}
    />
  );
}
