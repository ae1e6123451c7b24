import type { Services, Unsubscribe } from "@/lib/services/services";

const MINUTE_MS = 60_000;

/**
 * Calls `listener` at the start of each minute and on foreground. One long timer to a deadline
 * would miss a change of the clock or the time zone, and stops while the app is suspended.
 */
export function subscribeToMinutes(
  services: Pick<Services, "clock" | "subscribeToForeground">,
  listener: () => void,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    const delayMs = MINUTE_MS - (services.clock.getTime() % MINUTE_MS);
    timer = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }

  scheduleTick();
  const unsubscribeFromForeground = services.subscribeToForeground(listener);
  return () => {
    clearTimeout(timer);
    unsubscribeFromForeground();
  };
}
