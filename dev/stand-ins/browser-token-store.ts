import type { TokenStore } from "@/lib/services/services";

const KEY = "glowbug.dev.session";

/** expo-secure-store has no browser implementation. */
export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
};
