import { type Anagrams, createAnagrams, listAnagramProgress } from "@/lib/games/anagrams";
import {
  createCrossword,
  type Crossword,
  listCrosswordProgress,
} from "@/lib/games/crossword/moves";
import { createQuiz, listQuizProgress, type Quiz } from "@/lib/games/quiz";
import { type GameType, listCandidateTerms } from "@/lib/games/schedule";
import type { GameTerm, WordProgress } from "@/lib/games/terms";
import {
  createWordSearch,
  listWordSearchProgress,
  type WordSearch,
} from "@/lib/games/word-search/moves";

/** A puzzle with its terms and the learner's moves, so that it resumes without its pool. */
export type Game = Crossword | WordSearch | Anagrams | Quiz;

export interface DatedGame {
  date: string;
  game: Game;
}

const GAME_FACTORIES = {
  crossword: createCrossword,
  wordSearch: createWordSearch,
  anagrams: createAnagrams,
  quiz: createQuiz,
};

/** The result depends only on the arguments, so it is the same on every device. */
export function createGame<Type extends GameType>(poolTerms: GameTerm[], type: Type, date: string) {
  const terms = listCandidateTerms(poolTerms, type, date);
  return GAME_FACTORIES[type](terms, `${date}/${type}`) as Extract<Game, { type: Type }>;
}

export function listWordProgress(game: Game): WordProgress[] {
  switch (game.type) {
    case "crossword":
      return listCrosswordProgress(game);
    case "wordSearch":
      return listWordSearchProgress(game);
    case "anagrams":
      return listAnagramProgress(game);
    case "quiz":
      return listQuizProgress(game);
  }
}

export function countWords(game: Game): { finishedCount: number; wordCount: number } {
  const words = listWordProgress(game);
  const finishedCount = words.filter(({ status }) => status !== "open").length;
  return { finishedCount, wordCount: words.length };
}

export function isGameFinished(game: Game): boolean {
  return listWordProgress(game).every(({ status }) => status !== "open");
}
