import type { CannedState, CannedUser } from "@/dev/canned-server/state";
import type { paths } from "@/lib/api/schema.generated";

type Method = "get" | "post" | "put" | "patch" | "delete";
type JsonOf<Message> = Message extends { content: { "application/json": infer Json } }
  ? Json
  : void;
type RequestBody<Operation> = Operation extends { requestBody: infer Body }
  ? JsonOf<Body>
  : unknown;
type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export interface RouteContext<Body = unknown> {
  state: CannedState;
  body: Body;
  /** Path and query parameters. */
  params: Record<string, string | undefined>;
  token: string;
  /** Returns the token's user, or ends the request with 401. */
  authenticate(): CannedUser;
}

export interface Route {
  method: Method;
  path: string;
  handle(context: RouteContext): unknown;
}

/** Declares a handler whose request and response bodies are checked against the OpenAPI types. */
export function defineRoute<Path extends keyof paths, RouteMethod extends Method>(
  method: RouteMethod,
  path: Path,
  handle: (
    context: RouteContext<RequestBody<paths[Path][RouteMethod]>>,
  ) => ResponseBody<paths[Path][RouteMethod]> | Response,
): Route {
  return { method, path, handle };
}

/** Returns the path parameters if `pathname` matches the route's template, otherwise null. */
export function matchPath(route: Route, pathname: string): Record<string, string> | null {
  const pattern = route.path.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)");
  const match = new RegExp(`^${pattern}$`).exec(pathname);
  return match && { ...match.groups };
}
