import { expect, type Locator, type Page } from "@playwright/test";

import { getDocumentKey } from "@/lib/content/document-kinds";
import type { Lesson } from "@/lib/content/types";
import { isTaskStep, isTheoryStep, type TheoryStep } from "@/lib/lesson/steps";
import { getSolution } from "@/lib/tasks/check-answer";
import type { Answer, Task } from "@/lib/tasks/types";
import type { TestAccount } from "@/tests/e2e/support/accounts";
import { buildWrongAnswer } from "@/tests/support/wrong-answer";

export interface CourseLesson extends Lesson {
  courseTitle: string;
  theorySteps: TheoryStep[];
  tasks: Task[];
}

/** Fetches a published lesson, answers included. The account's plan must open it. */
export async function fetchLesson({ api }: TestAccount, id: string): Promise<CourseLesson> {
  const { data: catalog } = await api.GET("/v1/content/catalog");
  const { data: lesson, error } = await api.GET("/v1/content/documents/{kind}/{id}", {
    params: { path: { kind: "lesson", id } },
  });
  if (lesson?.kind !== "lesson") throw new Error(`Fetching ${id} failed: ${JSON.stringify(error)}`);
  return {
    ...lesson,
    courseTitle: catalog?.courses.find((course) => course.id === lesson.courseId)?.title ?? "",
    theorySteps: lesson.steps.filter(isTheoryStep),
    tasks: lesson.steps.filter(isTaskStep).map((step) => step.task),
  };
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export async function waitForDownload(page: Page, lesson: Lesson): Promise<void> {
  await page.waitForFunction(
    (keySuffix) => Object.keys(localStorage).some((key) => key.endsWith(keySuffix)),
    getDocumentKey(lesson),
  );
}

/** Opens the lesson's course from Home. */
export async function openCourse(page: Page, lesson: CourseLesson): Promise<void> {
  await page.getByRole("button", { name: createPrefixPattern(lesson.courseTitle) }).click();
}

/** Opens a lesson from Home. */
export async function openLesson(page: Page, lesson: CourseLesson): Promise<void> {
  await openCourse(page, lesson);
  await page.getByRole("button", { name: lesson.title }).click();
}

/** Scrolls to the end of the current theory step and opens the next step. */
export async function openNextStep(page: Page): Promise<void> {
  await page
    .getByText(/night shift$/i)
    .filter({ visible: true })
    .first()
    .evaluate((briefHeading) => {
      for (let element = briefHeading.parentElement; element; element = element.parentElement) {
        if (getComputedStyle(element).overflowY === "auto")
          element.scrollTop = element.scrollHeight;
      }
    });
  await getButton(page, "Continue").click();
}

/** Matches an accessible name that is the text of `markdown`, alone or before a comma. */
function createPrefixPattern(markdown: string): RegExp {
  const text = markdown.replace(/\[(.+?)\]\(term:.+?\)/g, "$1").replace(/\*\*|`/g, "");
  return new RegExp(`^${text.replace(/[^\w\s]/g, (character) => `\\${character}`)}(,|$)`);
}

/** Enters `answer`, from `startIndex` on, without checking it. */
export async function enterAnswer(
  page: Page,
  task: Task,
  answer: Answer,
  startIndex = 0,
): Promise<void> {
  async function tapPart(role: "radio" | "checkbox" | "button", text = ""): Promise<void> {
    await page
      .getByRole(role, { name: createPrefixPattern(text) })
      .last()
      .click();
  }

  for (const [index, value] of [...answer.entries()].slice(startIndex)) {
    const hasId = ({ id }: { id: string }) => id === value;
    if (task.type === "single") await tapPart("radio", task.options.find(hasId)?.text);
    else if (task.type === "multi") await tapPart("checkbox", task.options.find(hasId)?.text);
    else if (task.type === "order") await tapPart("button", task.items.find(hasId)?.text);
    else if (task.type === "match") await tapPart("button", task.pairs.find(hasId)?.right);
    else await page.getByRole("textbox").nth(index).fill(value);
  }
}

export async function submitAnswer(page: Page, task: Task, answer: Answer): Promise<void> {
  await enterAnswer(page, task, answer);
  await getButton(page, "Check").click();
}

async function leaveTask(page: Page): Promise<void> {
  await page.getByRole("button", { name: /^(Continue|Finish)$/ }).click();
}

/** Answers each of `tasks` correctly, starting at the task on screen. */
export async function solveTasks(page: Page, tasks: Task[]): Promise<void> {
  for (const task of tasks) {
    await submitAnswer(page, task, getSolution(task));
    await leaveTask(page);
  }
}

/** Takes an open, unstarted lesson to its first task of `type`, and returns that task. */
export async function skipToTask<Type extends Task["type"]>(
  page: Page,
  { id, tasks }: CourseLesson,
  type: Type,
): Promise<Extract<Task, { type: Type }>> {
  const index = tasks.findIndex((task) => task.type === type);
  if (index < 0) throw new Error(`Lesson ${id} has no task of type ${type}`);
  await getButton(page, "Skip to the tasks").click();
  await solveTasks(page, tasks.slice(0, index));
  return tasks[index] as Extract<Task, { type: Type }>;
}

/** Plays an open, unstarted lesson to its summary, failing its first `missedCount` tasks. */
export async function solveLesson(
  page: Page,
  lesson: CourseLesson,
  missedCount = 0,
): Promise<void> {
  await getButton(page, "Skip to the tasks").click();
  for (const task of lesson.tasks.slice(0, missedCount)) {
    await submitAnswer(page, task, buildWrongAnswer(task));
    await getButton(page, "See solution").click();
    await leaveTask(page);
  }
  await solveTasks(page, lesson.tasks.slice(missedCount));
  await expect(page.getByRole("heading", { name: lesson.resolution.title })).toBeVisible();
}
