import { CHEAT_SHEET_SET, DRILL_SET } from "@/dev/canned-server/plus-content";
import { SCENARIO } from "@/dev/canned-server/scenario";
import type { Catalog, ContentDocument, Course, Glossary, Lesson, Step } from "@/lib/content/types";
import type { Plan } from "@/lib/plans/plan";
import type { Task } from "@/lib/tasks/types";

const FREE_LESSON_COUNT = 2;
const PLUS_KINDS = ["drillSet", "cheatSheetSet"];

export const CANNED_IMAGE_PATH = "/v1/content/images/checkout.webp";

const HINTS = ["Read the rule again.", "Look at what differs.", "Rule out one choice at a time."];

function buildPart(id: string, text: string) {
  return { id, text, explanation: `About "${text}".` };
}

function buildOption(id: string, text: string, correct: boolean) {
  return { ...buildPart(id, text), correct };
}

function buildPair(id: string, left: string, right: string) {
  return { id, left, right, explanation: `${left} means ${right}.` };
}

function buildTaskBase(prompt: string, explanation: string) {
  return { prompt, explanation, evidence: null, hints: HINTS };
}

const TASKS = [
  {
    type: "single",
    ...buildTaskBase("Which basket is on the boundary?", "The rule starts at $50.00."),
    options: [buildOption("edge", "$50.00", true), buildOption("middle", "$80.00", false)],
  },
  {
    type: "multi",
    ...buildTaskBase("What belongs in a bug report?", "A report states facts."),
    options: [
      buildOption("steps", "Steps to reproduce", true),
      buildOption("expected", "The expected result", true),
      buildOption("blame", "Who is to blame", false),
    ],
  },
  {
    type: "match",
    ...buildTaskBase("Match each status code to its meaning.", "The first digit is the class."),
    pairs: [
      buildPair("ok", "200", "OK"),
      buildPair("not-found", "404", "Not Found"),
      buildPair("server-error", "500", "Server Error"),
    ],
  },
  {
    type: "order",
    ...buildTaskBase("Put the steps in order.", "Reproduce a bug before you report it."),
    items: [
      buildPart("reproduce", "Reproduce the bug"),
      buildPart("report", "Write the report"),
      buildPart("retest", "Retest the fix"),
    ],
  },
  {
    type: "gap",
    ...buildTaskBase("Complete the request.", "GET reads a resource."),
    text: "{{method}} /orders/42",
    isCode: true,
    gaps: [{ id: "method", accepted: ["GET"], mistakes: [], explanation: "It only reads." }],
  },
  {
    type: "typed",
    ...buildTaskBase("Which command searches a log file?", "grep prints the matching lines."),
    isCode: true,
    accepted: ["grep"],
    mistakes: [{ answers: ["cat"], explanation: "cat prints the whole file." }],
  },
] satisfies Task[];

/** Every lesson has the steps `<id>.intro`, `<id>.screenshot` and `<id>.<task type>`. */
function buildLesson(courseId: string, id: string, title: string): Lesson {
  const theorySteps: Step[] = [
    {
      id: `${id}.intro`,
      kind: "text",
      title: "Bugs gather at the edges",
      body: "A [defect](term:defect) often sits where a rule changes.",
    },
    {
      id: `${id}.screenshot`,
      kind: "image",
      title: "The failed checkout",
      body: "Look at the total.",
      image: { path: CANNED_IMAGE_PATH, width: 800, height: 500, alt: "The checkout page." },
    },
  ];
  const taskSteps = TASKS.map((task): Step => ({ id: `${id}.${task.type}`, kind: "task", task }));
  return {
    kind: "lesson",
    id,
    version: "1",
    courseId,
    moduleId: `${courseId}-module`,
    title,
    topic: "Testing basics",
    minutes: 8,
    brief: {
      time: "02:14",
      sender: { name: "Priya", role: "Support", icon: "headset" },
      message: "Third complaint tonight. Can you look?",
    },
    steps: [...theorySteps, ...taskSteps],
    scenarioId: id === "basics-1" ? SCENARIO.id : null,
    resolution: { time: "02:31", title: "Bug found", body: "One missing equals sign." },
    cards: [{ id: `${id}.card`, front: "Where do bugs gather?", back: "At the edges" }],
    questions: [
      {
        id: `${id}.question`,
        prompt: "Which quantity is just past the limit of 10?",
        evidence: null,
        options: [buildOption("past", "Eleven", true), buildOption("within", "Nine", false)],
      },
    ],
  };
}

const GLOSSARY: Glossary = {
  kind: "glossary",
  id: "glossary",
  version: "1",
  terms: [
    {
      id: "defect",
      term: "defect",
      definition: "A flaw that can make the product misbehave.",
      lesson: "basics-1",
      clue: null,
    },
  ],
};

const COURSES: Omit<Course, "modules">[] = [
  {
    id: "basics",
    title: "Testing basics",
    description: "What a tester does all day.",
    order: 1,
    icon: "bug",
    color: "indigo",
    passMark: 70,
    freeAll: true,
  },
  {
    id: "rest",
    title: "REST",
    description: "Test an HTTP API.",
    order: 2,
    icon: "swap-horizontal",
    color: "sky",
    passMark: 70,
    freeAll: false,
  },
];

export function createCannedDocuments(): ContentDocument[] {
  return [
    buildLesson("basics", "basics-1", "The coupon that failed"),
    buildLesson("basics", "basics-2", "The report nobody could follow"),
    buildLesson("basics", "basics-3", "The fix that broke checkout"),
    buildLesson("rest", "rest-1", "The missing order"),
    buildLesson("rest", "rest-2", "The error that said OK"),
    buildLesson("rest", "rest-3", "The double charge"),
    GLOSSARY,
    SCENARIO,
    DRILL_SET,
    CHEAT_SHEET_SET,
  ];
}

function buildCourse(course: Omit<Course, "modules">, documents: ContentDocument[]): Course {
  const lessons = documents
    .filter((document) => document.kind === "lesson")
    .filter((lesson) => lesson.courseId === course.id)
    .map(({ id, title, topic, minutes, steps, cards, questions }, index) => {
      const requiredPlan: Plan = course.freeAll || index < FREE_LESSON_COUNT ? "free" : "plus";
      const stepIds = steps.map((step) => step.id);
      const taskCount = steps.filter((step) => step.kind === "task").length;
      return {
        id,
        title,
        topic,
        minutes,
        order: index + 1,
        requiredPlan,
        stepIds,
        taskCount,
        cardIds: cards.map((card) => card.id),
        questionIds: questions.map((question) => question.id),
      };
    });
  return { ...course, modules: [{ id: `${course.id}-module`, title: "First steps", lessons }] };
}

export function buildCatalog(documents: ContentDocument[]): Catalog {
  const courses = COURSES.map((course) => buildCourse(course, documents));
  const lessons = courses.flatMap((course) => course.modules).flatMap((module) => module.lessons);
  return {
    version: documents.map(({ id, version }) => `${id}.${version}`).join("_"),
    courses,
    documents: documents.map(({ kind, id, version }) => {
      const planOfKind = PLUS_KINDS.includes(kind) ? "plus" : "free";
      const requiredPlan = lessons.find((lesson) => lesson.id === id)?.requiredPlan ?? planOfKind;
      return { kind, id, version, requiredPlan };
    }),
  };
}
