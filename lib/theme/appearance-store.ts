import AsyncStorage from "@react-native-async-storage/async-storage";
import { Appearance as SystemAppearance } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { ColorScheme } from "@/lib/theme/palette";

export type Appearance = ColorScheme | "system";

interface AppearanceState {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

/** The appearance override belongs to the device, so it is neither synced nor per account. */
export const useAppearanceStore = create<AppearanceState>()(
  persist((set) => ({ appearance: "system", setAppearance: (appearance) => set({ appearance }) }), {
    name: "appearance",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** One listener serves every icon and button, so that they all change scheme in one render. */
export const useSystemSchemeStore = create(() => ({
  colorScheme: SystemAppearance.getColorScheme(),
}));

SystemAppearance.addChangeListener(({ colorScheme }) =>
  useSystemSchemeStore.setState({ colorScheme }),
);
