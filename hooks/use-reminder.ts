import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useAccountScope } from "@/hooks/data-provider";
import { useServices } from "@/hooks/use-services";
import {
  DEFAULT_REMINDER_SETTINGS,
  type ReminderSettings,
  reminderSettingsSchema,
} from "@/lib/reminders/reminders";

const STORAGE_KEY = "reminder";
const SETTINGS_QUERY_KEY = ["reminder", "settings"];
export const PERMISSION_QUERY_KEY = ["reminder", "permission"];

export interface ReminderState {
  settings: ReminderSettings;
  /** Whether the learner has neither accepted nor declined a reminder on this device. */
  isUndecided: boolean;
  /** Whether the reminder is enabled and the system refuses its notifications. */
  isBlocked: boolean;
}

/** Undefined until the settings are read from the device. */
export function useReminder(): ReminderState | undefined {
  const { storage } = useAccountScope();
  const { reminderScheduler } = useServices();
  const { data: storedSettings } = useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: async () =>
      reminderSettingsSchema.safeParse(await storage.read(STORAGE_KEY)).data ?? null,
    staleTime: Infinity,
  });
  const { data: isPermissionGranted } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => reminderScheduler.isPermissionGranted(),
    staleTime: Infinity,
  });

  if (storedSettings === undefined) return undefined;
  const settings = storedSettings ?? DEFAULT_REMINDER_SETTINGS;
  return {
    settings,
    isUndecided: storedSettings === null,
    isBlocked: settings.isEnabled && isPermissionGranted === false,
  };
}

export function useSaveReminder() {
  const { storage } = useAccountScope();
  const { reminderScheduler } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(settings: ReminderSettings) {
      const previous = queryClient.getQueryData<ReminderSettings | null>(SETTINGS_QUERY_KEY);
      if (settings.isEnabled && !previous?.isEnabled) {
        await reminderScheduler.requestPermission();
        await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
      }
      await storage.write([[STORAGE_KEY, settings]]);
      queryClient.setQueryData(SETTINGS_QUERY_KEY, settings);
    },
  });
}
