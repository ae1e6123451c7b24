import type { ApiSchemas } from "@/lib/api/api-client";

export type Exam = ApiSchemas["Exam"];
export type ExamAnswer = ApiSchemas["ExamAnswer"];
export type ExamAnswers = ApiSchemas["ExamAnswers"];
export type ExamResult = ApiSchemas["ExamResult"];
export type MarkedQuestion = ApiSchemas["MarkedQuestion"];
export type UnmarkedQuestion = ApiSchemas["UnmarkedQuestion"];
