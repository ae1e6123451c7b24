import type { Page } from "@playwright/test";

import { grantPlan } from "@/tests/e2e/support/accounts";
import { captureScreen } from "@/tests/e2e/support/capture-screen";
import { test } from "@/tests/e2e/support/fixtures";
import { fetchLesson, getButton, openLesson, openNextStep } from "@/tests/e2e/support/lessons";
import { fillFields } from "@/tests/e2e/support/practice";
import {
  expectText,
  loadExample,
  openPracticeRow,
  runScript,
  selectProtocol,
  sendRequest,
} from "@/tests/e2e/support/sandbox";

async function closeSheet(page: Page): Promise<void> {
  await getButton(page, "Close").click();
  await page.getByRole("dialog").waitFor({ state: "hidden" });
}

test("request builder", async ({ account, openDevice }) => {
  await grantPlan(account.email, "plus");
  const { page, goOffline } = await openDevice({ account });
  await openPracticeRow(page, /^API sandbox/);
  await getButton(page, "History").click();
  await captureScreen(page, "history-empty");
  await closeSheet(page);
  await getButton(page, "Examples").click();
  await captureScreen(page, "examples");
  await closeSheet(page);
  await loadExample(page, "Add to the basket");
  await sendRequest(page, "201 Created");
  await captureScreen(page, "rest");
  await fillFields(page, { "Request body": '{\n  "product_id": 104\n  "quantity": 2\n}' });
  await captureScreen(page, "syntax-error");
  await page.getByRole("tab", { name: /^Headers/ }).click();
  await getButton(page, "Remove Authorization").click();
  await sendRequest(page, "401 Unauthorized");
  await page.getByRole("tab", { name: /^Response headers/ }).click();
  await captureScreen(page, "headers");
  await getButton(page, "History").click();
  await captureScreen(page, "history");
  await closeSheet(page);
  await getButton(page, "Your sandbox").click();
  await captureScreen(page, "setup");
  await closeSheet(page);
  await getButton(page, "Schema").click();
  await getButton(page, /^GET \/v1\/products,/).click();
  await captureScreen(page, "schema");
  await closeSheet(page);

  for (const [protocol, status] of Object.entries({
    GraphQL: "200 OK",
    WS: '"subscribed"',
    SOAP: "200 OK",
    gRPC: "0 OK",
  })) {
    await selectProtocol(page, protocol);
    if (protocol === "WS") await captureScreen(page, "ws-request");
    await sendRequest(page, status);
    await captureScreen(page, protocol.toLowerCase());
  }
  await fillFields(page, { "Request message": '{"idd": 104}' });
  await sendRequest(page, "Not sent");
  await captureScreen(page, "grpc-refused");
  await goOffline();
  await sendRequest(page, "Needs connection");
  await captureScreen(page, "offline");
});

test("SQL console", async ({ device: { page } }) => {
  await page.getByRole("tab", { name: "Practice" }).click();
  await expectText(page, "SQL console");
  await captureScreen(page, "practice");
  await getButton(page, /^API sandbox/).click();
  await captureScreen(page, "locked");
  await getButton(page, "Back").click();
  await getButton(page, /^SQL console/).click();
  await runScript(page, "SELECT id, name, stock, price_cents\nFROM products;", "Camp lantern");
  await captureScreen(page, "sql-rows");
  await runScript(page, "SELECT comment, * FROM reviews;", "Show more");
  await captureScreen(page, "sql-long");
  await getButton(page, "Tables").click();
  await getButton(page, /^orders,/).click();
  await captureScreen(page, "sql-tables");
  await closeSheet(page);
  await getButton(page, /^Challenges/).click();
  await captureScreen(page, "challenges");
  await getButton(page, /^Empty shelves/).click();
  await getButton(page, "Show a hint").click();
  await runScript(page, "SELECT id, name\nFROM prodcts\nWHERE stock = 0;", "Problem on line 2");
  await captureScreen(page, "sql-error");
  await runScript(page, "SELECT name FROM products WHERE stock = 0;", "Challenge solved");
  await captureScreen(page, "challenge-solved");
});

test("lesson and mission", async ({ account, openDevice }) => {
  await grantPlan(account.email, "plus");
  const { page, restartApp } = await openDevice({ account });
  await openLesson(page, await fetchLesson(account, "rest-idempotency"));
  await openNextStep(page);
  await getButton(page, "Try it").nth(1).scrollIntoViewIfNeeded();
  await captureScreen(page, "lesson");
  await getButton(page, "Try it").nth(1).click();
  await captureScreen(page, "try-it-confirmation");
  await getButton(page, "Reset and try it").click();
  await expectText(page, "Your shop was reset");
  await captureScreen(page, "try-it");
  await restartApp();
  await openPracticeRow(page, /^The app that trusted the API/);
  await getButton(page, "Start testing").click();
  await expectText(page, "Mission on");
  await captureScreen(page, "mission");
  await getButton(page, /^Mission on/).click();
  await captureScreen(page, "mission-sheet");
});
