import { z } from "zod/mini";

import { i18n } from "@/lib/i18n";
import { countCodePoints } from "@/lib/text/count-code-points";

const MAX_ANSWER_LENGTH = 4000;
const MAX_RESUME_LENGTH = 20_000;

function createLimitedText(limit: number) {
  return z.string().check(
    z.trim(),
    z.refine((value) => countCodePoints(value) <= limit, i18n.t("career:tooLong", { limit })),
  );
}

export const answerSchema = z.object({ text: createLimitedText(MAX_ANSWER_LENGTH) });

export const resumeSchema = z.object({
  resume: createLimitedText(MAX_RESUME_LENGTH).check(
    z.minLength(1, i18n.t("career:resume.form.empty")),
  ),
  jobAd: createLimitedText(MAX_RESUME_LENGTH),
});

export type AnswerValues = z.infer<typeof answerSchema>;
export type ResumeValues = z.infer<typeof resumeSchema>;
