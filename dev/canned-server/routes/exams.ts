import { randomUUID } from "node:crypto";

import {
  applyExamAnswers,
  buildExamResult,
  finishExam,
  getExam,
  isOverdue,
  listExamQuestions,
} from "@/dev/canned-server/exams";
import { requirePlan } from "@/dev/canned-server/plans";
import { defineRoute } from "@/dev/canned-server/route";
import {
  type CannedState,
  type CannedUser,
  getTimestamp,
  putRecord,
} from "@/dev/canned-server/state";
import type { ApiSchemas } from "@/lib/api/api-client";

function buildResponse(
  state: CannedState,
  user: CannedUser,
  examId: string,
): ApiSchemas["ExamResponse"] {
  const record = user.records.get(`exam/${examId}`) as ApiSchemas["ExamRecord"];
  const result = record.data.status === "running" ? null : buildExamResult(state, user, examId);
  return { record, result, serverTime: getTimestamp(state) };
}

export const EXAM_ROUTES = [
  // Unlike the real server, this starts a new exam on every call, always of 60 minutes.
  defineRoute("post", "/v1/exams", ({ state, body, authenticate }) => {
    const user = requirePlan(state, authenticate(), "plus");
    const examId = randomUUID();
    putRecord(user, "exam", examId, {
      courseId: body.courseId,
      status: "running",
      startedAt: getTimestamp(state),
      durationMin: 60,
      passMark: 70,
      scorePct: null,
      questions: listExamQuestions(state, body.courseId).map((question) => ({
        id: question.id,
        prompt: question.prompt,
        evidence: question.evidence,
        options: question.options.map(({ id, text }) => ({ id, text })),
      })),
    });
    return buildResponse(state, user, examId);
  }),

  defineRoute("get", "/v1/exams/{id}", ({ state, params: { id = "" }, authenticate }) => {
    const user = requirePlan(state, authenticate(), "plus");
    const exam = getExam(user, id);
    if (exam.status === "running" && isOverdue(state, exam)) finishExam(state, user, id);
    return buildResponse(state, user, id);
  }),

  defineRoute(
    "post",
    "/v1/exams/{id}/submission",
    ({ state, body, params: { id = "" }, authenticate }) => {
      const user = requirePlan(state, authenticate(), "plus");
      applyExamAnswers(state, user, id, body);
      finishExam(state, user, id);
      return buildResponse(state, user, id);
    },
  ),
];
