import { AppleAuthenticationScope, formatFullName, signInAsync } from "expo-apple-authentication";
import { applicationId } from "expo-application";
import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";
import { discovery } from "expo-auth-session/providers/google";

import {
  createNonce,
  type IdentityCredential,
  type RequestIdentity,
} from "@/lib/accounts/identity";

async function requestGoogleIdentity(clientId: string): Promise<IdentityCredential | null> {
  const { nonce, nonceHash } = await createNonce();
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ["openid", "email", "profile"],
    prompt: Prompt.SelectAccount,
    // The code flow adds no nonce by itself.
    extraParams: { nonce: nonceHash },
  });
  const result = await request.promptAsync(discovery);
  if (result.type === "error" && result.params.error !== "access_denied") {
    throw new Error(`Google's prompt failed: code=${result.error?.code}`);
  }
  if (result.type !== "success") return null;

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code ?? "",
      extraParams: { code_verifier: request.codeVerifier ?? "" },
    },
    discovery,
  );
  if (!idToken) throw new Error("Google's token response has no id_token");
  return { identityToken: idToken, nonce };
}

async function requestAppleIdentity(): Promise<IdentityCredential | null> {
  const { nonce, nonceHash } = await createNonce();
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce: nonceHash,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken) throw new Error("Apple's credential has no identityToken");
    const displayName = fullName && formatFullName(fullName);
    return { identityToken, nonce, authorizationCode, displayName };
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return null;
    throw error;
  }
}

export const requestDeviceIdentity: RequestIdentity = ({ provider, clientId }) =>
  provider === "apple" ? requestAppleIdentity() : requestGoogleIdentity(clientId);
