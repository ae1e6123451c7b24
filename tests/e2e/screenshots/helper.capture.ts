import type { Page, Route } from "@playwright/test";

import { captureScreen } from "@/tests/e2e/support/capture-screen";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { openGapTask, sendHelperMessage, spendHelperMessages } from "@/tests/e2e/support/helper";
import { getButton, submitAnswer } from "@/tests/e2e/support/lessons";
import {
  connectMicrophone,
  denyMicrophone,
  SPEECH_DURATION_MS,
} from "@/tests/e2e/support/microphone";
import { buildWrongAnswer } from "@/tests/support/wrong-answer";

const CONVERSATION_URL = "**/v1/helper/conversations/*";
const MESSAGES_URL = `${CONVERSATION_URL}/messages`;

async function captureWhenShown(page: Page, text: string, stateName: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, stateName);
}

test("conversation", async ({ account, openDevice }) => {
  const { page } = await openDevice({ account, prepareContext: connectMicrophone });
  const task = await openGapTask(page, account);
  await captureScreen(page, "task");
  await submitAnswer(page, task, buildWrongAnswer(task));
  await captureWhenShown(page, "Ask helper", "wrong-answer");
  await getButton(page, "Ask helper").click();
  await captureWhenShown(page, "Stuck?", "empty");
  await getButton(page, "Why is my answer wrong?").click();
  await captureWhenShown(page, "9 left today", "mistake");
  await sendHelperMessage(page, "does at least 10 include 10?");
  await captureWhenShown(page, "8 left today", "passage");
  await page
    .getByRole("link", { name: /^From:/ })
    .last()
    .click();
  await captureWhenShown(page, "Back to the helper", "source");
  await getButton(page, "Back to the helper").click();

  await getButton(page, "Record with your voice").click();
  await captureWhenShown(page, "0:01", "recording");
  await page.waitForTimeout(SPEECH_DURATION_MS);
  await getButton(page, "Stop recording").click();
  await captureWhenShown(page, "Writing it down", "transcribing");
  await getButton(page, "Send").click({ timeout: 20_000 });
  await captureWhenShown(page, "7 left today", "definitions");
  await getButton(page, "Report this reply").last().click();
  await captureWhenShown(page, "Send report", "report");
});

test("consent and failures", async ({ account, openDevice }) => {
  const { page, goOffline, goOnline } = await openDevice({
    account,
    prepareContext: denyMicrophone,
  });
  await page.route("**/v1/language-model{,/consent}", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), isAvailable: true } });
  });
  await openGapTask(page, account);
  await goOffline();
  await getButton(page, "Ask helper").click();
  await captureWhenShown(page, "Needs connection", "offline");
  await goOnline();
  await captureWhenShown(page, "Use AI for replies?", "consent");
  await getButton(page, "Allow AI replies").click();

  const heldRoute = new Promise<Route>(
    (resolve) => void page.route(MESSAGES_URL, resolve, { times: 1 }),
  );
  await sendHelperMessage(page, "What is the weather in Paris?");
  await captureWhenShown(page, "Thinking", "thinking");
  await (await heldRoute).abort();
  await captureWhenShown(page, "No reply yet", "send-failed");
  await spendHelperMessages(account, 9);
  await getButton(page, "Send").click();
  await captureWhenShown(page, "Upgrade to Plus", "limit");
  await getButton(page, "Upgrade to Plus").click();
  await captureWhenShown(page, "100 AI helper messages", "paywall");
});

test("loading and a failed load", async ({ account, device: { page } }) => {
  await openGapTask(page, account);
  const heldRoute = new Promise<Route>((resolve) => void page.route(CONVERSATION_URL, resolve));
  await getButton(page, "Ask helper").click();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "loading");

  const reply = { status: 500, headers: { "Access-Control-Allow-Origin": "*" } };
  await page.route(CONVERSATION_URL, (route) => route.fulfill(reply));
  await (await heldRoute).fulfill(reply);
  await captureWhenShown(page, "Try again", "load-failed");
});
