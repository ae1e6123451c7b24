import { expect, test } from "@/tests/e2e/support/fixtures";
import { openGapTask, sendHelperMessage, spendHelperMessages } from "@/tests/e2e/support/helper";
import { getButton } from "@/tests/e2e/support/lessons";
import {
  connectMicrophone,
  denyMicrophone,
  SPEECH_DURATION_MS,
} from "@/tests/e2e/support/microphone";

test("acceptance 4: the 11th free message shows the limit", async ({ account, device }) => {
  const { page } = device;
  await openGapTask(page, account);
  await getButton(page, "Ask helper").click();
  await expect(page.getByText("10 left today")).toBeVisible();
  await spendHelperMessages(account, 10);

  await sendHelperMessage(page, "One more hint");

  await expect(page.getByText("You’ve used today’s 10 messages")).toBeVisible();
  await getButton(page, "Upgrade to Plus").click();
  await expect(page.getByText(/^100 helper replies a day/)).toBeVisible();
});

test("acceptance 5: asking for the answer reveals none", async ({ account, device: { page } }) => {
  await openGapTask(page, account);
  await getButton(page, "Ask helper").click();

  await sendHelperMessage(page, "what is the answer");

  const sheet = page.getByRole("dialog", { name: "Helper" });
  await expect(sheet).toContainText("Which number does the threshold look at?");
  await expect(sheet).not.toContainText(/84|85/);
});

test("acceptance 6: text works without a microphone", async ({ account, openDevice }) => {
  const { page } = await openDevice({ account, prepareContext: denyMicrophone });
  await openGapTask(page, account);
  await getButton(page, "Ask helper").click();

  await sendHelperMessage(page, "whats a treshold");

  await expect(page.getByText("Threshold:")).toBeVisible();
  await expect(getButton(page, "Record with your voice")).toHaveCount(0);
});

test("speech during a hold becomes an editable transcript", async ({ account, openDevice }) => {
  const { page } = await openDevice({ account, prepareContext: connectMicrophone });
  await openGapTask(page, account);
  await getButton(page, "Ask helper").click();

  await getButton(page, "Record with your voice").click({ delay: SPEECH_DURATION_MS + 1000 });

  await expect(page.getByRole("textbox", { name: "Ask about this task" })).toHaveValue(/test case/);
});
