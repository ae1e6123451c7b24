import type { Page, Route } from "@playwright/test";

import { grantPlan } from "@/tests/e2e/support/accounts";
import { captureScreen } from "@/tests/e2e/support/capture-screen";
import { openCareerFeature, RESUME, skipQuestions } from "@/tests/e2e/support/career";
import { test } from "@/tests/e2e/support/fixtures";
import { getButton } from "@/tests/e2e/support/lessons";
import { connectMicrophone, denyMicrophone } from "@/tests/e2e/support/microphone";

const ANSWER =
  "In my last job I worked in a shop for six years, and I enjoyed finding out why things went wrong. " +
  "I told my manager, I asked the team, and since then I have studied testing and built a portfolio.";
const COACHING = {
  id: "00000000-0000-4000-8000-000000000000",
  status: "ready",
  isReported: false,
  comments: [
    { quote: "Responsible for the tills", advice: "Did you ever trace a shortage? Say how." },
  ],
};

async function captureAtText(page: Page, text: string, stateName: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, stateName);
}

test("samples", async ({ device: { page } }) => {
  await page.getByRole("tab", { name: "Practice" }).click();
  await page.getByText("0 of 6 bugs found").first().waitFor();
  await captureAtText(page, "Comments on your own lines", "rows");
  await openCareerFeature(page, "Interview simulator");
  await captureAtText(page, "Feedback on an example answer", "interview-sample");
  await getButton(page, "Back").click();
  await openCareerFeature(page, "Resume review");
  await captureAtText(page, "The review of a made-up resume", "resume-sample");
  await getButton(page, "Unlock with Pro").click();
  await captureAtText(page, "Everything in Plus", "paywall");
});

test("interview", async ({ account, openDevice }) => {
  await grantPlan(account.email, "pro");
  const { page } = await openDevice({ account, prepareContext: connectMicrophone });
  await openCareerFeature(page, "Interview simulator");
  await getButton(page, "Start an interview").click();
  await captureAtText(page, "Your answer", "question");
  await getButton(page, "Record with your voice").click();
  await captureAtText(page, "Listening", "recording");
  await getButton(page, "Discard recording").click();
  await page.getByRole("textbox", { name: "Your answer" }).fill(ANSWER);
  await captureAtText(page, "Get feedback", "answer");
  await getButton(page, "Get feedback").click();
  await captureAtText(page, "What they listen for", "feedback");
  await captureAtText(page, "They may ask next", "feedback-end");
  await skipQuestions(page, 4);
  await getButton(page, "See results").click();
  await captureAtText(page, "Your answers", "results");
  await captureAtText(page, "Lessons to revisit", "results-end");
  await getButton(page, "Done").click();
  await captureAtText(page, "Your rounds", "interview");
});

test("loading and failures", async ({ account, openDevice }) => {
  await grantPlan(account.email, "pro");
  const { page, goOffline, goOnline } = await openDevice({
    account,
    prepareContext: denyMicrophone,
  });
  const pendingRoute = new Promise<Route>((resolve) => {
    void page.route("**/v1/career/resume", resolve, { times: 1 });
  });
  await openCareerFeature(page, "Resume review");
  await captureScreen(page, "loading");
  await (await pendingRoute).fulfill({ status: 404, json: { code: "not_found", message: "" } });
  await captureAtText(page, "This didn't load", "error");
  await getButton(page, "Back").click();
  await goOffline();
  await openCareerFeature(page, "Interview simulator");
  await captureAtText(page, "Glowbug can't be reached", "offline");

  await goOnline();
  await getButton(page, "Back").click();
  await openCareerFeature(page, "Interview simulator");
  await getButton(page, "Start an interview").click();
  await captureAtText(page, "Your answer", "no-microphone");
  await page.getByRole("textbox", { name: "Your answer" }).fill("logs, steps, risk, ".repeat(60));
  await goOffline();
  await getButton(page, "Get feedback").click();
  await captureAtText(page, "Your answer is saved", "answer-offline");
  await goOnline();
  await getButton(page, "Get feedback").click();
  await captureAtText(page, "Show the whole answer", "feedback-long-list");
});

test("resume", async ({ account, openDevice }) => {
  await grantPlan(account.email, "pro");
  const { page } = await openDevice({ account });
  await page.route("**/v1/career/resume/review", async (route) => {
    if (route.request().method() !== "PUT") return route.fallback();
    const response = await route.fetch();
    return route.fulfill({ response, json: { ...(await response.json()), coaching: COACHING } });
  });
  await openCareerFeature(page, "Resume review");
  await getButton(page, "Review my resume").click();
  await getButton(page, "Get my review").click();
  await captureAtText(page, "Paste your resume first.", "resume-form-empty");
  await page.getByRole("textbox", { name: "Resume" }).fill("Cashier");
  await getButton(page, "Get my review").click();
  await captureAtText(page, "20 words", "resume-form-short");
  await getButton(page, "Close").click();
  await captureAtText(page, "Discard this text?", "resume-discard");
  await getButton(page, "Cancel").click();
  await page.getByRole("textbox", { name: "Resume" }).fill(RESUME);
  await page.getByRole("textbox", { name: "Job ad" }).fill("You know SQL, Jira and test cases.");
  await captureAtText(page, "Get my review", "resume-form");
  await getButton(page, "Get my review").click();
  await captureAtText(page, "skills we found in the ad", "resume-review");
  await captureAtText(page, "In the ad: SQL", "resume-skills");
  await captureAtText(page, "Your resume is erased", "resume-end");

  let status = "pending";
  await page.route("**/v1/career/resume", async (route) => {
    const response = await route.fetch();
    const overview = await response.json();
    const review = { ...overview.review, coaching: { ...COACHING, status } };
    return route.fulfill({ response, json: { ...overview, review } });
  });
  await getButton(page, "Back").click();
  await openCareerFeature(page, "Resume review");
  await captureAtText(page, "The AI coach is reading", "coaching-pending");
  status = "failed";
  await captureAtText(page, "The AI coach has no comments", "coaching-failed");
});
