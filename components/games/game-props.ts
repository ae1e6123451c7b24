import type { Game } from "@/lib/games/game";

/** The props of each game's board. */
export interface GameProps<State extends Game> {
  game: State;
  onChange: (game: State) => void;
  onShowResult: () => void;
}
