import { buildCatalog } from "@/dev/canned-server/content";
import { requirePlan } from "@/dev/canned-server/plans";
import { defineRoute } from "@/dev/canned-server/route";
import { ApiError } from "@/lib/api/api-error";

// One grey pixel.
const WEBP_IMAGE = Buffer.from(
  "UklGRiIAAABXRUJQVlA4IBYAAAAwAQCdASoBAAEADsD+JaQAA3AAAAAA",
  "base64",
);

export const CONTENT_ROUTES = [
  defineRoute("get", "/v1/content/catalog", ({ state, authenticate }) => {
    authenticate();
    return buildCatalog(state.documents);
  }),

  defineRoute("get", "/v1/content/documents/{kind}/{id}", ({ state, params, authenticate }) => {
    const user = authenticate();
    const isRequested = (entry: { kind: string; id: string }) =>
      entry.kind === params.kind && entry.id === params.id;
    const document = state.documents.find(isRequested);
    const summary = buildCatalog(state.documents).documents.find(isRequested);
    if (!document || !summary) throw new ApiError("not_found", "No such document.", 404);
    requirePlan(state, user, summary.requiredPlan);
    return document;
  }),

  defineRoute(
    "get",
    "/v1/content/images/{digest}.webp",
    () => new Response(WEBP_IMAGE, { headers: { "Content-Type": "image/webp" } }),
  ),
];
