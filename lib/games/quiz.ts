import { type GameTerm, getWordStatus, type WordProgress } from "@/lib/games/terms";
import { shuffleItems } from "@/lib/tasks/shuffle";

const QUESTION_COUNT = 5;
const DISTRACTOR_COUNT = 3;

export interface TermQuestion {
  term: GameTerm;
  /** What the options show. The prompt shows the other field. */
  optionField: "term" | "clue";
  options: GameTerm[];
  chosenTermId: string | null;
}

export interface Quiz {
  type: "quiz";
  questions: TermQuestion[];
  questionIndex: number;
}

export function createQuiz(terms: GameTerm[], seed: string): Quiz {
  const distractorTerms = shuffleItems(terms.slice(QUESTION_COUNT), seed);
  const questions = terms.slice(0, QUESTION_COUNT).map((term, index): TermQuestion => {
    // Each question starts further along, because a distractor that was explained is no longer one.
    const distractors = Array.from(
      { length: DISTRACTOR_COUNT },
      (_, offset) => distractorTerms[(index * DISTRACTOR_COUNT + offset) % distractorTerms.length]!,
    );
    return {
      term,
      optionField: index % 2 === 0 ? "term" : "clue",
      options: shuffleItems([term, ...distractors], `${seed}/${term.id}`),
      chosenTermId: null,
    };
  });
  return { type: "quiz", questions, questionIndex: 0 };
}

export function listQuizProgress(game: Quiz): WordProgress[] {
  return game.questions.map(({ term, chosenTermId }) => ({
    term,
    status: getWordStatus(chosenTermId !== null, chosenTermId === term.id),
  }));
}

export function answerQuestion(game: Quiz, chosenTermId: string): Quiz {
  const questions = game.questions.map((question, index) =>
    index === game.questionIndex ? { ...question, chosenTermId } : question,
  );
  return { ...game, questions };
}
