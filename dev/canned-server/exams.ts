import {
  type CannedState,
  type CannedUser,
  getRecordData,
  putRecord,
} from "@/dev/canned-server/state";
import { ApiError } from "@/lib/api/api-error";
import { mergeExamAnswers, NO_ANSWERS } from "@/lib/exams/answers";
import { listAnsweredQuestions } from "@/lib/exams/breakdown";
import type { Exam, ExamAnswers, ExamResult, MarkedQuestion } from "@/lib/exams/types";
import { calculateScorePct } from "@/lib/tasks/score";

/** Unlike the real server, this takes every test question of the course, in order. */
export function listExamQuestions(state: CannedState, courseId: string): MarkedQuestion[] {
  return state.documents
    .filter((document) => document.kind === "lesson")
    .filter((lesson) => lesson.courseId === courseId)
    .flatMap((lesson) => lesson.questions.map((question) => ({ lesson, question })))
    .map(({ lesson, question }, index) => ({
      ...question,
      id: String(index + 1),
      itemId: question.id,
      contentVersion: lesson.version,
      lessonId: lesson.id,
      moduleId: lesson.moduleId,
      moduleTitle: "First steps",
    }));
}

export function getExam(user: CannedUser, examId: string): Exam {
  const exam = getRecordData(user, "exam", examId);
  if (!exam) throw new ApiError("not_found", "No such exam.", 404);
  return exam;
}

export function isOverdue(state: CannedState, exam: Exam): boolean {
  return state.getTime() >= Date.parse(exam.startedAt) + exam.durationMin * 60_000;
}

export function buildExamResult(state: CannedState, user: CannedUser, examId: string): ExamResult {
  return {
    questions: listExamQuestions(state, getExam(user, examId).courseId),
    answers: getRecordData(user, "examAnswers", examId) ?? NO_ANSWERS,
  };
}

export function finishExam(state: CannedState, user: CannedUser, examId: string): void {
  const exam = getExam(user, examId);
  if (exam.status === "submitted") return;
  const questions = listAnsweredQuestions(buildExamResult(state, user, examId));
  const correctCount = questions.filter((question) => question.isCorrect).length;
  putRecord(user, "exam", examId, {
    ...exam,
    status: isOverdue(state, exam) ? "expired" : "submitted",
    scorePct: calculateScorePct(correctCount, questions.length),
    questions: [],
  });
}

/** Unlike the real server, this does not compare an answer's time with the deadline. */
export function applyExamAnswers(
  state: CannedState,
  user: CannedUser,
  examId: string,
  answers: ExamAnswers,
): void {
  const { status } = getExam(user, examId);
  if (status === "submitted") return;
  const stored = getRecordData(user, "examAnswers", examId) ?? NO_ANSWERS;
  putRecord(user, "examAnswers", examId, mergeExamAnswers(stored, answers));
  if (status === "expired") finishExam(state, user, examId);
}
