/** Whether `url` is a page of the storefront at `shopUrl`, whose routes are all fragments. */
export function isWithinShop(url: string, shopUrl: string): boolean {
  // A web view reports a normalized URL, for example without a default port.
  const removeFragment = (address: string) => new URL(address).href.split("#")[0];
  try {
    return removeFragment(url) === removeFragment(shopUrl);
  } catch {
    return false;
  }
}
