/** Repeats one session with a fault after each of its writes in turn, and then relaunches. */
import { putRecord } from "@/dev/canned-server/state";
import { LOGIN_PASSWORD, LOGINS } from "@/dev/logins";
import { isTaskStep } from "@/lib/lesson/steps";
import type { Services } from "@/lib/services/services";
import type { AccountScope } from "@/lib/session/account-scope";
import { signIn } from "@/lib/session/authentication";
import { createSessionManager, type SessionManager } from "@/lib/session/session-manager";
import type { StorageError } from "@/lib/storage/storage-error";
import { getSolution } from "@/lib/tasks/check-answer";
import { FIRST_LESSON } from "@/tests/support/first-lesson";
import { injectStorageFault, type StorageFault } from "@/tests/support/inject-storage-fault";
import { getChanges, getRecords } from "@/tests/support/test-device";
import { createTestServices, type TestServices } from "@/tests/support/test-services";

const SETUP_TIMEOUT_MS = 300_000;
const TASK_STEPS = FIRST_LESSON.steps.filter(isTaskStep);
const PULLED_DATES = ["2026-03-01", "2026-03-02", "2026-03-03", "2026-03-04"];
const CARD_IDS = ["basics-1.card", "basics-2.card"];

/** What one session reported to the learner. */
interface SessionLog {
  /** `<type>/<key>` of each record whose save resolved. */
  savedRecordIds: string[];
  error?: unknown;
}

interface Recovery extends SessionLog {
  writeLimit: number;
  services: TestServices;
  /** The account after the relaunch and its sync. */
  scope: AccountScope;
}

async function openAccount(session: SessionManager, services: Services): Promise<AccountScope> {
  await session.restore();
  if (session.state.getState().status !== "signedIn") {
    await signIn(session, services.clock, { email: LOGINS.free.email, password: LOGIN_PASSWORD });
  }
  await jest.advanceTimersByTimeAsync(0);
  return session.state.getState().scope!;
}

/** Signs in on a new install, pulls, downloads, studies, pushes and signs out. */
async function playSession(services: Services): Promise<SessionLog> {
  const session = createSessionManager(services);
  const savedRecordIds: string[] = [];
  try {
    const scope = await openAccount(session, services);
    for (const { id, task } of TASK_STEPS) {
      await scope.progress.recordAttempt(FIRST_LESSON, id, getSolution(task));
      savedRecordIds.push(`taskSummary/${id}`);
    }
    savedRecordIds.push("lessonProgress/basics-1", "activityDay/2026-03-10");
    for (const cardId of CARD_IDS) {
      await scope.cards.reviewCard(cardId, "good");
      savedRecordIds.push(`cardState/${cardId}`);
    }
    const draft = scope.notes.createDraft({ lessonId: "basics-1", stepId: "basics-1.intro" });
    await scope.notes.saveDraft(draft, "Check both sides");
    savedRecordIds.push(`note/${draft.id}`);
    await scope.sync.run();
    await session.signOut();
    return { savedRecordIds };
  } catch (error) {
    return { savedRecordIds, error };
  } finally {
    await session.suspend();
  }
}

function createNewInstall(): TestServices {
  const services = createTestServices();
  services.storage.values.clear();
  services.server.state.pullPageSize = 2;
  for (const date of PULLED_DATES) {
    putRecord(services.server.getLoginUser("free"), "activityDay", date, { date });
  }
  return services;
}

async function recoverFromEachFault(fault: StorageFault): Promise<Recovery[]> {
  const recoveries: Recovery[] = [];
  for (let writeLimit = 0; ; writeLimit += 1) {
    const services = createNewInstall();
    const injection = injectStorageFault(services, fault, writeLimit);
    const log = await playSession(injection.services);
    if (!injection.hasFailed()) return recoveries;

    const session = createSessionManager(services);
    recoveries.push({ ...log, writeLimit, services, scope: await openAccount(session, services) });
    await session.suspend();
  }
}

function listRecordIds(scope: AccountScope): string[] {
  return Object.entries(getRecords(scope))
    .flatMap(([type, records]) => Object.keys(records).map((key) => `${type}/${key}`))
    .sort();
}

let recoveries: Record<StorageFault, Recovery[]>;

beforeAll(async () => {
  jest.useFakeTimers({ now: new Date("2026-03-10T09:00:00Z") });
  recoveries = {
    kill: await recoverFromEachFault("kill"),
    full: await recoverFromEachFault("full"),
  };
}, SETUP_TIMEOUT_MS);

describe.each<StorageFault>(["kill", "full"])("%s after any write", (fault) => {
  /** The write limits after which `isValid` does not hold. */
  function listFailures(isValid: (recovery: Recovery) => boolean): number[] {
    return recoveries[fault]
      .filter((recovery) => !isValid(recovery))
      .map(({ writeLimit }) => writeLimit);
  }

  test("the faults cover the session up to its last save", () => {
    expect(recoveries[fault].at(-1)?.savedRecordIds).toHaveLength(11);
  });

  test("every change that was reported as saved is kept", () => {
    const failures = listFailures(({ savedRecordIds, scope }) =>
      savedRecordIds.every((id) => listRecordIds(scope).includes(id)),
    );

    expect(failures).toEqual([]);
  });

  test("the device has all of the server's records", () => {
    const failures = listFailures(({ services, scope }) =>
      [...services.server.getLoginUser("free").records.keys()].every((id) =>
        listRecordIds(scope).includes(id),
      ),
    );

    expect(failures).toEqual([]);
  });

  test("nothing is left to push", () => {
    expect(listFailures(({ scope }) => getChanges(scope).length === 0)).toEqual([]);
  });

  test("no attempt is counted twice", () => {
    const failures = listFailures(({ scope }) =>
      Object.values(getRecords(scope).taskSummary).every(({ attemptCount }) => attemptCount === 1),
    );

    expect(failures).toEqual([]);
  });

  test("the five open lessons are on the device", () => {
    const failures = listFailures(({ services }) => {
      const keys = [...services.storage.values.keys()];
      return keys.filter((key) => key.includes("/document/lesson/")).length === 5;
    });

    expect(failures).toEqual([]);
  });

  test("the relaunch reports no error", () => {
    expect(listFailures(({ services }) => services.reportedErrors.length === 0)).toEqual([]);
  });
});

test("on a full disk, each action that fails names the cause", () => {
  const codes = recoveries.full.flatMap(({ error }) => (error ? (error as StorageError).code : []));

  expect(new Set(codes)).toEqual(new Set(["storage_full"]));
});
