import type { BrowserContext, Page } from "@playwright/test";

export type RequestFailure = "loading" | "offline" | "error";

export const REQUEST_FAILURES: RequestFailure[] = ["loading", "offline", "error"];

/** Leaves the requests that match `url` unanswered, without a connection, or with a 500. */
export function failRequests(context: BrowserContext, url: RegExp, failure: RequestFailure) {
  return context.route(url, async (route) => {
    if (failure === "offline") await route.abort("internetdisconnected");
    if (failure === "error") {
      await route.fulfill({
        status: 500,
        headers: { "access-control-allow-origin": "*" },
        json: { code: "internal_error", message: "The request failed." },
      });
    }
  });
}

export async function waitForFailure(page: Page, failure: RequestFailure): Promise<void> {
  const indicator =
    failure === "loading"
      ? page.getByRole("progressbar", { name: "Loading" })
      : page.getByRole("button", { name: "Try again" });
  await indicator.last().waitFor();
}
