import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { Platform, TextInput } from "react-native";

import { AppRoot } from "@/app/app-root";
import { createFakeStoreBilling } from "@/dev/billing/fake-store-billing";
import { subscribeToBrowserLinks } from "@/dev/stand-ins/browser-links";
import { browserRecorder } from "@/dev/stand-ins/browser-recorder";
import { browserSharing } from "@/dev/stand-ins/browser-sharing";
import { BrowserTimePicker } from "@/dev/stand-ins/browser-time-picker";
import { browserTokenStore } from "@/dev/stand-ins/browser-token-store";
import { IframeWebView } from "@/dev/stand-ins/iframe-web-view";
import { requestFakeIdentity } from "@/dev/stand-ins/fake-identity";
import { createMemoryImageCache } from "@/dev/stand-ins/memory-image-cache";
import { createStubReminderScheduler } from "@/dev/stand-ins/stub-reminder-scheduler";
import { createStubWidgetPublisher } from "@/dev/stand-ins/stub-widget-publisher";
import { createDeviceServices } from "@/lib/services/device-services";
import type { Services } from "@/lib/services/services";
import { registerAndroidWidgets } from "@/widgets/android-widgets";

const isBrowser = Platform.OS === "web";

/** The API runs on the machine that served the bundle. */
function getApiUrl(): string {
  const bundleHost = isBrowser ? location.host : Constants.expoConfig?.hostUri;
  if (!bundleHost) throw new Error("expoConfig.hostUri is missing: load the app from Metro");
  const { hostname } = new URL(`http://${bundleHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

function createBrowserStandIns(): Partial<Services> {
  return {
    recorder: browserRecorder,
    tokenStore: browserTokenStore,
    WebView: IframeWebView,
    sharing: browserSharing,
    widgetPublisher: createStubWidgetPublisher(),
    reminderScheduler: createStubReminderScheduler(),
    TimePicker: BrowserTimePicker,
    subscribeToLinks: subscribeToBrowserLinks,
    describeDevice: () => "Browser preview",
    imageCache: createMemoryImageCache((bytes) => URL.createObjectURL(new Blob([bytes]))),
  };
}

// The bottom sheet's text input calls `currentlyFocusedInput`, which react-native-web lacks.
if (isBrowser)
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// react-native-web ignores `thumbColor` while a switch is on, and draws the thumb in teal.
if (isBrowser) {
  const rule = 'div:has(+ input[role="switch"]) { background-color: white !important }';
  document.head.insertAdjacentHTML("beforeend", `<style>${rule}</style>`);
}

const apiUrl = getApiUrl();
const services: Services = {
  ...createDeviceServices(apiUrl),
  billing: createFakeStoreBilling(apiUrl),
  requestIdentity: requestFakeIdentity,
  ...(isBrowser && createBrowserStandIns()),
};

registerAndroidWidgets();
registerRootComponent(() => createElement(AppRoot, { services }));
