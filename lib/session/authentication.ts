import type { IdentityProvider } from "@/lib/accounts/identity";
import { type ApiSchemas, getResponseData } from "@/lib/api/api-client";
import { ApiError } from "@/lib/api/api-error";
import type { Clock, Services } from "@/lib/services/services";
import type { SessionManager } from "@/lib/session/session-manager";

export type SignInInput = Omit<ApiSchemas["SignInRequest"], "timezone">;
export type CreateAccountInput = Omit<ApiSchemas["CreateAccountRequest"], "timezone">;
export type ResetPasswordInput = Omit<ApiSchemas["ResetPasswordRequest"], "timezone">;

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

export async function resetPassword(
  session: SessionManager,
  clock: Clock,
  input: ResetPasswordInput,
): Promise<void> {
  const body = { ...input, timezone: clock.getTimeZone() };
  const call = session.anonymousApi.POST("/v1/password-resets/completion", { body });
  await session.begin(await getResponseData(call));
}

/** Resolves without beginning a session if the learner cancels the provider's prompt. */
export async function signInWithIdentity(
  session: SessionManager,
  { requestIdentity, reportError, clock }: Services,
  provider: IdentityProvider,
): Promise<void> {
  const credential = await requestIdentity(provider).catch((error: unknown) => {
    reportError(error);
    throw new ApiError(
      "identity_prompt_failed",
      `The prompt failed: provider=${provider.provider}`,
    );
  });
  if (!credential) return;
  const body = { ...credential, provider: provider.provider, timezone: clock.getTimeZone() };
  const call = session.anonymousApi.POST("/v1/identity-sessions", { body });
  await session.begin(await getResponseData(call));
}
