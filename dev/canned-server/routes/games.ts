import { defineRoute } from "@/dev/canned-server/route";
import type { GamePool } from "@/lib/games/terms";

const WORDS = `
  alert backlog branch browser cache client commit cookie defect deploy error failure header input
  method oracle query release request retest server sprint ticket token
`
  .trim()
  .split(/\s+/);

export const CANNED_POOL: GamePool = {
  effectiveOn: "2000-01-01",
  terms: WORDS.map((word) => ({
    id: word,
    term: word,
    clue: `The clue of ${word}`,
    definition: `The definition of ${word}.`,
    lesson: "basics-1",
  })),
};

export const GAME_ROUTES = [
  defineRoute("get", "/v1/games/pools", ({ authenticate }) => {
    authenticate();
    return [CANNED_POOL];
  }),
];
