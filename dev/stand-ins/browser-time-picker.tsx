import type { TimePickerProps } from "@/lib/services/services";

export function BrowserTimePicker({ time, label, onChange }: TimePickerProps) {
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ fontSize: 20, marginBottom: 16 }}
    />
  );
}
