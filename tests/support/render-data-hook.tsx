import { act, renderHook } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { DataProvider } from "@/hooks/data-provider";
import { useSession } from "@/hooks/use-session";
import type { Services } from "@/lib/services/services";

/** Lets storage, requests and due fake timers finish. */
export function advanceTime(durationMs = 1): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function SignedInOnly({ children }: { children: ReactNode }) {
  return useSession().status === "signedIn" ? children : null;
}

/** Renders a hook that needs an account. `services` must be signed in, and timers fake. */
export async function renderAccountHook<Result>(services: Services, useHook: () => Result) {
  const view = renderHook(useHook, {
    wrapper: ({ children }) => (
      <DataProvider services={services}>
        <SignedInOnly>{children}</SignedInOnly>
      </DataProvider>
    ),
  });
  await advanceTime();
  await advanceTime();
  return view;
}
