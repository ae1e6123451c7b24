import { useStore } from "zustand";

import { useAppData } from "@/hooks/data-provider";

/** Whether the device has a network. The server may still be unreachable. */
export function useIsOnline(): boolean {
  return useStore(useAppData().device, (state) => state.isOnline);
}
