import { prepareStorage } from "@/lib/storage/prepare-storage";
import { createMemoryStorage, createMemoryTokenStore } from "@/tests/support/memory-storage";

function createDevice(formatVersion?: string) {
  const storage = createMemoryStorage(formatVersion ? [["formatVersion", formatVersion]] : []);
  return { storage, tokenStore: createMemoryTokenStore("token") };
}

test("a new install clears a token that outlived the previous one", async () => {
  const device = createDevice();

  await prepareStorage(device);

  expect(await device.tokenStore.read()).toBeNull();
});

test("a later launch keeps the token", async () => {
  const device = createDevice("1");

  await prepareStorage(device);

  expect(await device.tokenStore.read()).toBe("token");
});

test("only the migrations after the stored format run", async () => {
  const migrations = [jest.fn(), jest.fn()];

  await prepareStorage(createDevice("2"), migrations);

  expect(migrations.map((migrate) => migrate.mock.calls.length)).toEqual([0, 1]);
});

test("a failed migration leaves the version of the last completed one", async () => {
  const device = createDevice("1");
  const migrations = [jest.fn(), jest.fn().mockRejectedValue(new Error("killed"))];

  await expect(prepareStorage(device, migrations)).rejects.toThrow("killed");

  expect(await device.storage.getItem("formatVersion")).toBe("2");
});

test("a format from a later app version is refused", async () => {
  await expect(prepareStorage(createDevice("9"), [])).rejects.toThrow("between 1 and 1, got 9");
});
