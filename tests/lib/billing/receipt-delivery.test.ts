import { buildStubEntitlement, createStubBilling } from "@/dev/billing/stub-billing";
import { usePlan } from "@/hooks/use-plan";
import type { Billing } from "@/lib/billing/billing";
import { advanceTime, renderAccountHook } from "@/tests/support/render-data-hook";
import { createTestServices, type TestServices } from "@/tests/support/test-services";

jest.useFakeTimers();

function createServices(billing: Billing) {
  return createTestServices({ signedInAs: "free", billing });
}

function createSubscribedBilling() {
  return createStubBilling({ currentEntitlement: buildStubEntitlement() });
}

function countSubmissions(services: TestServices) {
  return services.requests.filter((request) => request === "POST /v1/receipts").length;
}

test("the store's receipt is delivered on start", async () => {
  const { result } = await renderAccountHook(createServices(createSubscribedBilling()), usePlan);

  expect(result.current).toBe("plus");
});

test("the store's receipt is delivered on reconnect", async () => {
  const services = createServices(createSubscribedBilling());
  services.setOnline(false);
  const { result } = await renderAccountHook(services, usePlan);

  services.setOnline(true);
  await advanceTime();

  expect(result.current).toBe("plus");
});

test("a purchase made outside the app is delivered on foreground", async () => {
  const services = createServices(createStubBilling());
  const { result } = await renderAccountHook(services, usePlan);
  await services.billing.purchase("pro-monthly");

  services.enterForeground();
  await advanceTime();

  expect(result.current).toBe("pro");
});

test("an accepted receipt is not sent again on foreground", async () => {
  const services = createServices(createSubscribedBilling());
  await renderAccountHook(services, usePlan);

  services.enterForeground();
  await advanceTime();

  expect(countSubmissions(services)).toBe(1);
});

test("a rejected receipt is not retried", async () => {
  const currentEntitlement = { ...buildStubEntitlement(), receipt: "forged" };
  const services = createServices(createStubBilling({ currentEntitlement }));
  await renderAccountHook(services, usePlan);

  await advanceTime(120_000);

  expect(countSubmissions(services)).toBe(1);
});

test("an upgrade event raises the plan", async () => {
  const billing = createSubscribedBilling();
  const { result } = await renderAccountHook(createServices(billing), usePlan);

  billing.changeEntitlement(buildStubEntitlement({ tier: "pro", productId: "pro-yearly" }));
  await advanceTime();

  expect(result.current).toBe("pro");
});

test("a lapse event returns to the free plan", async () => {
  const billing = createSubscribedBilling();
  const { result } = await renderAccountHook(createServices(billing), usePlan);

  billing.changeEntitlement(buildStubEntitlement({ expiresAt: new Date().toISOString() }));
  await advanceTime();

  expect(result.current).toBe("free");
});
