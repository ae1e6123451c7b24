import type { ExamAnswers } from "@/lib/exams/types";

export const NO_ANSWERS: ExamAnswers = { byQuestionId: {} };

/** Keeps the later answer to each question. */
export function mergeExamAnswers(first: ExamAnswers, second: ExamAnswers): ExamAnswers {
  const laterEntries = Object.entries(second.byQuestionId).filter(([questionId, answer]) => {
    const other = first.byQuestionId[questionId];
    return !other || Date.parse(answer.updatedAt) >= Date.parse(other.updatedAt);
  });
  return { byQuestionId: { ...first.byQuestionId, ...Object.fromEntries(laterEntries) } };
}

export function countAnswers({ byQuestionId }: ExamAnswers) {
  const answers = Object.values(byQuestionId);
  return {
    answeredCount: answers.filter((answer) => answer.optionId !== null).length,
    flaggedCount: answers.filter((answer) => answer.isFlagged).length,
  };
}
