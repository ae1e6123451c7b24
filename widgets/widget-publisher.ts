import { ExtensionStorage } from "@bacons/apple-targets";
import { Platform } from "react-native";

import type { WidgetPublisher, WidgetSnapshot } from "@/lib/widgets/snapshot";
import { publishToAndroid } from "@/widgets/android-widgets";
import { appGroup } from "@/widgets/config.json";

/** targets/widget/Snapshot.swift reads this key. */
const SNAPSHOT_KEY = "snapshot";

async function publishToIos(snapshot: WidgetSnapshot | null): Promise<void> {
  const storage = new ExtensionStorage(appGroup);
  if (snapshot) storage.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
  else storage.remove(SNAPSHOT_KEY);
  ExtensionStorage.reloadWidget();
}

export const deviceWidgetPublisher: WidgetPublisher = {
  publish: Platform.OS === "ios" ? publishToIos : publishToAndroid,
};
