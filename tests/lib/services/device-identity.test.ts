import { createHash } from "node:crypto";

import { signInAsync } from "expo-apple-authentication";
import { openAuthSessionAsync } from "expo-web-browser";

import { requestDeviceIdentity } from "@/lib/services/device-identity";

// expo-auth-session is the real one. Only the native modules under it are replaced.
jest.mock("expo-application", () => ({ applicationId: "app.glowbug" }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-apple-authentication", () => ({
  AppleAuthenticationScope: {},
  signInAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (bytes: Uint8Array) => crypto.randomFillSync(bytes),
    digestStringAsync: async (_algorithm: string, text: string, { encoding = "hex" } = {}) =>
      crypto.createHash("sha256").update(text).digest(encoding),
  };
});

const GOOGLE = { provider: "google", clientId: "client" } as const;
const APPLE = { provider: "apple", clientId: "app.glowbug" } as const;

const requestTokens = jest.fn<Promise<Response>, [string, RequestInit]>();

function hashText(text: string | null | undefined, encoding: "hex" | "base64url"): string {
  return createHash("sha256").update(String(text)).digest(encoding);
}

function redirectWithQuery(query: string): void {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => ({
    type: "success",
    url: `${redirectUri}?state=${new URL(url).searchParams.get("state")}&${query}`,
  }));
}

function getAuthorizationParameter(name: string): string | null {
  const [url = ""] = jest.mocked(openAuthSessionAsync).mock.lastCall ?? [];
  return new URL(url).searchParams.get(name);
}

beforeEach(() => {
  redirectWithQuery("code=code-1");
  const headers = { "Content-Type": "application/json" };
  const tokens = JSON.stringify({ access_token: "access", id_token: "identity" });
  requestTokens.mockResolvedValue(new Response(tokens, { headers }));
  Object.assign(globalThis, { fetch: requestTokens });
});

test("Google's identity token is returned", async () => {
  expect(await requestDeviceIdentity(GOOGLE)).toMatchObject({ identityToken: "identity" });
});

test("Google gets the hash of the nonce", async () => {
  const credential = await requestDeviceIdentity(GOOGLE);

  expect(getAuthorizationParameter("nonce")).toBe(hashText(credential?.nonce, "hex"));
});

test("the code exchange sends the verifier of the PKCE challenge", async () => {
  await requestDeviceIdentity(GOOGLE);

  const form = new URLSearchParams(String(requestTokens.mock.lastCall?.[1].body));
  const challenge = hashText(form.get("code_verifier"), "base64url");
  expect(getAuthorizationParameter("code_challenge")).toBe(challenge);
});

test("declining Google's consent counts as a cancellation", async () => {
  redirectWithQuery("error=access_denied");

  expect(await requestDeviceIdentity(GOOGLE)).toBeNull();
});

test("closing Apple's sheet counts as a cancellation", async () => {
  jest.mocked(signInAsync).mockRejectedValue({ code: "ERR_REQUEST_CANCELED" });

  expect(await requestDeviceIdentity(APPLE)).toBeNull();
});
