import { registerRootComponent } from "expo";
import { createElement } from "react";

import { AppRoot } from "@/app/app-root";
import { startCrashReporting } from "@/lib/services/crash-reporting";
import { createDeviceServices } from "@/lib/services/device-services";
import { registerAndroidWidgets } from "@/widgets/android-widgets";

const reportError = startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled");

const services = { ...createDeviceServices(apiUrl), reportError };

registerAndroidWidgets();
registerRootComponent(() => createElement(AppRoot, { services }));
