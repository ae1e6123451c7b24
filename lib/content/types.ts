import type { ApiSchemas } from "@/lib/api/api-client";

export type Catalog = ApiSchemas["Catalog"];
export type Course = ApiSchemas["Course"];
export type Module = ApiSchemas["Module"];
export type LessonSummary = ApiSchemas["LessonSummary"];
export type DocumentSummary = ApiSchemas["DocumentSummary"];
export type DocumentKind = ApiSchemas["DocumentKind"];

export type Lesson = ApiSchemas["Lesson"];
export type Step = Lesson["steps"][number];
export type TaskStep = ApiSchemas["TaskStep"];
export type Card = ApiSchemas["Card"];
export type Question = ApiSchemas["Question"];
export type Glossary = ApiSchemas["Glossary"];
export type GlossaryTerm = ApiSchemas["GlossaryTerm"];

export type DrillSet = ApiSchemas["DrillSet"];
export type Drill = ApiSchemas["Drill"];
export type CheatSheetSet = ApiSchemas["CheatSheetSet"];
export type CheatSheet = ApiSchemas["CheatSheet"];
export type Snippet = ApiSchemas["Snippet"];

export type Scenario = ApiSchemas["Scenario"];
export type ContentDocument = Lesson | Glossary | DrillSet | CheatSheetSet | Scenario;
export type DocumentOfKind<Kind extends DocumentKind> = Extract<ContentDocument, { kind: Kind }>;
