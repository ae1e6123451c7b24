import { act } from "@testing-library/react-native";

import { useEditorDraft } from "@/hooks/use-editor-draft";
import { useStoredDraft } from "@/hooks/use-form-draft";
import { useReminder } from "@/hooks/use-reminder";
import { advanceTime, renderAccountHook } from "@/tests/support/render-data-hook";
import { createTestServices, type TestServices } from "@/tests/support/test-services";

function createServicesWithValue(key: string, text: string): TestServices {
  const services = createTestServices({ signedInAs: "free" });
  const accountId = services.server.getLoginUser("free").account.id;
  services.storage.values.set(`account/${accountId}/${key}`, text);
  return services;
}

const useSqlDraft = () => useEditorDraft("sql", "SELECT 1");

beforeEach(() => jest.useFakeTimers());

describe.each([
  ["truncated", '{"ty'],
  ["of another shape", '{"version":true}'],
])("a value that is %s", (_name, text) => {
  test("in a form's draft gives an empty form", async () => {
    const services = createServicesWithValue("draft/report", text);

    const { result } = await renderAccountHook(services, () => useStoredDraft("report", "id-1"));

    expect(result.current.data).toEqual({ key: "draft/report", recordId: "id-1", values: {} });
  });

  test("in the reminder settings gives the defaults", async () => {
    const services = createServicesWithValue("reminder", text);

    const { result } = await renderAccountHook(services, useReminder);

    expect(result.current?.settings).toEqual({ isEnabled: false, time: "19:00" });
  });

  test("in an editor's draft gives the starter text", async () => {
    const services = createServicesWithValue("sandbox/sql/draft", text);

    const { result } = await renderAccountHook(services, useSqlDraft);

    expect(result.current.value).toBe("SELECT 1");
  });

  test("in an editor's history gives an empty history", async () => {
    const services = createServicesWithValue("sandbox/sql/history", text);

    const { result } = await renderAccountHook(services, useSqlDraft);

    expect(result.current.history).toEqual([]);
  });
});

test("an editor's draft on a full disk keeps its text and reports the failure", async () => {
  const services = createTestServices({ signedInAs: "free" });
  const { result } = await renderAccountHook(services, useSqlDraft);
  services.storage.isFull = true;

  act(() => result.current.editValue("SELECT 2"));
  await advanceTime();

  expect(result.current).toMatchObject({ value: "SELECT 2", saveError: { code: "storage_full" } });
});
