import { defineRoute, type Route, type RouteContext } from "@/dev/canned-server/route";
import type { ApiSchemas } from "@/lib/api/api-client";
import { ApiError } from "@/lib/api/api-error";

export const SANDBOX_ACCESS: ApiSchemas["SandboxAccess"] = {
  token: "sandbox-token",
  paths: {
    base: "/sandbox",
    openapi: "/sandbox/openapi.json",
    graphql: "/sandbox/graphql",
    websocket: "/sandbox/ws",
    soap: "/sandbox/soap",
    wsdl: "/sandbox/soap?wsdl",
    proto: "/sandbox/moonbasket.proto",
  },
  grpc: { authority: "127.0.0.1:50051", usesTls: false, service: "moonbasket.v1.Shop" },
  scenarioId: null,
};

const SQL_RUN: ApiSchemas["SqlRun"] = {
  results: [
    {
      command: "SELECT",
      line: 1,
      columns: ["name", "rating"],
      rows: [["Camp lantern", null]],
      rowCount: 1,
      changedRowCount: 0,
    },
  ],
  error: null,
  durationMs: 4,
  completedChallengeIds: [],
};

function respondWith<Body>(body: Body): (context: RouteContext) => Body {
  return ({ authenticate }) => {
    authenticate();
    return body;
  };
}

// The sandbox's own API is not in the OpenAPI file, so `defineRoute` cannot type it.
const PRODUCT_ROUTE: Route = {
  method: "get",
  path: "/sandbox/v1/products/{id}",
  handle({ token, params }) {
    if (token !== SANDBOX_ACCESS.token) {
      throw new ApiError("missing_token", "Send your bearer token.", 401);
    }
    return { id: Number(params.id), name: "Camp lantern" };
  },
};

export const SANDBOX_ROUTES = [
  PRODUCT_ROUTE,
  defineRoute("get", "/v1/sandbox", respondWith(SANDBOX_ACCESS)),
  defineRoute("post", "/v1/sandbox/token", respondWith(SANDBOX_ACCESS)),
  defineRoute("put", "/v1/sandbox/scenario", respondWith(undefined)),
  defineRoute("post", "/v1/sandbox/reset", respondWith(undefined)),
  defineRoute(
    "get",
    "/v1/sandbox/protocols/{protocol}",
    respondWith({ examples: [], reference: [] }),
  ),
  defineRoute(
    "get",
    "/v1/sandbox/protocols/{protocol}/challenges",
    respondWith({ challenges: [] }),
  ),
  defineRoute("get", "/v1/sql/schema", respondWith({ tables: [] })),
  defineRoute(
    "get",
    "/v1/sql/examples",
    respondWith({ examples: [{ title: "Look at a table", request: "SELECT * FROM products;" }] }),
  ),
  defineRoute("get", "/v1/sql/challenges", respondWith({ challenges: [] })),
  defineRoute("post", "/v1/sql/runs", respondWith(SQL_RUN)),
];
