import { postToHost } from "./inspector.js";
import { localStore, readStoredValue, sessionStore, writeStoredValue } from "./storage.js";

const TOKEN_KEY = "shopToken";
const TIMEOUT_MS = 15_000;
const NETWORK_ERROR = {
  code: "network_error",
  message: "We can't reach the shop. Check your connection and try again.",
};

// Read once, so that opening another shop's link in a second tab does not switch this one.
let token = readStoredValue(localStore, TOKEN_KEY);

export class ApiError extends Error {
  constructor(status, { code, message, field = null }) {
    super(message);
    Object.assign(this, { name: "ApiError", status, code, field });
  }
}

export function setToken(newToken) {
  if (newToken !== token) sessionStore.clear();
  token = newToken;
  writeStoredValue(localStore, TOKEN_KEY, token);
}

export async function callApi(method, path, body) {
  const url = new URL(`api${path}`, document.baseURI);
  const request = {
    method,
    url: url.pathname + url.search,
    requestHeaders: {
      Authorization: `Bearer ${token}`,
      ...(body && { "Content-Type": "application/json" }),
    },
    requestBody: body ? JSON.stringify(body) : null,
  };
  const startTime = performance.now();
  const response = await sendRequest(request);
  const durationMs = Math.round(performance.now() - startTime);
  postToHost("request", { ...request, ...response, durationMs });

  const isJson = response.responseHeaders["content-type"] === "application/json";
  const data = isJson && response.responseBody ? JSON.parse(response.responseBody) : null;
  if (response.status >= 200 && response.status < 300) return data;
  throw new ApiError(response.status, data ?? NETWORK_ERROR);
}

/** Resolves with status 0 when no response arrives. */
async function sendRequest({ method, url, requestHeaders, requestBody }) {
  try {
    const response = await fetch(url, {
      method,
      headers: requestHeaders,
      body: requestBody,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return {
      status: response.status,
      responseHeaders: Object.fromEntries(response.headers),
      responseBody: await response.text(),
    };
  } catch (error) {
    console.error(`${method} ${url} failed:`, error);
    return { status: 0, responseHeaders: {}, responseBody: "" };
  }
}
