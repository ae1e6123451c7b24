import { randomUUID } from "node:crypto";

import { requirePlan } from "@/dev/canned-server/plans";
import { defineRoute } from "@/dev/canned-server/route";
import { type CannedState, type CannedUser, getTimestamp } from "@/dev/canned-server/state";
import { ApiError } from "@/lib/api/api-error";
import type { Coaching, GradedAnswer, InterviewRound, ResumeFindings } from "@/lib/career/types";

const TOPIC = { id: "basics", title: "Testing basics", icon: "school", questionCount: 2 };
const PROMPTS = ["What is a smoke test?", "When do you run a smoke test?"];
const LESSON_ID = "basics-1";

/** The first point is covered if `text` has the word "quick". The second never is. */
function gradeAnswer(text: string): GradedAnswer {
  const isCovered = text.includes("quick");
  return {
    text,
    feedback: {
      form: text ? "sentences" : "skipped",
      points: [
        { text: "It is short", status: isCovered ? "covered" : "missed", lessonId: LESSON_ID },
        { text: "It runs on each build", status: "missed", lessonId: LESSON_ID },
      ],
      scorePct: isCovered ? 50 : 0,
      followUp: "Which checks would be in yours?",
      strongAnswer: "It is a quick pass over the main functions of each new build.",
    },
  };
}

function reviewResume(resume: string): ResumeFindings {
  const comment = { section: "summary", kind: "vague_claim", subject: "Hard-working" } as const;
  const quote = resume.split("\n")[0] ?? null;
  return {
    scorePct: 40,
    adMatch: null,
    comments: [{ ...comment, quote, advice: "Name something that you finished.", lessonId: null }],
  };
}

function createCoaching(state: CannedState, user: CannedUser, quote: string): Coaching | null {
  if (!state.hasChatModel || user.modelConsent !== "granted") return null;
  const comments = [{ quote, advice: "Add an example." }];
  return { id: randomUUID(), status: "ready", comments, isReported: false };
}

function getRound(state: CannedState, user: CannedUser, roundId = ""): InterviewRound {
  const round = requirePlan(state, user, "pro").interviewRounds.get(roundId);
  if (!round) throw new ApiError("not_found", `No round has the ID ${roundId}.`, 404);
  return round;
}

function createTurn(
  prompt: string,
  answer: GradedAnswer | null = null,
): InterviewRound["turns"][number] {
  return { topicTitle: TOPIC.title, prompt, answer, coaching: null };
}

export const CAREER_ROUTES = [
  defineRoute("get", "/v1/career/interview", ({ authenticate }) => ({
    topics: [TOPIC],
    preview: createTurn("Why run a smoke test?", gradeAnswer("It is a quick check.")),
    rounds: [...authenticate().interviewRounds.values()]
      .filter((round) => round.answerCount > 0)
      .reverse(),
  })),

  defineRoute("post", "/v1/career/interview/rounds", ({ state, body, authenticate }) => {
    const round = {
      id: randomUUID(),
      topicTitle: body.topicId && TOPIC.title,
      createdAt: getTimestamp(state),
      questionCount: PROMPTS.length,
      answerCount: 0,
      scorePct: null,
      turns: PROMPTS.map((prompt) => createTurn(prompt)),
    };
    requirePlan(state, authenticate(), "pro").interviewRounds.set(round.id, round);
    return round;
  }),

  defineRoute("get", "/v1/career/interview/rounds/{round_id}", ({ state, params, authenticate }) =>
    getRound(state, authenticate(), params.round_id),
  ),

  defineRoute(
    "put",
    "/v1/career/interview/rounds/{round_id}/answers/{index}",
    ({ state, params, body, authenticate }) => {
      const round = getRound(state, authenticate(), params.round_id);
      const turn = round.turns[Number(params.index)];
      if (turn && !turn.answer) {
        turn.answer = gradeAnswer(body.text);
        turn.coaching = createCoaching(state, authenticate(), body.text);
        round.answerCount += 1;
      }
      const scores = round.turns.map(({ answer }) => answer?.feedback.scorePct ?? 0);
      const meanScore = scores.reduce((sum, score) => sum + score) / scores.length;
      round.scorePct = round.answerCount === round.questionCount ? meanScore : null;
      return round;
    },
  ),

  defineRoute("delete", "/v1/career/interview/rounds/{round_id}", ({ params, authenticate }) => {
    authenticate().interviewRounds.delete(params.round_id ?? "");
  }),

  defineRoute("get", "/v1/career/resume", ({ authenticate }) => ({
    preview: reviewResume("Hard-working person looking for a challenge."),
    review: authenticate().resumeReview,
  })),

  defineRoute("put", "/v1/career/resume/review", ({ state, body, authenticate }) => {
    const user = requirePlan(state, authenticate(), "pro");
    user.resumeReview = {
      id: randomUUID(),
      createdAt: getTimestamp(state),
      findings: reviewResume(body.resume),
      coaching: createCoaching(state, user, body.resume.slice(0, 10)),
    };
    return user.resumeReview;
  }),

  defineRoute("delete", "/v1/career/resume/review", ({ authenticate }) => {
    authenticate().resumeReview = null;
  }),

  defineRoute("put", "/v1/career/coaching/{coaching_id}/report", ({ params, authenticate }) => {
    const { interviewRounds, resumeReview } = authenticate();
    const turns = [...interviewRounds.values()].flatMap((round) => round.turns);
    for (const coaching of [resumeReview?.coaching, ...turns.map((turn) => turn.coaching)]) {
      if (coaching && coaching.id === params.coaching_id) coaching.isReported = true;
    }
  }),
];
