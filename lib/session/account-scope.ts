import { createStore, type StoreApi } from "zustand/vanilla";

import { type ApiClient, createApiClient } from "@/lib/api/api-client";
import type { ApiError } from "@/lib/api/api-error";
import { createReceiptDelivery, type ReceiptDelivery } from "@/lib/billing/receipt-delivery";
import { type CardActions, createCardActions } from "@/lib/cards/card-actions";
import { type ContentCache, openContentCache } from "@/lib/content/content-cache";
import { createExamActions, type ExamActions } from "@/lib/exams/exam-actions";
import { type GameStore, openGameStore } from "@/lib/games/game-store";
import { createNoteActions, type NoteActions } from "@/lib/notes/note-actions";
import { getEffectivePlan, type Plan } from "@/lib/plans/plan";
import { createProgressActions, type ProgressActions } from "@/lib/progress/progress-actions";
import { createReviewActions, type ReviewActions } from "@/lib/review/review-actions";
import type { Services, Unsubscribe } from "@/lib/services/services";
import type { Account, Credentials } from "@/lib/session/credentials";
import { createTimeZoneJob } from "@/lib/session/time-zone-job";
import { createAccountStorage, type AccountStorage } from "@/lib/storage/account-storage";
import { createLiveUpdates } from "@/lib/sync/live-updates";
import { openRecordStore, type RecordStore } from "@/lib/sync/record-store";
import { openServerClock, type ServerClock } from "@/lib/sync/server-clock";
import { openSyncEngine, type SyncEngine } from "@/lib/sync/sync-engine";
import { subscribeToMinutes } from "@/lib/time/subscribe-to-minutes";

export interface AccountState {
  account: Account;
  /** The plan in effect now, which differs from `account.plan` after its expiry. */
  plan: Plan;
}

/** Everything that belongs to the signed-in account. It lives as long as one session. */
export interface AccountScope {
  state: StoreApi<AccountState>;
  api: ApiClient;
  storage: AccountStorage;
  serverClock: ServerClock;
  records: RecordStore;
  sync: SyncEngine;
  content: ContentCache;
  progress: ProgressActions;
  cards: CardActions;
  review: ReviewActions;
  exams: ExamActions;
  games: GameStore;
  notes: NoteActions;
  receipts: ReceiptDelivery;
  /** Starts syncing and downloading in the background. */
  start(): void;
  /** Stops background work and resolves when no more writes can happen. */
  close(): Promise<void>;
  erase(): Promise<void>;
}

/** Loads the account's data from the device. It sends no request. */
export async function openAccountScope(
  services: Services,
  credentials: Credentials,
  onUnauthorized: (error: ApiError) => void,
): Promise<AccountScope> {
  const api = createApiClient(services, { token: credentials.token, onUnauthorized });
  const storage = createAccountStorage(services.storage, credentials.account.id);
  const records = await openRecordStore(storage, services);
  const serverClock = await openServerClock(storage, services.clock);
  const sync = await openSyncEngine({ services, api, storage, records, serverClock });

  function getAccountState(): AccountState {
    const account = records.state.getState().records.account.current ?? credentials.account;
    const { lastSyncedAt } = sync.state.getState();
    return { account, plan: getEffectivePlan(account, serverClock.getTime(), lastSyncedAt) };
  }

  const state = createStore(getAccountState);
  const updateState = () => state.setState(getAccountState());
  const getPlan = () => state.getState().plan;
  const content = await openContentCache({ services, api, storage, getPlan });
  const games = await openGameStore({ services, api, storage, records, content });
  const liveUpdates = createLiveUpdates(services, credentials.token, () => void sync.run());
  const timeZoneJob = createTimeZoneJob(services, api, storage);
  const receipts = createReceiptDelivery(services, api, records);
  let subscriptions: Unsubscribe[] = [];

  function refreshAll(): void {
    liveUpdates.reconnect();
    void receipts.run();
    void sync.run();
    void content.refresh();
    void games.refresh();
    void timeZoneJob.run();
  }

  function start(): void {
    let wasOnline = true;
    subscriptions = [
      records.state.subscribe(updateState),
      sync.state.subscribe(updateState),
      subscribeToMinutes(services, updateState),
      state.subscribe((current, previous) => {
        if (current.plan !== previous.plan) void content.refresh();
      }),
      content.state.subscribe((current, previous) => {
        if (current.catalog !== previous.catalog) void games.refresh();
      }),
      services.billing.onEntitlementChanged(() => void receipts.run()),
      services.subscribeToForeground(refreshAll),
      services.subscribeToNetwork((isOnline) => {
        if (isOnline && !wasOnline) refreshAll();
        wasOnline = isOnline;
      }),
    ];
    refreshAll();
  }

  async function close(): Promise<void> {
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    [liveUpdates, sync, content, games, timeZoneJob, receipts].forEach((worker) => worker.stop());
    await records.waitForWrites();
    await storage.close();
  }

  const progress = createProgressActions({ services, records, serverClock });
  const { erase } = storage;
  return {
    state,
    api,
    storage,
    serverClock,
    records,
    sync,
    content,
    progress,
    cards: createCardActions(records, services.clock, serverClock),
    review: createReviewActions(records, services),
    exams: createExamActions({ api, records, sync, clock: services.clock, serverClock }),
    games,
    notes: createNoteActions(records, serverClock, services),
    receipts,
    start,
    close,
    erase,
  };
}
