import * as Linking from "expo-linking";
import * as Notifications from "expo-notifications";

import type { Unsubscribe } from "@/lib/services/services";

export function subscribeToLinks(listener: (url: string) => void): Unsubscribe {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // Android can keep the process, and with it the last response, for the next launch.
    Notifications.clearLastNotificationResponse();
    const url = notification.request.content.data?.url;
    if (typeof url === "string") listener(url);
  }

  void Linking.getInitialURL().then((url) => url && listener(url));
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  const subscriptions = [
    Linking.addEventListener("url", ({ url }) => listener(url)),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
