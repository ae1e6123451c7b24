import { z } from "zod/mini";
import { createStore, type StoreApi } from "zustand/vanilla";

import { type ApiClient, getResponseData } from "@/lib/api/api-client";
import { ApiError } from "@/lib/api/api-error";
import type { ContentCache } from "@/lib/content/content-cache";
import { type DatedGame, isGameFinished } from "@/lib/games/game";
import { createResult, getResultKey } from "@/lib/games/results";
import { GAME_TYPES, type GameType } from "@/lib/games/schedule";
import type { GamePool } from "@/lib/games/terms";
import type { Services } from "@/lib/services/services";
import type { AccountStorage } from "@/lib/storage/account-storage";
import { createPartialSchema } from "@/lib/storage/partial-schema";
import { buildActivityEdits } from "@/lib/streak/activity";
import type { RecordStore } from "@/lib/sync/record-store";
import { createBackgroundJob } from "@/lib/time/background-job";
import { getLocalDate } from "@/lib/time/local-date";

const POOLS_KEY = "gamePools";
const getGameKey = (type: GameType) => `game/${type}`;

const poolDownloadSchema = z.object({
  catalogVersion: z.string(),
  pools: z.array(z.custom<GamePool>()),
});
const savedGameSchema = createPartialSchema<DatedGame>({
  date: z.string(),
  game: z.object({ type: z.enum(GAME_TYPES) }),
});

export interface GameState {
  /** Null until the first download. */
  pools: GamePool[] | null;
  /** Why the last download failed. */
  error: Error | null;
  savedGames: Partial<Record<GameType, DatedGame>>;
}

export interface GameStore {
  state: StoreApi<GameState>;
  /** Downloads the pools if the catalog has changed since the last download. Never rejects. */
  refresh(): Promise<void>;
  /** Stores the game, or its result once it is finished. Rejects with `StorageError`. */
  saveGame(datedGame: DatedGame): Promise<void>;
  stop(): void;
}

interface GameStoreOptions {
  services: Services;
  api: ApiClient;
  storage: AccountStorage;
  records: RecordStore;
  content: ContentCache;
}

export async function openGameStore(options: GameStoreOptions): Promise<GameStore> {
  const { services, api, storage, records, content } = options;
  let download = poolDownloadSchema.safeParse(await storage.read(POOLS_KEY)).data;
  const savedEntries = await Promise.all(
    GAME_TYPES.map(async (type) => [
      type,
      savedGameSchema.safeParse(await storage.read(getGameKey(type))).data,
    ]),
  );
  const state = createStore<GameState>(() => ({
    pools: download?.pools ?? null,
    error: null,
    savedGames: Object.fromEntries(savedEntries),
  }));

  async function downloadPools(): Promise<void> {
    const catalogVersion = content.state.getState().catalog?.version;
    if (!catalogVersion || catalogVersion === download?.catalogVersion) return;
    const pools = await getResponseData(api.GET("/v1/games/pools"));
    // The pools are usable even if they cannot be stored.
    state.setState({ pools, error: null });
    await storage.write([[POOLS_KEY, { catalogVersion, pools }]]);
    download = { catalogVersion, pools };
  }

  const job = createBackgroundJob(downloadPools, (error) => {
    state.setState({ error });
    if (!(error instanceof ApiError)) services.reportError(error);
  });

  /** The streak counts the day of finishing, which can be later than the puzzle's date. */
  function saveResult(datedGame: DatedGame): Promise<void> {
    const key = getResultKey(datedGame.date, datedGame.game.type);
    return records.edit((current) => [
      { type: "gameResult", key, data: current.gameResult[key] ?? createResult(datedGame) },
      ...buildActivityEdits(current, getLocalDate(services.clock)),
    ]);
  }

  async function saveGame(datedGame: DatedGame): Promise<void> {
    const { game } = datedGame;
    if (isGameFinished(game)) return saveResult(datedGame);
    await storage.write([[getGameKey(game.type), datedGame]]);
    state.setState(({ savedGames }) => ({ savedGames: { ...savedGames, [game.type]: datedGame } }));
  }

  return { state, refresh: job.run, saveGame, stop: job.stop };
}
