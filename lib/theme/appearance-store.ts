import AsyncStorage from "@react-native-async-storage/async-storage";
import { Appearance as SystemAppearance } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { throwStorageError } from "@/lib/storage/storage-error";
import type { ColorScheme } from "@/lib/theme/palette";

export type Appearance = ColorScheme | "system";

interface AppearanceState {
  appearance: Appearance;
}

/** The appearance override belongs to the device, so it is neither synced nor per account. */
export const useAppearanceStore = create<AppearanceState>()(
  persist((): AppearanceState => ({ appearance: "system" }), {
    name: "appearance",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Applies `appearance` at once, and rejects with `StorageError` if it cannot be stored. */
export async function saveAppearance(appearance: Appearance): Promise<void> {
  await Promise.resolve(useAppearanceStore.setState({ appearance })).catch(throwStorageError);
}

/** One listener serves every icon and button, so that they all change scheme in one render. */
export const useSystemSchemeStore = create(() => ({
  colorScheme: SystemAppearance.getColorScheme(),
}));

SystemAppearance.addChangeListener(({ colorScheme }) =>
  useSystemSchemeStore.setState({ colorScheme }),
);
