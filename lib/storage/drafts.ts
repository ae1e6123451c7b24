import type { AccountStorage } from "@/lib/storage/account-storage";

/** Form drafts are never synced, so the device holds their only copy. */
export const DRAFT_KEY_PREFIX = "draft/";

export async function hasDrafts(storage: AccountStorage): Promise<boolean> {
  return (await storage.readAll(DRAFT_KEY_PREFIX)).length > 0;
}
