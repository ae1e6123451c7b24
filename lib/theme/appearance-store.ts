import AsyncStorage from "@react-native-async-storage/async-storage";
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
