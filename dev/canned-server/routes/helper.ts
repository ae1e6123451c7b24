import { defineRoute } from "@/dev/canned-server/route";
import type { CannedState, CannedUser } from "@/dev/canned-server/state";
import type { ApiSchemas } from "@/lib/api/api-client";
import { ApiError } from "@/lib/api/api-error";
import { HELPER_LIMITS } from "@/lib/plans/helper-limits";

/** The canned allowance counts every message of the account and never resets. */
function describeConversation(
  state: CannedState,
  user: CannedUser,
  taskId: string | undefined,
): ApiSchemas["HelperConversation"] {
  const limit = HELPER_LIMITS[user.account.plan];
  return {
    exchanges: user.helperMessages
      .filter((message) => message.taskId === taskId)
      .map(({ taskId, request, isReported }) => {
        const [lessonId = ""] = taskId.split(".");
        return {
          id: request.id,
          question: request.text,
          reply: "Look at what **differs**.",
          replyKind: "hint",
          source: { lessonId, stepId: `${lessonId}.intro`, title: "Bugs gather at the edges" },
          isReported,
        };
      }),
    allowance: {
      limit,
      remainingCount: Math.max(limit - user.helperMessages.length, 0),
      resetsAt: new Date(new Date(state.getTime()).setHours(24, 0, 0, 0)).toISOString(),
    },
  };
}

export const HELPER_ROUTES = [
  defineRoute("get", "/v1/helper/conversations/{taskId}", ({ state, params, authenticate }) =>
    describeConversation(state, authenticate(), params.taskId),
  ),
  defineRoute("post", "/v1/helper/conversations/{taskId}/messages", (context) => {
    const { state, body, params } = context;
    const user = context.authenticate();
    if (!user.helperMessages.some(({ request }) => request.id === body.id)) {
      if (user.helperMessages.length >= HELPER_LIMITS[user.account.plan]) {
        throw new ApiError("helper_limit_reached", "The daily limit is reached.", 429);
      }
      user.helperMessages.push({ taskId: params.taskId ?? "", request: body, isReported: false });
    }
    return describeConversation(state, user, params.taskId);
  }),
  defineRoute("put", "/v1/helper/exchanges/{id}/report", ({ params, authenticate }) => {
    const message = authenticate().helperMessages.find(({ request }) => request.id === params.id);
    if (!message) throw new ApiError("not_found", `No exchange has the ID ${params.id}.`, 404);
    message.isReported = true;
  }),
];
