import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useAppData } from "@/hooks/data-provider";
import {
  createAccount,
  type CreateAccountInput,
  signIn,
  type SignInInput,
} from "@/lib/session/authentication";
import type { SessionState } from "@/lib/session/session-manager";

export type Session = Omit<SessionState, "scope">;

export function useSession(): Session {
  return useStore(
    useAppData().session.state,
    useShallow(({ status, endReason, lastEmail }) => ({ status, endReason, lastEmail })),
  );
}

/** Fails with `ApiError` or `StorageError`. Success changes the session's status. */
export function useSignIn(): UseMutationResult<void, Error, SignInInput> {
  const { session, services } = useAppData();
  return useMutation({ mutationFn: (input) => signIn(session, services.clock, input) });
}

export function useCreateAccount(): UseMutationResult<void, Error, CreateAccountInput> {
  const { session, services } = useAppData();
  return useMutation({ mutationFn: (input) => createAccount(session, services.clock, input) });
}

/** Works offline. Warn first if `useSyncStatus()` has pending or rejected changes. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { session, services } = useAppData();
  return useMutation({
    mutationFn: session.signOut,
    onError: (error) => services.reportError(error),
  });
}
