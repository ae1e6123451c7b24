import type { Page } from "@playwright/test";
import { execFileSync } from "node:child_process";

import { buildCommand } from "@/lib/sandbox/commands";
import { parseRequestText } from "@/lib/sandbox/request-text";
import { grantPlan } from "@/tests/e2e/support/accounts";
import { getApiUrl } from "@/tests/e2e/support/environment";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { fetchLesson, getButton, openLesson, openNextStep } from "@/tests/e2e/support/lessons";
import { decideRetest, fillFields } from "@/tests/e2e/support/practice";
import {
  expectText,
  loadExample,
  openPracticeRow,
  runScript,
  selectProtocol,
  sendRequest,
} from "@/tests/e2e/support/sandbox";

async function reportBug(page: Page, fields: Record<string, string>): Promise<void> {
  await getButton(page, /^Report a bug/).click();
  await fillFields(page, fields);
  await page.getByRole("radio", { name: "High" }).click();
  await getButton(page, "Send report").click();
  await expectText(page, "Bug confirmed");
  await getButton(page, "Retest the fix").click();
  await getButton(page, "Repeat the steps").click();
}

test("an order placed over REST shows in the other four protocols", async ({
  account,
  openDevice,
}) => {
  await grantPlan(account.email, "plus");
  const { page } = await openDevice({ account });
  await openPracticeRow(page, /^API sandbox/);
  await selectProtocol(page, "WS");
  await sendRequest(page, '"subscribed"');

  await selectProtocol(page, "REST");
  await loadExample(page, "Place an order");
  await sendRequest(page, "201 Created");

  await selectProtocol(page, "WS");
  await expectText(page, '"order.updated"');
  await selectProtocol(page, "GraphQL");
  await fillFields(page, { "GraphQL query": "{ product(id: 104) { stock } }" });
  await sendRequest(page, '"stock": 24');
  await selectProtocol(page, "gRPC");
  await sendRequest(page, '"stock": 24');
  await selectProtocol(page, "SOAP");
  await sendRequest(page, "Stock>24<");
});

test("an API defect is reported, confirmed and retested", async ({ account, openDevice }) => {
  await grantPlan(account.email, "plus");
  const { page } = await openDevice({ account });
  await openPracticeRow(page, /^The app that trusted the API/);
  await getButton(page, "Start testing").click();
  await loadExample(page, "Add to the basket");
  await fillFields(page, { "Request body": '{"product_id": 115, "quantity": 2}' });
  await sendRequest(page, "200 OK");

  await reportBug(page, {
    Title: "Adding more than the stock gets 200",
    Steps: "1. POST /v1/basket/items with product 115 and quantity 2",
    "Expected result": "409, because only one is in stock",
    "Actual result": "200 OK with insufficient_stock in the body",
  });
  await sendRequest(page, "409 Conflict");

  await decideRetest(page, "Verify fix", "Fix verified");
});

test("a data defect is reported, reopened and verified", async ({ device: { page } }) => {
  const script =
    "SELECT order_id FROM payments WHERE status = 'captured' GROUP BY order_id HAVING COUNT(*) > 1";
  await openPracticeRow(page, /^The audit before the sale/);
  await getButton(page, "Start testing").click();
  await runScript(page, script, "2 rows");

  await reportBug(page, {
    Title: "Orders 5608 and 5618 were paid twice",
    Steps: `1. Run ${script}`,
    "Expected result": "Each order is charged once",
    "Actual result": "Both orders have two captured payments",
  });
  await runScript(page, script, "1 row");
  await decideRetest(page, "Reopen", "Good catch");

  await getButton(page, "Repeat the steps").click();
  await runScript(page, script, "No rows");
  await decideRetest(page, "Verify fix", "Fix verified");
});

test("Try it answers as the lesson shows while a scenario is active", async ({
  account,
  openDevice,
}) => {
  await grantPlan(account.email, "plus");
  await account.api.PUT("/v1/sandbox/scenario", { body: { scenarioId: "rest-api" } });
  const { page } = await openDevice({ account });
  await openLesson(page, await fetchLesson(account, "rest-idempotency"));
  await openNextStep(page);

  await getButton(page, "Try it").nth(1).click();
  await getButton(page, "Reset and try it").click();
  await getButton(page, "Send").click();

  await expectText(page, '"quantity": 4');
  expect((await account.api.GET("/v1/sandbox")).data?.scenarioId).toBeNull();
});

test("a copied curl command delivers the learner's text unchanged", async ({ account }) => {
  const comment = 'It\'s "$HOME" `echo a` $(echo b) \\ !! ; & | é\nline 2';
  await grantPlan(account.email, "plus");
  const { data: access } = await account.api.GET("/v1/sandbox");
  const text = `POST /v1/products/135/reviews\n\n${JSON.stringify({ rating: 5, comment })}`;
  const command = buildCommand(parseRequestText("rest", text), { ...access!, apiUrl: getApiUrl() });

  const output = execFileSync("sh", ["-c", command], { encoding: "utf8", stdio: "pipe" });

  expect(JSON.parse(output.slice(output.indexOf("\r\n\r\n")))).toMatchObject({ comment });
});
