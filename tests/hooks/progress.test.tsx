import { act } from "@testing-library/react-native";

import { putRecord } from "@/dev/canned-server/state";
import { useProgressActions } from "@/hooks/use-progress";
import { useStreak } from "@/hooks/use-streak";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { useToday } from "@/hooks/use-today";
import { advanceTime, renderAccountHook } from "@/tests/support/render-data-hook";
import { getCannedLesson } from "@/tests/support/test-device";
import { createTestServices } from "@/tests/support/test-services";

beforeEach(() => jest.useFakeTimers({ now: new Date("2026-03-10T23:59:30Z") }));

test("today changes at midnight", async () => {
  const { result } = await renderAccountHook(createTestServices({ signedInAs: "free" }), useToday);

  await advanceTime(30_000);

  expect(result.current).toBe("2026-03-11");
});

test("the streak ends on foreground after a missed day", async () => {
  const services = createTestServices({ signedInAs: "free" });
  const date = "2026-03-10";
  putRecord(services.server.getLoginUser("free"), "activityDay", date, { date });
  const { result } = await renderAccountHook(services, useStreak);
  expect(result.current).toBe(1);

  jest.setSystemTime(new Date("2026-03-12T08:00:00Z"));
  act(() => services.enterForeground());
  await advanceTime();

  expect(result.current).toBe(0);
});

test("the sync status counts an edit made offline", async () => {
  const services = createTestServices({ signedInAs: "free" });
  services.setOnline(false);
  const { result } = await renderAccountHook(services, () => ({
    actions: useProgressActions(),
    sync: useSyncStatus(),
  }));

  await act(() => result.current.actions.startRun(getCannedLesson("basics-1")));

  expect(result.current.sync).toMatchObject({ status: "offline", pendingCount: 1 });
});
