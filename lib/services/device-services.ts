import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { getCalendars } from "expo-localization";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";

import { unavailableBilling } from "@/lib/billing/unavailable-billing";
import { requestDeviceIdentity } from "@/lib/services/device-identity";
import { deviceRecorder } from "@/lib/services/device-recorder";
import { deviceReminderScheduler } from "@/lib/services/device-reminder-scheduler";
import { deviceSpeaker } from "@/lib/services/device-speaker";
import { describeDevice } from "@/lib/services/describe-device";
import { deviceSharing } from "@/lib/services/device-sharing";
import { fileImageCache } from "@/lib/services/file-image-cache";
import { NativeTimePicker } from "@/lib/services/native-time-picker";
import { NativeWebView } from "@/lib/services/native-web-view";
import { openWebSocket } from "@/lib/services/open-web-socket";
import { secureTokenStore } from "@/lib/services/secure-token-store";
import type { Services, Unsubscribe } from "@/lib/services/services";
import { subscribeToLinks } from "@/lib/services/subscribe-to-links";
import { deviceWidgetPublisher } from "@/widgets/widget-publisher";

function reportError(error: unknown): void {
  console.warn(error);
}

function subscribeToNetwork(listener: (isOnline: boolean) => void): Unsubscribe {
  // isInternetReachable is false on a network whose only reachable host is the API.
  const notify = (state: NetworkState) => listener(state.isConnected !== false);
  getNetworkStateAsync().then(notify, reportError);
  const subscription = addNetworkStateListener(notify);
  return () => subscription.remove();
}

function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}

/** Creates the services of a release build. */
export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ""),
    fetch: (request, init) => fetch(request, init),
    openSocket: openWebSocket,
    storage: AsyncStorage,
    tokenStore: secureTokenStore,
    imageCache: fileImageCache,
    billing: unavailableBilling,
    requestIdentity: requestDeviceIdentity,
    recorder: deviceRecorder,
    speaker: deviceSpeaker,
    clock: { getTime: () => Date.now(), getTimeZone: () => getCalendars()[0].timeZone ?? "UTC" },
    WebView: NativeWebView,
    sharing: deviceSharing,
    widgetPublisher: deviceWidgetPublisher,
    reminderScheduler: deviceReminderScheduler,
    TimePicker: NativeTimePicker,
    describeDevice,
    generateUuid: randomUUID,
    subscribeToNetwork,
    subscribeToForeground,
    subscribeToLinks,
    reportError,
  };
}
