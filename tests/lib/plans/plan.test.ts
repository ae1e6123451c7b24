import { getEffectivePlan, isPlanSufficient } from "@/lib/plans/plan";

const RENEWING = { plan: "plus", planExpiresAt: "2026-03-10T12:00:00Z", planRenews: true } as const;
const CANCELLED = { ...RENEWING, planRenews: false };
const BEFORE_EXPIRY = "2026-03-09T12:00:00Z";

test.each([
  ["pro", "plus", true],
  ["plus", "plus", true],
  ["plus", "pro", false],
  ["free", "plus", false],
] as const)("plan %s is sufficient for %s: %s", (plan, requiredPlan, expected) => {
  expect(isPlanSufficient(plan, requiredPlan)).toBe(expected);
});

test.each([
  ["a cancelled plan before its expiry", CANCELLED, "2026-03-10T11:59:59Z", "plus"],
  ["a cancelled plan at its expiry", CANCELLED, "2026-03-10T12:00:00Z", "free"],
  ["a renewing plan within the grace period", RENEWING, "2026-03-13T11:59:59Z", "plus"],
  ["a renewing plan after the grace period", RENEWING, "2026-03-13T12:00:00Z", "free"],
  ["a plan without expiry", { ...CANCELLED, planExpiresAt: null }, "2050-01-01T00:00:00Z", "plus"],
])("offline, %s", (_name, grant, now, expected) => {
  expect(getEffectivePlan(grant, Date.parse(now), BEFORE_EXPIRY)).toBe(expected);
});

test("a sync after the expiry ends the grace period", () => {
  const now = "2026-03-11T12:00:00Z";

  expect(getEffectivePlan(RENEWING, Date.parse(now), now)).toBe("free");
});
