import { createApiClient } from "@/lib/api/api-client";
import type { Services } from "@/lib/services/services";

function sendPull(fetch: Services["fetch"], onUnauthorized = jest.fn()) {
  const api = createApiClient(
    { apiUrl: "http://127.0.0.1", fetch },
    { token: "t", onUnauthorized },
  );
  return api.GET("/v1/sync/pull");
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
}

beforeEach(() => jest.useFakeTimers());

test("a call without a response times out after 15 seconds", async () => {
  const onError = jest.fn();
  sendPull((_request, { signal }) => rejectOnAbort(signal)).catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: "timeout" }));
});

test("a response whose body stalls times out", async () => {
  const onError = jest.fn();
  sendPull(async (_request, { signal }) =>
    Object.assign(new Response(), { text: () => rejectOnAbort(signal) }),
  ).catch(onError);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: "timeout" }));
});

test("an unreachable server fails as offline", async () => {
  const call = sendPull(() => Promise.reject(new TypeError("Network request failed")));

  await expect(call).rejects.toMatchObject({ code: "offline", status: null });
});

test("an error response keeps the server's code and message", async () => {
  const body = { code: "rate_limited", message: "Too many requests." };

  const call = sendPull(async () => new Response(JSON.stringify(body), { status: 429 }));

  await expect(call).rejects.toMatchObject({ ...body, status: 429 });
});

test("a captive portal's page fails as an invalid response", async () => {
  const headers = { "Content-Type": "text/html" };

  const call = sendPull(async () => new Response("<h1>Hotel Wi-Fi</h1>", { headers }));

  await expect(call).rejects.toMatchObject({ code: "invalid_response" });
});

test("a 401 from a proxy does not end the session", async () => {
  const onUnauthorized = jest.fn();

  const call = sendPull(async () => new Response("Unauthorized", { status: 401 }), onUnauthorized);

  await expect(call).rejects.toMatchObject({ code: "invalid_response" });
  expect(onUnauthorized).not.toHaveBeenCalled();
});
