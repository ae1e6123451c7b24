import { randomUUID } from "node:crypto";

import { fireEventAsync, screen } from "@testing-library/react-native";

import { getRecordData, putRecord } from "@/dev/canned-server/state";
import { enterText, launchApp, pressLabels } from "@/tests/support/drive-app";
import { flushBackgroundWork } from "@/tests/support/render-lesson";
import { buildNote } from "@/tests/support/seed-review";
import { createTestServices } from "@/tests/support/test-services";

// The real sheet's worklets enumerate React Native's exports, which loads native modules.
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/mock"));

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-11T12:00:00Z") }));

describe("notes", () => {
  async function openListWithNote(lessonId: string) {
    const services = createTestServices({ signedInAs: "free" });
    const note = buildNote(lessonId, `${lessonId}.screenshot`, "Check the total");
    putRecord(services.server.getLoginUser("free"), "note", randomUUID(), note);
    await launchApp(services);
    await pressLabels("Notes");
    return services;
  }

  test("a note on a relocked lesson is readable", async () => {
    await openListWithNote("rest-3");

    expect(screen.getByText("Check the total")).toBeOnTheScreen();
    expect(screen.getByLabelText(/Step 2 · Locked/)).toBeOnTheScreen();
  });

  test("undo restores a deleted note", async () => {
    await openListWithNote("basics-1");

    await pressLabels("Delete note", "Undo");

    expect(screen.getByText("Check the total")).toBeOnTheScreen();
  });

  test("a note opens its step", async () => {
    await openListWithNote("basics-1");

    await pressLabels("Testing basics · Step 2");

    expect(screen.getByText("The failed checkout")).toBeVisible();
  });

  test("a retry after a failed save stores the text", async () => {
    const services = await openListWithNote("basics-1");
    await pressLabels("Edit note");
    services.storage.isFull = true;
    await fireEventAsync.changeText(screen.getByDisplayValue("Check the total"), "Check the tax");
    await flushBackgroundWork();
    services.storage.isFull = false;

    await pressLabels("Try again");

    expect(screen.getByText("Check the tax")).toBeOnTheScreen();
  });
});

describe("search", () => {
  async function searchFor(query: string) {
    const services = await launchApp();
    await pressLabels("Search");
    await enterText("Search the lessons", query);
    return services;
  }

  async function solveLastTaskFromSearch() {
    const services = await searchFor("searches log");
    await fireEventAsync.press(screen.getAllByLabelText(/Step 8/)[0]!);
    await flushBackgroundWork();
    await enterText("Your answer", "grep");
    await pressLabels("Check", "Continue");
    return services;
  }

  test("a locked lesson is found by its title", async () => {
    await searchFor("double charge");

    expect(screen.getByLabelText(/^The double charge.*Locked/)).toBeOnTheScreen();
  });

  test("solving the last task after a jump leads to the first skipped task", async () => {
    await solveLastTaskFromSearch();

    expect(screen.getByText("Which basket is on the boundary?")).toBeVisible();
  });

  test("solving the last task after a jump leaves the lesson incomplete", async () => {
    const services = await solveLastTaskFromSearch();

    const user = services.server.getLoginUser("free");
    expect(getRecordData(user, "lessonProgress", "basics-1")?.completed).toBe(false);
  });
});
