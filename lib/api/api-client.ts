import createClient, { type Client } from "openapi-fetch";

import { ApiError } from "@/lib/api/api-error";
import type { components, paths } from "@/lib/api/schema.generated";
import { createInvalidResponseError, sendRequest } from "@/lib/api/send-request";
import type { Services } from "@/lib/services/services";

export type ApiClient = Client<paths>;
export type ApiSchemas = components["schemas"];

export interface ApiAuthorization {
  token: string;
  onUnauthorized(error: ApiError): void;
}

/** Reads the body here, so that the timeout also covers a response that stalls halfway. */
async function bufferJsonResponse(response: Response): Promise<Response> {
  const text = await response.text();
  // A captive portal answers every request with 200 and HTML.
  if (text && !response.headers.get("Content-Type")?.includes("json")) {
    throw createInvalidResponseError(response);
  }
  return new Response(text || null, { status: response.status });
}

function isUnauthorizedError(error: unknown): error is ApiError {
  // A 401 from a proxy says nothing about the session.
  return error instanceof ApiError && error.status === 401 && error.code !== "invalid_response";
}

/** Creates a client whose calls reject with `ApiError` instead of resolving with `error`. */
export function createApiClient(
  services: Pick<Services, "apiUrl" | "fetch">,
  authorization?: ApiAuthorization,
): ApiClient {
  return createClient<paths>({
    baseUrl: services.apiUrl,
    headers: authorization && { Authorization: `Bearer ${authorization.token}` },
    fetch: async (request) => {
      try {
        return await sendRequest(services, request, bufferJsonResponse);
      } catch (error) {
        if (isUnauthorizedError(error)) authorization?.onUnauthorized(error);
        throw error;
      }
    },
  });
}

/** Returns the body of a call: `await getResponseData(api.GET("/v1/..."))`. */
export async function getResponseData<Data>(
  call: Promise<{ data?: Data; response: Response }>,
): Promise<Data> {
  const { data, response } = await call;
  if (data === undefined) throw createInvalidResponseError(response);
  return data;
}
