import { createStore, type StoreApi } from "zustand/vanilla";

import { type ApiClient, createApiClient } from "@/lib/api/api-client";
import { isConnectionError } from "@/lib/api/api-error";
import type { Services } from "@/lib/services/services";
import { type AccountScope, openAccountScope } from "@/lib/session/account-scope";
import { type Credentials, readCredentials, writeCredentials } from "@/lib/session/credentials";
import { hasDrafts } from "@/lib/storage/drafts";
import { prepareStorage } from "@/lib/storage/prepare-storage";
import { createSerialQueue } from "@/lib/storage/serial-queue";
import { throwStorageError } from "@/lib/storage/storage-error";

const LAST_EMAIL_KEY = "lastEmail";

export type SessionEndReason = "signedOut" | "expired" | "accountDeleted" | "storageFailed";

export interface SessionState {
  status: "loading" | "signedOut" | "signedIn";
  /** Why the previous session of this launch ended. */
  endReason: SessionEndReason | null;
  /** The email of a session that expired, for the sign-in form. */
  lastEmail: string | null;
  scope: AccountScope | null;
}

export interface SessionManager {
  state: StoreApi<SessionState>;
  /** A client without a token, for the calls that precede a session. */
  anonymousApi: ApiClient;
  /** Resumes the stored session, if any, without a request. */
  restore(): Promise<void>;
  begin(credentials: Credentials): Promise<void>;
  /** Needs no connection. Unsynced changes stay on the device for the account's next session. */
  signOut(): Promise<void>;
  /** Ends the session of an account that the server has just deleted. */
  eraseDeletedAccount(): Promise<void>;
  /** Stops background work and keeps the stored session. */
  suspend(): Promise<void>;
}

export function createSessionManager(services: Services): SessionManager {
  const { storage, tokenStore, reportError } = services;
  const enqueue = createSerialQueue();
  const state = createStore<SessionState>(() => ({
    status: "loading",
    endReason: null,
    lastEmail: null,
    scope: null,
  }));

  async function openScope(credentials: Credentials): Promise<AccountScope> {
    const scope = await openAccountScope(services, credentials, (error) => {
      const reason = error.code === "account_deleted" ? "accountDeleted" : "expired";
      enqueue(() => endSession(scope, reason)).catch(reportError);
    });
    return scope;
  }

  function activateScope(scope: AccountScope): void {
    state.setState({ status: "signedIn", endReason: null, lastEmail: null, scope });
    scope.start();
  }

  async function endSession(scope: AccountScope, endReason: SessionEndReason): Promise<void> {
    // A late 401 belongs to a session that has already ended.
    if (state.getState().scope !== scope) return;
    const lastEmail = endReason === "expired" ? scope.state.getState().account.email : null;
    state.setState({ status: "signedOut", endReason, lastEmail, scope: null });
    await scope.close();

    // The token stays until the data is gone, so that an interrupted erasure repeats on next launch.
    if (endReason === "accountDeleted") await scope.erase();
    const isSynced =
      scope.records.state.getState().changes.length === 0 && !(await hasDrafts(scope.storage));
    await Promise.all([
      tokenStore.clear(),
      lastEmail
        ? storage.setItem(LAST_EMAIL_KEY, lastEmail)
        : storage.multiRemove([LAST_EMAIL_KEY]),
      endReason === "signedOut" && isSynced && scope.erase(),
      services.sharing.removeSharedFiles(),
    ]);
  }

  async function restore(): Promise<void> {
    try {
      await prepareStorage(services);
      const credentials = await readCredentials(tokenStore);
      if (credentials) activateScope(await openScope(credentials));
      else
        state.setState({ status: "signedOut", lastEmail: await storage.getItem(LAST_EMAIL_KEY) });
    } catch (error) {
      reportError(error);
      state.setState({ status: "signedOut", endReason: "storageFailed" });
    }
  }

  async function begin(credentials: Credentials): Promise<void> {
    await state.getState().scope?.close();
    // Repeats a preparation that failed in `restore`, so that no unmigrated data is opened.
    await prepareStorage(services);
    const scope = await openScope(credentials);
    await writeCredentials(tokenStore, credentials);
    activateScope(scope);
  }

  async function signOut(): Promise<void> {
    const { scope } = state.getState();
    if (!scope) return;
    await endSession(scope, "signedOut");
    // Offline, the token cannot be revoked. No device holds it any more, so it expires unused.
    scope.api.DELETE("/v1/sessions/current").catch((error: unknown) => {
      if (!isConnectionError(error)) reportError(error);
    });
  }

  async function eraseDeletedAccount(): Promise<void> {
    const { scope } = state.getState();
    if (scope) await endSession(scope, "accountDeleted");
  }

  return {
    state,
    anonymousApi: createApiClient(services),
    restore: () => enqueue(restore),
    begin: (credentials) => enqueue(() => begin(credentials).catch(throwStorageError)),
    signOut: () => enqueue(signOut),
    eraseDeletedAccount: () => enqueue(eraseDeletedAccount),
    suspend: () => enqueue(async () => state.getState().scope?.close()),
  };
}
