import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, type ReactNode, use, useEffect, useMemo, useState } from "react";
import { type StoreApi, useStore } from "zustand";

import type { Services } from "@/lib/services/services";
import type { AccountScope } from "@/lib/session/account-scope";
import { createSessionManager, type SessionManager } from "@/lib/session/session-manager";
import { createDeviceStore, type DeviceState, watchDevice } from "@/lib/services/device-state";

interface AppData {
  services: Services;
  session: SessionManager;
  device: StoreApi<DeviceState>;
}

const AppDataContext = createContext<AppData | null>(null);
const AccountScopeContext = createContext<AccountScope | null>(null);

function createQueryClient(): QueryClient {
  // A call must fail with `offline` or `timeout`, not pause or repeat behind a spinner.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, gcTime: Infinity },
      // Mutation variables include passwords.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

function QueryProvider({ children }: { children: ReactNode }) {
  const { services } = useAppData();
  const [queryClient] = useState(createQueryClient);
  // React Query watches only a browser's focus, and the tabs stay mounted for days.
  useEffect(
    () =>
      services.subscribeToForeground(
        () =>
          void queryClient.refetchQueries(
            { type: "active", stale: true },
            { cancelRefetch: false },
          ),
      ),
    [services, queryClient],
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** Supplies the data hooks. `children` remount, with a new query cache, when the account changes. */
export function DataProvider({ services, children }: { services: Services; children: ReactNode }) {
  const appData = useMemo(
    () => ({
      services,
      session: createSessionManager(services),
      device: createDeviceStore(services),
    }),
    [services],
  );
  const { session, device } = appData;
  const scope = useStore(session.state, (state) => state.scope);

  useEffect(() => watchDevice(services, device), [services, device]);
  useEffect(() => {
    void session.restore();
    return () => void session.suspend();
  }, [session]);

  return (
    <AppDataContext value={appData}>
      <AccountScopeContext value={scope}>
        <QueryProvider key={scope?.state.getState().account.id}>{children}</QueryProvider>
      </AccountScopeContext>
    </AppDataContext>
  );
}

export function useAppData(): AppData {
  const appData = use(AppDataContext);
  if (!appData) throw new Error("Data hooks must be called inside DataProvider");
  return appData;
}

export function useOptionalAccountScope(): AccountScope | null {
  return use(AccountScopeContext);
}

export function useAccountScope(): AccountScope {
  const scope = useOptionalAccountScope();
  if (!scope) throw new Error('Account hooks must be called while the session is "signedIn"');
  return scope;
}
