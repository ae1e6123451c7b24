import type { Page } from "@playwright/test";

import { waitForSuccess } from "@/scripts/child-processes";
import { startPython } from "@/scripts/dev-server";
import type { TestAccount } from "@/tests/e2e/support/accounts";
import { getDatabaseUrl } from "@/tests/e2e/support/environment";
import { getButton } from "@/tests/e2e/support/lessons";
import { openReviewTab } from "@/tests/e2e/support/review";

export async function openReviewRow(page: Page, name: RegExp): Promise<void> {
  await openReviewTab(page);
  await page.getByRole("button", { name }).click();
}

export async function selectFirstCourse(page: Page): Promise<void> {
  await openReviewRow(page, /^Mock exam/);
  await page
    .getByRole("button", { name: /^Manual testing from zero, (Not taken|Best|Continue)/ })
    .click();
}

export async function answerQuestions(page: Page, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await page.getByRole("radio").first().click();
    await page.getByRole("radio", { checked: true }).waitFor();
    await getButton(page, "Next").click();
  }
}

/** The server's copy of the account's exam records and their answers. */
export async function pullExamRecords({ api }: TestAccount) {
  const records = (await api.GET("/v1/sync/pull")).data?.records ?? [];
  return {
    exams: records.filter((record) => record.type === "exam"),
    answers: records
      .filter((record) => record.type === "examAnswers")
      .flatMap((record) => Object.values(record.data.byQuestionId)),
  };
}

/** Has the effect of `minutes` passing on the server, whose clock a test cannot move. */
export async function backdateRunningExam(account: TestAccount, minutes: number): Promise<void> {
  const { exams } = await pullExamRecords(account);
  const exam = exams.find(({ data }) => data.status === "running");
  if (!exam) throw new Error(`${account.email} has no running exam`);
  await waitForSuccess(
    startPython(["-m", "dev.backdate_exam", exam.key, String(minutes)], {
      env: { DATABASE_URL: getDatabaseUrl() },
      stdio: ["ignore", "ignore", "inherit"],
    }),
  );
}
