import { act } from "@testing-library/react-native";

import { CANNED_IMAGE_PATH } from "@/dev/canned-server/content";
import { updateAccount } from "@/dev/canned-server/state";
import { useCatalog } from "@/hooks/use-catalog";
import { useCourseDownloadStatus } from "@/hooks/use-course-download-status";
import { useGlossary } from "@/hooks/use-glossary";
import { useImageUri } from "@/hooks/use-image-uri";
import { useLesson } from "@/hooks/use-lesson";
import { advanceTime, renderAccountHook } from "@/tests/support/render-data-hook";
import { createTestServices, type TestServices } from "@/tests/support/test-services";

const HOUR_MS = 60 * 60 * 1000;

/** Launches the app once, so that the open content is on the device. */
async function downloadContent(services: TestServices): Promise<TestServices> {
  (await renderAccountHook(services, useCatalog)).unmount();
  await advanceTime();
  return services;
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2026-03-10T12:00:00Z") }));

test("a downloaded lesson opens while no request is answered", async () => {
  const services = await downloadContent(createTestServices({ signedInAs: "free" }));
  services.fetch = () => new Promise(() => {});

  const { result } = await renderAccountHook(services, () => useLesson("basics-1"));

  expect(result.current).toMatchObject({ status: "ready", lesson: { id: "basics-1" } });
});

test("a downloaded image has a URI on the device", async () => {
  const services = await downloadContent(createTestServices({ signedInAs: "free" }));

  const { result } = await renderAccountHook(services, () => useImageUri(CANNED_IMAGE_PATH));

  expect(result.current).toBe("file:///v1/content/images/checkout.webp");
});

test("the glossary is available offline", async () => {
  const services = await downloadContent(createTestServices({ signedInAs: "free" }));
  services.setOnline(false);

  const { result } = await renderAccountHook(services, useGlossary);

  expect(result.current).toMatchObject({ status: "ready", terms: [{ id: "defect" }] });
});

test("a lesson that was unavailable offline opens on reconnect", async () => {
  const services = createTestServices({ signedInAs: "free" });
  services.setOnline(false);
  const { result } = await renderAccountHook(services, () => useLesson("basics-1"));
  expect(result.current).toMatchObject({ status: "unavailable", error: { code: "offline" } });

  act(() => services.setOnline(true));
  await advanceTime();
  await advanceTime();

  expect(result.current.status).toBe("ready");
});

test("a first launch offline gives a catalog error", async () => {
  const services = createTestServices({ signedInAs: "free" });
  services.setOnline(false);

  const { result } = await renderAccountHook(services, useCatalog);

  expect(result.current).toMatchObject({ status: "error", error: { code: "offline" } });
});

test("an upgrade unlocks a lesson without a restart", async () => {
  const services = createTestServices({ signedInAs: "free" });
  const { result } = await renderAccountHook(services, () => useLesson("rest-3"));
  expect(result.current).toEqual({ status: "locked", requiredPlan: "plus" });

  updateAccount(services.server.getLoginUser("free"), { plan: "plus" });
  await advanceTime();
  await advanceTime();

  expect(result.current.status).toBe("ready");
});

test("a downloaded lesson locks offline when the plan expires", async () => {
  const services = createTestServices({ signedInAs: "plus" });
  updateAccount(services.server.getLoginUser("plus"), { planExpiresAt: "2026-03-10T13:00:00Z" });
  const { result } = await renderAccountHook(services, () => useLesson("rest-3"));
  expect(result.current.status).toBe("ready");

  act(() => services.setOnline(false));
  await advanceTime(HOUR_MS);

  expect(result.current.status).toBe("locked");
});

test("an open lesson keeps its version when an update is downloaded", async () => {
  const services = createTestServices({ signedInAs: "free" });
  const { result } = await renderAccountHook(services, () => useLesson("basics-1"));

  services.server.state.documents[0]!.version = "2";
  act(() => services.enterForeground());
  await advanceTime();

  expect(result.current).toMatchObject({ lesson: { version: "1" } });
});

test("a course is downloaded once its open lessons are", async () => {
  const services = createTestServices({ signedInAs: "free" });

  const { result } = await renderAccountHook(services, () => useCourseDownloadStatus("rest"));

  expect(result.current).toEqual({ status: "downloaded", downloadedCount: 2, openCount: 2 });
});

test("a full disk is reported as the download status", async () => {
  const services = createTestServices({ signedInAs: "free" });
  services.storage.isFull = true;

  const { result } = await renderAccountHook(services, () => useCourseDownloadStatus("rest"));

  expect(result.current.status).toBe("storageFull");
});
