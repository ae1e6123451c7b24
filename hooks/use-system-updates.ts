import { useQueryClient } from "@tanstack/react-query";
import { useDeferredValue, useEffect, useEffectEvent, useMemo } from "react";

import { useActiveCards } from "@/hooks/use-cards";
import { useCatalog } from "@/hooks/use-catalog";
import { usePlan } from "@/hooks/use-plan";
import { useAllLessonProgress } from "@/hooks/use-progress";
import { PERMISSION_QUERY_KEY, useReminder } from "@/hooks/use-reminder";
import { useServices } from "@/hooks/use-services";
import { useActivityDates } from "@/hooks/use-streak";
import { useToday } from "@/hooks/use-today";
import { buildReminders } from "@/lib/reminders/reminders";
import { forecastDays } from "@/lib/streak/forecast-days";
import { buildWidgetDay, buildWidgetLesson } from "@/lib/widgets/snapshot";

/**
 * Calls `send` when the JSON of `value` changes, and on foreground, since the time zone or a
 * permission may have changed. An undefined `value` is not sent.
 */
function useSendOnChange<Value>(value: Value | undefined, send: (value: Value) => Promise<void>) {
  const services = useServices();
  const sendValue = useEffectEvent(() => {
    if (value !== undefined) send(value).catch(services.reportError);
  });
  const valueJson = useMemo(() => JSON.stringify(value), [value]);
  useEffect(() => {
    sendValue();
    return services.subscribeToForeground(() => sendValue());
  }, [services, valueJson]);
}

/** Keeps the widgets and the scheduled reminders equal to the account's data on the device. */
export function useSystemUpdates(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const catalogResult = useCatalog();
  const catalog = catalogResult.status === "ready" ? catalogResult.catalog : undefined;
  const plan = usePlan();
  const today = useToday();
  const settings = useReminder()?.settings;
  // Deferred, so that an answer's feedback is painted before 30 days of texts are rebuilt.
  const progressByLessonId = useDeferredValue(useAllLessonProgress());
  const activityDates = useDeferredValue(useActivityDates());
  const cards = useDeferredValue(useActiveCards());

  const days = useMemo(
    () => forecastDays(activityDates, cards, today),
    [activityDates, cards, today],
  );
  const widgetDays = useMemo(() => days.map(buildWidgetDay), [days]);
  const { snapshot, reminders } = useMemo(() => {
    if (!catalog) return {};
    const lesson = buildWidgetLesson(catalog, progressByLessonId, plan);
    return {
      snapshot: { lesson, days: widgetDays },
      reminders:
        settings && (settings.isEnabled ? buildReminders(settings.time, lesson, days) : []),
    };
  }, [catalog, progressByLessonId, plan, days, widgetDays, settings]);

  useSendOnChange(snapshot, services.widgetPublisher.publish);
  useSendOnChange(reminders, services.reminderScheduler.replaceAll);
  useEffect(
    () =>
      services.subscribeToForeground(
        () => void queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }),
      ),
    [services, queryClient],
  );
}

/** Removes the previous account's data from the widgets, and cancels its reminders. */
export function useSystemCleanup(): void {
  const { widgetPublisher, reminderScheduler, reportError } = useServices();
  useEffect(() => {
    widgetPublisher.publish(null).catch(reportError);
    reminderScheduler.replaceAll([]).catch(reportError);
  }, [widgetPublisher, reminderScheduler, reportError]);
}
