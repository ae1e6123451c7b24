import type { ApiSchemas } from "@/lib/api/api-client";

export type BugReport = ApiSchemas["BugReport"];
export type BugReportRequest = ApiSchemas["BugReportRequest"];
export type MatchedDefect = ApiSchemas["MatchedDefect"];
export type Severity = BugReport["severity"];
export type RetestDecision = ApiSchemas["RetestRequest"]["decision"];
export type TestCase = ApiSchemas["TestCase"];
export type RequirementCoverage = ApiSchemas["RequirementCoverage"];

/** Lowest first. */
export const SEVERITIES = ["low", "medium", "high", "critical"] as const satisfies Severity[];
