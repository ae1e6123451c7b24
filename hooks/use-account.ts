import { useStore } from "zustand";

import { useAccountScope } from "@/hooks/data-provider";
import type { Account } from "@/lib/session/credentials";

export function useAccount(): Account {
  return useStore(useAccountScope().state, (state) => state.account);
}
