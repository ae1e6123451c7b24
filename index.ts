import { registerRootComponent } from "expo";
import { createElement } from "react";

import { AppRoot } from "@/app/app-root";
import { createDeviceServices } from "@/lib/services/device-services";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled");

const services = createDeviceServices(apiUrl);

registerRootComponent(() => createElement(AppRoot, { services }));
