import AsyncStorage from "@react-native-async-storage/async-storage";
import dayjs from "dayjs";
import { Platform } from "react-native";
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from "react-native-android-widget";

import { parseJson } from "@/lib/storage/parse-json";
import { ISO_DATE_FORMAT } from "@/lib/time/local-date";
import type { WidgetSnapshot } from "@/lib/widgets/snapshot";
import { androidWidgets } from "@/widgets/config.json";
import { HomeWidget } from "@/widgets/home-widget";

const STORAGE_KEY = "widgetSnapshot";

async function renderStoredSnapshot({ width }: WidgetInfo): Promise<WidgetRepresentation> {
  const snapshot = parseJson(await AsyncStorage.getItem(STORAGE_KEY)) as WidgetSnapshot | undefined;
  const props = { snapshot, width, date: dayjs().format(ISO_DATE_FORMAT) };
  return {
    light: <HomeWidget {...props} scheme="light" />,
    dark: <HomeWidget {...props} scheme="dark" />,
  };
}

export async function publishToAndroid(snapshot: WidgetSnapshot | null): Promise<void> {
  if (snapshot) await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(snapshot));
  else await AsyncStorage.removeItem(STORAGE_KEY);
  for (const widgetName of Object.values(androidWidgets)) {
    await requestWidgetUpdate({ widgetName, renderWidget: renderStoredSnapshot });
  }
}

/** Call it in the entry point: Android runs the bundle without the app's views to update a widget. */
export function registerAndroidWidgets(): void {
  if (Platform.OS !== "android") return;
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(await renderStoredSnapshot(widgetInfo)),
  );
}
