import { GAME_TYPES, type GameType } from "@/lib/games/schedule";

export type DeepLink =
  | { target: "lesson"; lessonId: string; stepId?: string }
  | { target: "game"; gameType: GameType }
  | { target: "cards" }
  | { target: "streak" };

const URL_PREFIX = "glowbug://";
const LESSON_PATH_PATTERN = /^lessons\/([a-z0-9.-]+)(?:\/steps\/([a-z0-9.-]+))?$/;

export const CARDS_URL = `${URL_PREFIX}cards`;
export const STREAK_URL = `${URL_PREFIX}streak`;

/** The URL names no step, so the lesson resumes at the position saved when it is opened. */
export function buildLessonUrl(lessonId: string): string {
  return `${URL_PREFIX}lessons/${lessonId}`;
}

/** Returns null for any other URL, such as a sign-in redirect or the development client's. */
export function parseDeepLink(url: string): DeepLink | null {
  if (!url.startsWith(URL_PREFIX)) return null;
  const path = url
    .slice(URL_PREFIX.length)
    .replace(/[?#].*/, "")
    .replace(/^\/|\/$/g, "");
  if (path === "cards" || path === "streak") return { target: path };

  const gameType = GAME_TYPES.find((type) => path === `games/${type}`);
  if (gameType) return { target: "game", gameType };

  const [, lessonId, stepId] = LESSON_PATH_PATTERN.exec(path) ?? [];
  return lessonId ? { target: "lesson", lessonId, stepId } : null;
}
