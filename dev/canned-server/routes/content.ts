import { buildCatalog } from "@/dev/canned-server/content";
import { defineRoute } from "@/dev/canned-server/route";
import { getTimestamp } from "@/dev/canned-server/state";
import { ApiError } from "@/lib/api/api-error";
import { getEffectivePlan, isPlanSufficient } from "@/lib/plans/plan";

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
    const plan = getEffectivePlan(authenticate().account, state.getTime(), getTimestamp(state));
    const isRequested = (entry: { kind: string; id: string }) =>
      entry.kind === params.kind && entry.id === params.id;
    const document = state.documents.find(isRequested);
    const summary = buildCatalog(state.documents).documents.find(isRequested);
    if (!document || !summary) throw new ApiError("not_found", "No such document.", 404);
    if (!isPlanSufficient(plan, summary.requiredPlan)) {
      throw new ApiError("plan_required", "The resource requires a higher plan.", 403);
    }
    return document;
  }),

  defineRoute(
    "get",
    "/v1/content/images/{digest}.webp",
    () => new Response(WEBP_IMAGE, { headers: { "Content-Type": "image/webp" } }),
  ),
];
