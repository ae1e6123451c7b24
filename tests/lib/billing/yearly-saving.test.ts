import type { BillingPeriod, Product } from "@/lib/billing/billing";
import { calculateYearlySavingPct } from "@/lib/billing/yearly-saving";

function buildProduct(period: BillingPeriod, price: number): Product {
  return { id: period, tier: "plus", period, price, localizedPrice: `$${price}`, trialDays: null };
}

test.each([
  { monthlyPrice: 10, yearlyPrice: 60, expected: 50 },
  { monthlyPrice: 9.99, yearlyPrice: 59.99, expected: 49 },
  { monthlyPrice: 9.99, yearlyPrice: 59.94, expected: 50 },
  { monthlyPrice: 1500, yearlyPrice: 9000, expected: 50 },
  { monthlyPrice: 10, yearlyPrice: 130, expected: 0 },
])(
  "$yearlyPrice a year saves $expected% over $monthlyPrice a month",
  ({ monthlyPrice, yearlyPrice, expected }) => {
    const products = [buildProduct("month", monthlyPrice), buildProduct("year", yearlyPrice)];

    expect(calculateYearlySavingPct(products, "plus")).toBe(expected);
  },
);

test("a tier without a monthly product has no saving", () => {
  expect(calculateYearlySavingPct([buildProduct("year", 60)], "plus")).toBe(0);
});
