import { buildCatalog, createCannedDocuments } from "@/dev/canned-server/content";
import {
  type AnsweredQuestion,
  calculateModuleScores,
  listMissedLessons,
} from "@/lib/exams/breakdown";

function buildQuestion(moduleId: string, lessonId: string, isCorrect: boolean) {
  return { moduleId, moduleTitle: moduleId.toUpperCase(), lessonId, isCorrect } as AnsweredQuestion;
}

const QUESTIONS = [
  buildQuestion("design", "basics-1", true),
  buildQuestion("design", "basics-2", false),
  buildQuestion("reports", "basics-3", false),
  buildQuestion("reports", "basics-3", false),
];

test("the weakest module comes first", () => {
  expect(calculateModuleScores(QUESTIONS)).toEqual([
    { id: "reports", title: "REPORTS", correctCount: 0, questionCount: 2 },
    { id: "design", title: "DESIGN", correctCount: 1, questionCount: 2 },
  ]);
});

test("only lessons with a miss are listed, most misses first", () => {
  const [course] = buildCatalog(createCannedDocuments()).courses;

  const missedLessons = listMissedLessons(QUESTIONS, course!);

  expect(missedLessons.map(({ lesson, missedCount }) => [lesson.id, missedCount])).toEqual([
    ["basics-3", 2],
    ["basics-2", 1],
  ]);
});
