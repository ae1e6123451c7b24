import type { Course, LessonSummary } from "@/lib/content/types";
import { listLessons } from "@/lib/courses/course-progress";
import type { ExamResult, MarkedQuestion } from "@/lib/exams/types";

export interface AnsweredQuestion extends MarkedQuestion {
  /** Null if the question was left unanswered. */
  chosenOptionId: string | null;
  isCorrect: boolean;
  isFlagged: boolean;
}

export interface ModuleScore {
  id: string;
  title: string;
  correctCount: number;
  questionCount: number;
}

export function listAnsweredQuestions({ questions, answers }: ExamResult): AnsweredQuestion[] {
  return questions.map((question) => {
    const { optionId = null, isFlagged = false } = answers.byQuestionId[question.id] ?? {};
    const isCorrect = question.options.some(({ id, correct }) => correct && id === optionId);
    return { ...question, chosenOptionId: optionId, isCorrect, isFlagged };
  });
}

/** The weakest module comes first. */
export function calculateModuleScores(questions: AnsweredQuestion[]): ModuleScore[] {
  const titlesById = new Map(questions.map((item) => [item.moduleId, item.moduleTitle]));
  const getFraction = (score: ModuleScore) => score.correctCount / score.questionCount;
  return [...titlesById]
    .map(([id, title]) => {
      const moduleQuestions = questions.filter((question) => question.moduleId === id);
      const correctCount = moduleQuestions.filter((question) => question.isCorrect).length;
      return { id, title, correctCount, questionCount: moduleQuestions.length };
    })
    .sort((first, second) => getFraction(first) - getFraction(second));
}

/** The course's lessons with a missed question: most misses first, then in the course's order. */
export function listMissedLessons(
  questions: AnsweredQuestion[],
  course: Course,
): { lesson: LessonSummary; missedCount: number }[] {
  const missed = questions.filter((question) => !question.isCorrect);
  return listLessons(course)
    .map((lesson) => ({
      lesson,
      missedCount: missed.filter((question) => question.lessonId === lesson.id).length,
    }))
    .filter(({ missedCount }) => missedCount > 0)
    .sort((first, second) => second.missedCount - first.missedCount);
}
