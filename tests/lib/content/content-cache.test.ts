import { createCannedServer } from "@/dev/canned-server/canned-server";
import { CANNED_IMAGE_PATH } from "@/dev/canned-server/content";
import { updateAccount } from "@/dev/canned-server/state";
import { createDevice, launchDevice, type TestDevice } from "@/tests/support/test-device";

let device: TestDevice;

/** Returns the IDs of the documents requested since the last call. */
function takeRequestedIds(): string[] {
  const requests = device.services.requests.splice(0);
  return requests.filter((line) => line.includes("/documents/")).map((line) => line.split("/").at(-1)!).sort();
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createDevice(createCannedServer());
  await device.content.refresh();
});

afterEach(() => device.close());

test("only the documents that the plan opens are downloaded", () => {
  expect(takeRequestedIds()).toEqual(["basics-1", "basics-2", "basics-3", "coupons", "glossary", "rest-1", "rest-2"]);
});

test("after a relaunch only a changed document is downloaded", async () => {
  takeRequestedIds();
  device.services.server.state.documents[1]!.version = "2";

  await (await launchDevice(device.services)).content.refresh();

  expect(takeRequestedIds()).toEqual(["basics-2"]);
});

test("an upgrade downloads the documents that it opens", async () => {
  takeRequestedIds();
  device.start();
  await jest.advanceTimersByTimeAsync(0);

  updateAccount(device.services.server.getLoginUser("free"), { plan: "plus" });
  await jest.advanceTimersByTimeAsync(0);

  expect(takeRequestedIds()).toEqual(["cheat-sheets", "drills", "rest-3"]);
});

test("a document that left the catalog is removed", async () => {
  device.services.server.state.documents.shift();

  await device.content.refresh();

  expect(await device.storage.read("document/lesson/basics-1")).toBeUndefined();
});

test("a missing image is downloaded again", async () => {
  await device.services.imageCache.removeAllExcept([]);

  await device.content.refresh();

  expect(await device.services.imageCache.findUri(CANNED_IMAGE_PATH)).not.toBeNull();
});

test("an update whose image fails to download leaves the previous version", async () => {
  const { services } = device;
  services.server.state.documents[0]!.version = "2";
  await services.imageCache.removeAllExcept([]);
  services.imageCache.store = () => Promise.reject(new Error("ENOSPC"));

  await device.content.refresh();

  expect((await device.content.loadDocument("lesson", "basics-1")).version).toBe("1");
});
