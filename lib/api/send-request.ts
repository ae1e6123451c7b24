import { z } from "zod/mini";

import { ApiError } from "@/lib/api/api-error";
import type { Services } from "@/lib/services/services";

const REQUEST_TIMEOUT_MS = 15_000;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

export function createInvalidResponseError(response: Response): ApiError {
  const contentType = response.headers.get("Content-Type");
  const message = `Unexpected response: status=${response.status}, content-type=${contentType}`;
  return new ApiError("invalid_response", message, response.status);
}

export async function readError(response: Response): Promise<ApiError> {
  const body = errorBodySchema.safeParse(await response.json().catch(() => null));
  if (!body.success) return createInvalidResponseError(response);
  return new ApiError(body.data.code, body.data.message, response.status);
}

/** Sends `request` and reads its body within the timeout, whatever its status. */
export async function fetchWithTimeout<Body>(
  services: Pick<Services, "fetch">,
  request: Request,
  readBody: (response: Response) => Promise<Body>,
): Promise<Body> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await services.fetch(request, { signal: controller.signal });
    return await readBody(response);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    if (controller.signal.aborted) {
      throw new ApiError("timeout", `No response within ${REQUEST_TIMEOUT_MS} ms`);
    }
    throw new ApiError("offline", `The request failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

/** Like `fetchWithTimeout`, but an error status also rejects. Every failure is an `ApiError`. */
export function sendRequest<Body>(
  services: Pick<Services, "fetch">,
  request: Request,
  readBody: (response: Response) => Promise<Body>,
): Promise<Body> {
  return fetchWithTimeout(services, request, async (response) => {
    if (!response.ok) throw await readError(response);
    return readBody(response);
  });
}
