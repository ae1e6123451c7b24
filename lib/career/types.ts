import type { ApiSchemas } from "@/lib/api/api-client";

export type Coaching = ApiSchemas["Coaching"];
export type GradedAnswer = ApiSchemas["GradedAnswer"];
export type InterviewOverview = ApiSchemas["InterviewOverview"];
export type InterviewRound = ApiSchemas["InterviewRound"];
export type InterviewTurn = ApiSchemas["InterviewTurn"];
export type ResumeComment = ApiSchemas["ResumeComment"];
export type ResumeFindings = ApiSchemas["ResumeFindings"];

export type CareerFeature = "interview" | "resume";
