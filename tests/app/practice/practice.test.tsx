import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { pressBackButton, testOnAndroid } from "@/tests/support/back-button";
import { enterText, launchApp, pressLabels } from "@/tests/support/drive-app";
import { flushBackgroundWork } from "@/tests/support/render-lesson";
import { pressTexts } from "@/tests/support/task-actions";
import { interceptNextReply } from "@/tests/support/test-device";
import { createTestServices } from "@/tests/support/test-services";

const TEST_CASE = {
  id: "case-1",
  scenarioId: "coupons",
  requirementId: "coupons.minimum",
  title: "Coupon at the minimum",
  preconditions: "",
  steps: "Apply NIGHT10 at $50.00",
  expected: "$10.00 off",
  status: "not_run",
} as const;

beforeEach(() => jest.useFakeTimers());

async function chooseOption(name: string): Promise<void> {
  await pressTexts(name);
  await flushBackgroundWork();
}

async function openScenario(services = createTestServices({ signedInAs: "free" })) {
  await launchApp(services);
  await pressLabels("Practice");
  await pressLabels("Open mission");
  return services;
}

async function openReportForm(services?: ReturnType<typeof createTestServices>) {
  const usedServices = await openScenario(services);
  await chooseOption("Reports");
  await pressLabels("Report a bug");
  return usedServices;
}

async function sendReport(title: string): Promise<void> {
  await enterText("Title", title);
  await enterText("Steps", "Apply NIGHT10");
  await enterText("Expected result", "A discount");
  await enterText("Actual result", "<b>No</b> **discount**");
  await chooseOption("Low");
  await pressLabels("Send report");
}

function createServicesWithTestCase() {
  const services = createTestServices({ signedInAs: "free" });
  services.server.getLoginUser("free").testCases.set(TEST_CASE.id, TEST_CASE);
  return services;
}

test("a hint appears on request", async () => {
  await openScenario();

  await pressLabels("Give me a hint");

  expect(screen.getByText(/smallest subtotal/)).toBeOnTheScreen();
});

test("the inspector shows the shop's console messages", async () => {
  await openScenario();
  await pressLabels("Start testing");
  const message = JSON.stringify({ type: "console", level: "error", text: "RangeError" });

  await fireEventAsync(screen.getByLabelText("Moonbasket"), "message", message);
  await pressTexts("Inspector");
  await chooseOption("Console");

  expect(screen.getByText("RangeError")).toBeOnTheScreen();
});

testOnAndroid("the back button opens the storefront's previous page", async () => {
  await openScenario();
  await pressLabels("Start testing");
  await fireEventAsync(screen.getByLabelText("Moonbasket"), "historyChange", true);

  await pressBackButton();

  expect(screen.getByLabelText("Moonbasket")).toHaveAccessibilityValue({ now: 1 });
});

test("the shop needs a connection", async () => {
  const services = await openScenario();

  act(() => services.setOnline(false));
  await pressLabels("Start testing");

  expect(screen.getByText("Needs connection")).toBeOnTheScreen();
});

test("a confirmed report gets its severity compared with a reason", async () => {
  await openReportForm();

  await sendReport("Coupon refused at $50");

  expect(screen.getByText(/raise it to Medium. It happens at one exact/)).toBeOnTheScreen();
});

test("a missing severity is named beside the field and above the button", async () => {
  await openReportForm();
  for (const label of ["Title", "Steps", "Expected result", "Actual result"]) {
    await enterText(label, "Coupon");
  }

  await pressLabels("Send report");

  expect(screen.getAllByText("Choose a severity.")).toHaveLength(2);
});

test("markup in a report stays text", async () => {
  await openReportForm();

  await sendReport("Coupon refused at $50");

  expect(screen.getByText("<b>No</b> **discount**")).toBeOnTheScreen();
});

test("an unmatched report is confirmed after an edit", async () => {
  await openReportForm();
  await sendReport("Coupon refused");

  await pressLabels("Edit report");
  await enterText("Title", "Coupon refused at $50");
  await pressLabels("Send again");

  expect(screen.getByText("Bug confirmed")).toBeOnTheScreen();
});

test("a report that could not be sent offline is still there after a restart", async () => {
  const services = await openReportForm();
  act(() => services.setOnline(false));
  await sendReport("Coupon refused at $50");

  await screen.unmountAsync();
  await openReportForm(services);

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Coupon refused at $50");
});

test("a sent report leaves no draft", async () => {
  await openReportForm();
  await sendReport("Coupon refused at $50");

  await pressLabels("Close");
  await pressLabels("Report a bug");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
});

test("a report that is sent while its form closes leaves no draft", async () => {
  const services = await openReportForm();
  interceptNextReply(services, () => new Promise((resolve) => setTimeout(resolve, 5000)));
  await sendReport("Coupon refused at $50");

  await pressLabels("Close");
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await pressLabels("Report a bug");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
});

test("a test case from another device appears on return to the foreground", async () => {
  const services = await openScenario();
  await chooseOption("Test cases");
  services.server.getLoginUser("free").testCases.set(TEST_CASE.id, TEST_CASE);

  act(() => services.enterForeground());
  await flushBackgroundWork();

  expect(screen.getByText(TEST_CASE.title)).toBeOnTheScreen();
});

test("a failed test case starts a report with its steps", async () => {
  await openScenario(createServicesWithTestCase());
  await chooseOption("Test cases");
  await pressLabels(/^Coupon at the minimum/);

  await pressLabels("Failed");

  expect(screen.getByLabelText("Steps")).toHaveDisplayValue("Apply NIGHT10 at $50.00");
});

test("a new test case shows the boundary that the set misses", async () => {
  await openScenario();
  await chooseOption("Test cases");
  await pressLabels("Write a test case");

  await chooseOption("Coupon minimum");
  await enterText("Title", TEST_CASE.title);
  await enterText("Steps", TEST_CASE.steps);
  await enterText("Expected result", TEST_CASE.expected);
  await pressLabels("Save test case");

  expect(screen.getByLabelText(/misses 1 boundary, \$49.99/)).toBeOnTheScreen();
});

test("the portfolio is shared as a document", async () => {
  const services = await launchApp(createServicesWithTestCase());
  await pressLabels("Profile");
  await pressLabels(/^Portfolio/);

  await pressLabels("Share as a PDF");

  expect(services.sharing.shareDocument).toHaveBeenCalledWith({
    name: "Testing portfolio",
    html: "<h1>Testing portfolio</h1>",
  });
});
