import { z } from "zod/mini";

import { i18n } from "@/lib/i18n";
import { SEVERITIES } from "@/lib/practice/types";
import { countCodePoints } from "@/lib/text/count-code-points";

const MAX_FIELD_LENGTH = 4000;

const optionalText = z.string().check(
  z.trim(),
  z.refine(
    (value) => countCodePoints(value) <= MAX_FIELD_LENGTH,
    i18n.t("practice:validation.tooLong", { limit: MAX_FIELD_LENGTH }),
  ),
);

function createRequiredText(field: "title" | "steps" | "expected" | "actual" | "requirement") {
  return optionalText.check(z.minLength(1, i18n.t(`practice:validation.${field}`)));
}

export const bugReportSchema = z.object({
  title: createRequiredText("title"),
  steps: createRequiredText("steps"),
  expected: createRequiredText("expected"),
  actual: createRequiredText("actual"),
  severity: z.enum(SEVERITIES, i18n.t("practice:validation.severity")),
  environment: optionalText,
});

export const testCaseSchema = z.object({
  requirementId: createRequiredText("requirement"),
  title: createRequiredText("title"),
  preconditions: optionalText,
  steps: createRequiredText("steps"),
  expected: createRequiredText("expected"),
});

export type BugReportValues = z.infer<typeof bugReportSchema>;
export type TestCaseValues = z.infer<typeof testCaseSchema>;
