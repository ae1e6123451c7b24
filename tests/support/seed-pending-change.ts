import { createSessionManager } from "@/lib/session/session-manager";
import { createTestServices, type TestServices } from "@/tests/support/test-services";

/** A signed-in device that recorded activity on `date` while offline, in an earlier launch. */
export async function createServicesWithPendingActivity(date: string): Promise<TestServices> {
  const services = createTestServices({ signedInAs: "free" });
  services.setOnline(false);
  const session = createSessionManager(services);
  await session.restore();
  await session.state
    .getState()
    .scope?.records.edit(() => [{ type: "activityDay", key: date, data: { date } }]);
  await session.suspend();
  services.setOnline(true);
  return services;
}
