import type { Product } from "@/lib/billing/billing";

/** Returns the closest match, by period and then by tier: a storefront may lack any product. */
export function findClosestProduct(
  products: Product[],
  { tier, period }: Pick<Product, "tier" | "period">,
): Product | undefined {
  const productsOfPeriod = products.filter((product) => product.period === period);
  const candidates = productsOfPeriod.length > 0 ? productsOfPeriod : products;
  return candidates.find((product) => product.tier === tier) ?? candidates[0];
}
