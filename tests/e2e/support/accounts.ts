import { randomUUID } from "node:crypto";

import createClient, { type Client } from "openapi-fetch";

import type { components, paths } from "@/lib/api/schema.generated";
import { startProcess, waitForSuccess } from "@/scripts/child-processes";
import { GLOWBUG_CLI_PATH } from "@/scripts/repository";
import { getApiUrl, getDatabaseUrl } from "@/tests/e2e/support/environment";

type AccountDetails = components["schemas"]["CreateAccountRequest"];
type Session = components["schemas"]["SessionResponse"];

export interface TestAccount extends AccountDetails {
  /** A typed client with a session of its own, for arranging and inspecting server state. */
  api: Client<paths>;
}

export function createApiClient(token?: string): Client<paths> {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return createClient<paths>({ baseUrl: getApiUrl(), headers });
}

/** Returns valid sign-up details with a unique email. */
export function buildAccountDetails(overrides: Partial<AccountDetails> = {}): AccountDetails {
  return {
    displayName: "Sam Rivera",
    email: `sam.${randomUUID().slice(0, 8)}@example.com`,
    password: "correct-horse-battery",
    timezone: "UTC",
    ...overrides,
  };
}

export async function createAccount(overrides: Partial<AccountDetails> = {}): Promise<TestAccount> {
  const details = buildAccountDetails(overrides);
  const { data, error } = await createApiClient().POST("/v1/accounts", { body: details });
  if (!data) throw new Error(`Creating ${details.email} failed: ${JSON.stringify(error)}`);
  return { ...details, api: createApiClient(data.token) };
}

export async function createSession(
  request: components["schemas"]["SignInRequest"],
): Promise<Session> {
  const { email, password, timezone } = request;
  const { data, error } = await createApiClient().POST("/v1/sessions", {
    body: { email, password, timezone },
  });
  if (!data) throw new Error(`Signing in as ${email} failed: ${JSON.stringify(error)}`);
  return data;
}

/** Sets an account's plan with the operator CLI. */
export async function grantPlan(email: string, plan: components["schemas"]["Plan"]): Promise<void> {
  await waitForSuccess(
    startProcess(GLOWBUG_CLI_PATH, ["plans", "grant", email, plan], {
      env: { DATABASE_URL: getDatabaseUrl() },
      stdio: ["ignore", "ignore", "inherit"],
    }),
  );
}
