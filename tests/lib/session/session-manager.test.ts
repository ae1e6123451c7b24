import { LOGIN_PASSWORD, LOGINS } from "@/dev/logins";
import type { AccountScope } from "@/lib/session/account-scope";
import { createAccount, signIn } from "@/lib/session/authentication";
import { createSessionManager, type SessionManager } from "@/lib/session/session-manager";
import { getCannedLesson, getRecords } from "@/tests/support/test-device";
import { createTestServices, type TestServices } from "@/tests/support/test-services";

const LESSON = getCannedLesson("basics-1");

let services: TestServices;
let session: SessionManager;

async function launchApp(): Promise<void> {
  session = createSessionManager(services);
  await session.restore();
  await jest.advanceTimersByTimeAsync(0);
}

function getScope(): AccountScope {
  return session.state.getState().scope!;
}

function getAccountKeys(): string[] {
  return [...services.storage.values.keys()].filter((key) => key.startsWith("account/"));
}

async function signInAs(email: string): Promise<void> {
  await signIn(session, services.clock, { email, password: LOGIN_PASSWORD });
  await jest.advanceTimersByTimeAsync(0);
}

async function expireSessionWithUnsyncedWork(): Promise<void> {
  services.server.state.usersByToken.clear();
  await getScope().progress.recordAttempt(LESSON, "basics-1.typed", ["grep"]);
  await jest.advanceTimersByTimeAsync(300);
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices({ signedInAs: "free" });
  await launchApp();
});

afterEach(async () => {
  await session.suspend();
  jest.clearAllTimers();
});

test("a stored session resumes offline", async () => {
  await session.suspend();
  services.setOnline(false);

  await launchApp();

  expect(session.state.getState().status).toBe("signedIn");
});

test("a new account is still signed in after a relaunch", async () => {
  await session.signOut();
  const input = { displayName: "Ada", email: "ada@example.com", password: "long enough" };
  await createAccount(session, services.clock, input);
  await session.suspend();

  await launchApp();

  expect(getScope().state.getState().account.displayName).toBe("Ada");
});

test("an email with a capital letter and a trailing space opens the same account", async () => {
  await session.signOut();

  await signInAs("Free@glowbug.example ");

  expect(getScope().state.getState().account.id).toBe(
    services.server.getLoginUser("free").account.id,
  );
});

test("a 401 ends the session and keeps the email", async () => {
  await expireSessionWithUnsyncedWork();

  expect(session.state.getState()).toMatchObject({
    status: "signedOut",
    endReason: "expired",
    lastEmail: "free@glowbug.example",
  });
});

test("after a 401, unsynced work is pushed when the account signs in again", async () => {
  await expireSessionWithUnsyncedWork();

  await signInAs(LOGINS.free.email);

  expect(services.server.getLoginUser("free").attempts).toHaveLength(1);
});

test("after a 401, another account does not see the unsynced work", async () => {
  await expireSessionWithUnsyncedWork();

  await signInAs(LOGINS.plus.email);

  expect(getRecords(getScope()).lessonProgress).toEqual({});
});

test("after a 401, another account does not push the unsynced work", async () => {
  await expireSessionWithUnsyncedWork();

  await signInAs(LOGINS.plus.email);

  expect(services.server.getLoginUser("plus").attempts).toEqual([]);
});

test("a late 401 of an earlier session does not end the current one", async () => {
  const earlierApi = getScope().api;
  await session.signOut();
  await signInAs(LOGINS.plus.email);

  await expect(earlierApi.GET("/v1/sync/pull")).rejects.toMatchObject({ status: 401 });
  await jest.advanceTimersByTimeAsync(0);

  expect(session.state.getState().status).toBe("signedIn");
});

test("a deleted account is erased from the device", async () => {
  services.server.getLoginUser("free").isDeleted = true;

  services.enterForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(session.state.getState().endReason).toBe("accountDeleted");
  expect(getAccountKeys()).toEqual([]);
});

test("an interrupted erasure of a deleted account is completed on the next launch", async () => {
  services.server.getLoginUser("free").isDeleted = true;
  jest.spyOn(services.storage, "multiRemove").mockRejectedValue(new Error("Killed"));
  services.enterForeground();
  await jest.advanceTimersByTimeAsync(0);
  jest.restoreAllMocks();

  await launchApp();

  expect(getAccountKeys()).toEqual([]);
});

test("signing out revokes the token", async () => {
  await session.signOut();
  await jest.advanceTimersByTimeAsync(0);

  expect(services.server.state.usersByToken.size).toBe(0);
});

test("signing out of a synced account erases its copy", async () => {
  await session.signOut();

  expect(getAccountKeys()).toEqual([]);
});

test("signing out offline removes the token", async () => {
  services.setOnline(false);

  await session.signOut();

  expect(await services.tokenStore.read()).toBeNull();
});

test("signing out keeps unsynced work for the account's next session", async () => {
  services.setOnline(false);
  await getScope().progress.recordAttempt(LESSON, "basics-1.typed", ["grep"]);
  await session.signOut();
  services.setOnline(true);

  await signInAs(LOGINS.free.email);

  expect(services.server.getLoginUser("free").attempts).toHaveLength(1);
});

test("signing out keeps an unsent draft for the account's next session", async () => {
  await getScope().storage.write([["draft/report", { title: "Total is wrong" }]]);
  await session.signOut();

  await signInAs(LOGINS.free.email);

  expect(await getScope().storage.read("draft/report")).toEqual({ title: "Total is wrong" });
});

test("an unreadable token store leads to sign-in", async () => {
  await session.suspend();
  services.tokenStore.read = () => Promise.reject(new Error("Could not decrypt the value"));

  await launchApp();

  expect(session.state.getState()).toMatchObject({
    status: "signedOut",
    endReason: "storageFailed",
  });
});

test("a change of time zone is sent on foreground", async () => {
  services.clock.getTimeZone = () => "Asia/Tokyo";

  services.enterForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(services.server.getLoginUser("free").account.timezone).toBe("Asia/Tokyo");
});
