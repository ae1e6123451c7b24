import type { Product, Tier } from "@/lib/billing/billing";

const MONTHS_PER_YEAR = 12;

/**
 * Returns the percentage that the yearly product of `tier` saves over twelve monthly payments,
 * rounded down so that it is never overstated. Returns 0 when there is no saving or no pair to compare.
 */
export function calculateYearlySavingPct(products: Product[], tier: Tier): number {
  const monthly = products.find((product) => product.tier === tier && product.period === "month");
  const yearly = products.find((product) => product.tier === tier && product.period === "year");
  if (!monthly || !yearly) return 0;

  const monthlyTotal = monthly.price * MONTHS_PER_YEAR;
  return Math.max(0, Math.floor((100 * (monthlyTotal - yearly.price)) / monthlyTotal));
}
