import { type ApiSchemas, getResponseData } from "@/lib/api/api-client";
import type { Clock } from "@/lib/services/services";
import type { SessionManager } from "@/lib/session/session-manager";

export type SignInInput = Omit<ApiSchemas["SignInRequest"], "timezone">;
export type CreateAccountInput = Omit<ApiSchemas["CreateAccountRequest"], "timezone">;

export async function signIn(
  session: SessionManager,
  clock: Clock,
  { email, password }: SignInInput,
): Promise<void> {
  const body = { email, password, timezone: clock.getTimeZone() };
  await session.begin(await getResponseData(session.anonymousApi.POST("/v1/sessions", { body })));
}

export async function createAccount(
  session: SessionManager,
  clock: Clock,
  { displayName, email, password }: CreateAccountInput,
): Promise<void> {
  const body = { displayName, email, password, timezone: clock.getTimeZone() };
  await session.begin(await getResponseData(session.anonymousApi.POST("/v1/accounts", { body })));
}
