import { defineRoute } from "@/dev/canned-server/route";
import { SCENARIO, SCENARIO_DEFECT, SCENARIO_HINTS } from "@/dev/canned-server/scenario";
import { getTimestamp, type CannedUser } from "@/dev/canned-server/state";
import { ApiError } from "@/lib/api/api-error";
import type { BugReport } from "@/lib/practice/types";

const FEEDBACK = { title: "good", steps: "unnumbered", expected: "good", actual: "exact" } as const;

function getHints({ revealedHintCount }: CannedUser) {
  const revealed = SCENARIO_HINTS.slice(0, revealedHintCount);
  return { revealed, remainingCount: SCENARIO_HINTS.length - revealed.length };
}

/** A report is confirmed if its title has the boundary value. */
function reviewTitle(title: string): Pick<BugReport, "review" | "fixStatus"> {
  if (title.includes("50")) {
    return {
      review: { outcome: "confirmed", reason: null, feedback: FEEDBACK, defect: SCENARIO_DEFECT },
      fixStatus: "fixed",
    };
  }
  return {
    review: {
      outcome: "needs_more_detail",
      reason: "no_condition",
      feedback: FEEDBACK,
      defect: null,
    },
    fixStatus: null,
  };
}

export const PRACTICE_ROUTES = [
  defineRoute("post", "/v1/practice/scenarios/{scenario_id}/shop", ({ authenticate }) => {
    authenticate();
    return { path: "/shop/#token=canned" };
  }),

  defineRoute("get", "/v1/practice/scenarios/{scenario_id}/hints", ({ authenticate }) =>
    getHints(authenticate()),
  ),

  defineRoute("post", "/v1/practice/scenarios/{scenario_id}/hints", ({ authenticate }) => {
    const user = authenticate();
    user.revealedHintCount += 1;
    return getHints(user);
  }),

  defineRoute("get", "/v1/practice/scenarios/{scenario_id}/coverage", ({ authenticate }) => {
    const testCases = [...authenticate().testCases.values()];
    const boundaries = ["$49.99", "$50.00"].map((value) => ({
      value,
      isCovered: testCases.some(({ steps }) => steps.includes(value)),
    }));
    const testCaseCount = testCases.length;
    return SCENARIO.requirements.map(({ id }) => ({
      requirementId: id,
      testCaseCount,
      boundaries,
    }));
  }),

  defineRoute("get", "/v1/practice/reports", ({ authenticate }) =>
    [...authenticate().bugReports.values()].reverse(),
  ),

  defineRoute(
    "put",
    "/v1/practice/reports/{report_id}",
    ({ state, params, body, authenticate }) => {
      const id = String(params.report_id);
      const report = { ...body, ...reviewTitle(body.title), id, createdAt: getTimestamp(state) };
      authenticate().bugReports.set(id, report);
      return report;
    },
  ),

  defineRoute("delete", "/v1/practice/reports/{report_id}", ({ params, authenticate }) => {
    authenticate().bugReports.delete(String(params.report_id));
  }),

  defineRoute(
    "post",
    "/v1/practice/reports/{report_id}/retests",
    ({ params, body, authenticate }) => {
      const report = authenticate().bugReports.get(String(params.report_id));
      if (!report) throw new ApiError("not_found", "No such report.", 404);
      if (body.decision === "reopen") {
        return { outcome: "not_failing", remainingFailure: null, report } as const;
      }
      report.fixStatus = "verified";
      return { outcome: "verified", remainingFailure: null, report } as const;
    },
  ),

  defineRoute("get", "/v1/practice/test-cases", ({ authenticate }) => [
    ...authenticate().testCases.values(),
  ]),

  defineRoute("put", "/v1/practice/test-cases/{test_case_id}", ({ params, body, authenticate }) => {
    const testCase = { ...body, id: String(params.test_case_id) };
    authenticate().testCases.set(testCase.id, testCase);
    return testCase;
  }),

  defineRoute("delete", "/v1/practice/test-cases/{test_case_id}", ({ params, authenticate }) => {
    authenticate().testCases.delete(String(params.test_case_id));
  }),

  defineRoute("get", "/v1/practice/portfolio", ({ authenticate }) => {
    authenticate();
    return { html: "<h1>Testing portfolio</h1>" };
  }),
];
