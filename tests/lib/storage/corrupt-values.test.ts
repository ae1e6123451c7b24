import { CANNED_POOL } from "@/dev/canned-server/routes/games";
import { createGame } from "@/lib/games/game";
import type { AccountScope } from "@/lib/session/account-scope";
import { createSessionManager, type SessionManager } from "@/lib/session/session-manager";
import { FIRST_LESSON, getLessonProgress } from "@/tests/support/first-lesson";
import { corruptValue } from "@/tests/support/memory-storage";
import { finishLesson, getRecords } from "@/tests/support/test-device";
import { createTestServices, type TestServices } from "@/tests/support/test-services";

const TODAY = "2026-03-10";
const KEY_SUFFIXES = [
  "formatVersion",
  "record/activityDay/2026-03-10",
  "syncCheckpoint",
  "catalog",
  "downloads",
  "document/lesson/basics-2",
  "gamePools",
  "game/quiz",
  "sentTimeZone",
];

let services: TestServices;
let session: SessionManager;

async function launchApp(): Promise<AccountScope> {
  await session?.suspend();
  session = createSessionManager(services);
  await session.restore();
  await jest.advanceTimersByTimeAsync(0);
  return session.state.getState().scope!;
}

/** Leaves a synced lesson, a started game and an unsynced card on the device. */
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T09:00:00Z`) });
  services = createTestServices({ signedInAs: "free" });
  const scope = await launchApp();
  await finishLesson(scope, FIRST_LESSON);
  await scope.sync.run();
  await scope.games.saveGame({ date: TODAY, game: createGame(CANNED_POOL.terms, "quiz", TODAY) });
  await scope.cards.reviewCard("basics-1.card", "good");
  await session.suspend();
});

afterEach(() => session.suspend());

describe.each([
  ["truncated", '{"ty'],
  ["of another shape", '{"version":true}'],
])("a value that is %s", (_name, text) => {
  function corruptAndLaunch(keySuffix: string): Promise<AccountScope> {
    corruptValue(services.storage, keySuffix, text);
    return launchApp();
  }

  test.each(KEY_SUFFIXES)("at %s leaves the other records usable offline", async (keySuffix) => {
    services.setOnline(false);

    const scope = await corruptAndLaunch(keySuffix);

    expect(getRecords(scope)).toMatchObject({
      lessonProgress: { "basics-1": { completed: true } },
      cardState: { "basics-1.card": { dueOn: "2026-03-12" } },
    });
  });

  test("in a record is restored from the server", async () => {
    const scope = await corruptAndLaunch("record/lessonProgress/basics-1");

    expect(getLessonProgress(scope)?.completed).toBe(true);
  });

  test("in the checkpoint does not stop the sync", async () => {
    const scope = await corruptAndLaunch("syncCheckpoint");

    expect(scope.sync.state.getState()).toMatchObject({ status: "idle", error: null });
  });

  test("in the catalog is not shown", async () => {
    services.setOnline(false);

    const scope = await corruptAndLaunch("catalog");

    expect(scope.content.state.getState().catalog).toBeNull();
  });

  test("in the catalog is downloaded again", async () => {
    const scope = await corruptAndLaunch("catalog");

    expect(scope.content.state.getState().catalog?.courses).toHaveLength(2);
  });

  test("in the list of downloads is rebuilt", async () => {
    const scope = await corruptAndLaunch("downloads");

    expect(Object.keys(scope.content.state.getState().downloads)).toHaveLength(7);
  });

  test("in a lesson is fetched again when the lesson is opened", async () => {
    const scope = await corruptAndLaunch("document/lesson/basics-1");

    const lesson = await scope.content.loadDocument("lesson", "basics-1");

    expect(lesson.title).toBe("The coupon that failed");
  });

  test("in the game pools is downloaded again", async () => {
    const scope = await corruptAndLaunch("gamePools");

    expect(scope.games.state.getState().pools).toEqual([CANNED_POOL]);
  });

  test("in a saved game starts that game again", async () => {
    const scope = await corruptAndLaunch("game/quiz");

    expect(scope.games.state.getState().savedGames.quiz).toBeUndefined();
  });

  test("in the credentials leads to sign-in", async () => {
    await services.tokenStore.write(text);

    await launchApp();

    expect(session.state.getState().status).toBe("signedOut");
  });
});
