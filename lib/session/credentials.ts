import type { ApiSchemas } from "@/lib/api/api-client";
import type { TokenStore } from "@/lib/services/services";
import { parseJson } from "@/lib/storage/parse-json";

export type Account = ApiSchemas["Account"];

export interface Credentials {
  token: string;
  /** The account as of sign-in. The synced `account` record supersedes it. */
  account: Account;
}

export async function readCredentials(tokenStore: TokenStore): Promise<Credentials | null> {
  return (parseJson(await tokenStore.read()) as Credentials | undefined) ?? null;
}

export function writeCredentials(tokenStore: TokenStore, credentials: Credentials): Promise<void> {
  const { token, account } = credentials;
  return tokenStore.write(JSON.stringify({ token, account }));
}
