import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

import type { ApiSchemas } from "@/lib/api/api-client";

export type IdentityProvider = ApiSchemas["IdentityProvider"];
export type IdentityCredential = Omit<ApiSchemas["IdentitySignInRequest"], "provider" | "timezone">;

/** Shows the provider's own sign-in. Resolves to null if the learner cancels it. */
export type RequestIdentity = (provider: IdentityProvider) => Promise<IdentityCredential | null>;

/** The provider gets `nonceHash` and our server gets `nonce`, so the token alone opens nothing. */
export async function createNonce(): Promise<{ nonce: string; nonceHash: string }> {
  const nonce = randomUUID();
  return { nonce, nonceHash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}
