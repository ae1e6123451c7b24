import { matchPath } from "@/dev/canned-server/route";
import { ROUTES } from "@/dev/canned-server/routes";
import { openSocket } from "@/dev/canned-server/socket";
import { type CannedState, type CannedUser, createCannedState } from "@/dev/canned-server/state";
import { LOGINS } from "@/dev/logins";
import { ApiError } from "@/lib/api/api-error";
import type { Plan } from "@/lib/plans/plan";
import type { Socket, SocketHandlers } from "@/lib/services/services";

/** An in-memory API with canned content and the development logins. */
export interface CannedServer {
  state: CannedState;
  fetch(request: Request): Promise<Response>;
  openSocket(handlers: SocketHandlers): Socket;
  getLoginUser(plan: Plan): CannedUser;
}

function createJsonResponse(body: unknown, status: number): Response {
  const headers = { "Content-Type": "application/json" };
  return new Response(JSON.stringify(body), { status, headers });
}

function authenticateToken(state: CannedState, token: string): CannedUser {
  const user = state.usersByToken.get(token);
  if (!user) throw new ApiError("unauthorized", "The session token is invalid.", 401);
  if (user.isDeleted) throw new ApiError("account_deleted", "The account has been deleted.", 401);
  return user;
}

async function dispatchRequest(state: CannedState, request: Request): Promise<unknown> {
  const url = new URL(request.url);
  const isUpload = request.headers.get("Content-Type")?.startsWith("multipart/");
  const text = isUpload ? "" : await request.text();
  const token = request.headers.get("Authorization")?.replace("Bearer ", "") ?? "";
  for (const route of ROUTES) {
    const pathParams = matchPath(route, url.pathname);
    if (route.method !== request.method.toLowerCase() || !pathParams) continue;
    return route.handle({
      state,
      token,
      body: text ? JSON.parse(text) : undefined,
      params: { ...Object.fromEntries(url.searchParams), ...pathParams },
      authenticate: () => authenticateToken(state, token),
    });
  }
  throw new ApiError("not_found", `No canned route for ${request.method} ${url.pathname}`, 404);
}

async function handleRequest(state: CannedState, request: Request): Promise<Response> {
  try {
    const body = await dispatchRequest(state, request);
    if (body instanceof Response) return body;
    return body === undefined ? new Response(null, { status: 204 }) : createJsonResponse(body, 200);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return createJsonResponse({ code: error.code, message: error.message }, error.status ?? 400);
  }
}

export function createCannedServer(getTime: () => number = () => Date.now()): CannedServer {
  const state = createCannedState(getTime);
  return {
    state,
    fetch: (request) => handleRequest(state, request),
    openSocket: (handlers) => openSocket(state, handlers),
    getLoginUser(plan) {
      const user = state.usersByEmail.get(LOGINS[plan].email);
      if (!user) throw new Error(`No user has the email ${LOGINS[plan].email}`);
      return user;
    },
  };
}
