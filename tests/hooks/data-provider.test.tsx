import { useQueryClient } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

import { LOGIN_PASSWORD, LOGINS } from "@/dev/logins";
import { DataProvider } from "@/hooks/data-provider";
import { useSession, useSignIn, useSignOut } from "@/hooks/use-session";
import { advanceTime } from "@/tests/support/render-data-hook";
import { createTestServices } from "@/tests/support/test-services";

function useSessionHooks() {
  return {
    session: useSession(),
    signIn: useSignIn(),
    signOut: useSignOut(),
    queryClient: useQueryClient(),
  };
}

beforeEach(() => jest.useFakeTimers());

test("one account's query cache is not visible to the next", async () => {
  const services = createTestServices({ signedInAs: "free" });
  const { result } = renderHook(useSessionHooks, {
    wrapper: ({ children }) => <DataProvider services={services}>{children}</DataProvider>,
  });
  await advanceTime();
  result.current.queryClient.setQueryData(["private"], "first account");

  act(() => result.current.signOut.mutate());
  await advanceTime();
  act(() => result.current.signIn.mutate({ email: LOGINS.plus.email, password: LOGIN_PASSWORD }));
  await advanceTime();

  expect(result.current.session.status).toBe("signedIn");
  expect(result.current.queryClient.getQueryData(["private"])).toBeUndefined();
});
