import { useStore } from "zustand";

import { useAppData } from "@/hooks/data-provider";

/** The local date as `YYYY-MM-DD`. It is updated at midnight and on foreground. */
export function useToday(): string {
  return useStore(useAppData().device, (state) => state.today);
}
