import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { type Page, test } from "@playwright/test";
import type { TextProps } from "react-native";

import { REPOSITORY_ROOT } from "@/scripts/repository";

const MAX_SCREENSHOT_COUNT = 8;

/** The part of a React fiber that holds the props which react-native-web does not render. */
interface Fiber {
  memoizedProps: Pick<TextProps, "allowFontScaling" | "maxFontSizeMultiplier"> | null;
  return: Fiber | null;
}

function readTextScale(): number {
  const value = process.env.SCREENSHOT_TEXT_SCALE ?? "1";
  const textScale = Number(value);
  if (!(textScale >= 1)) {
    throw new Error(`SCREENSHOT_TEXT_SCALE must be a number of at least 1, got "${value}".`);
  }
  return textScale;
}

/** Runs in the page. Scales text as a phone's font scale does; returns a function that undoes it. */
function scaleText(textScale: number): () => void {
  function getScale(element: HTMLElement): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"));
    for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return Math.min(textScale, props.maxFontSizeMultiplier);
    }
    return textScale;
  }

  // react-native-web sets `dir` on a root Text and renders a nested Text as a span.
  const elements = document.querySelectorAll<HTMLElement>(
    "body [dir], [dir] span, input, textarea",
  );
  // Every size is read before any is written, because nested text inherits its size.
  const animations = [...elements]
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = getScale(element);
      const keyframe = {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: lineHeight === "normal" ? lineHeight : `calc(${lineHeight} * ${scale})`,
      };
      return { element, keyframe };
    })
    // A filled animation overrides the styles without changing the attributes that React owns.
    .map(({ element, keyframe }) => element.animate(keyframe, { fill: "forwards" }));
  return () => animations.forEach((animation) => animation.cancel());
}

/** Takes screenshots until two in a row are equal. A looping animation yields its latest frame. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let previous = await page.screenshot({ animations: "disabled" });
  for (let count = 1; count < MAX_SCREENSHOT_COUNT; count += 1) {
    const current = await page.screenshot({ animations: "disabled" });
    if (current.equals(previous)) break;
    previous = current;
  }
  return previous;
}

async function takeScaledScreenshot(page: Page, textScale: number): Promise<Buffer> {
  // Text that mounts after the scaling would keep its size.
  await takeStableScreenshot(page);
  const restoreText = await page.evaluateHandle(scaleText, textScale);
  const screenshot = await takeStableScreenshot(page);
  await restoreText.evaluate((restore) => restore());
  return screenshot;
}

/**
 * Saves `screenshots/<width>/<feature>/<stateName>-<theme>.png` for both themes. With
 * SCREENSHOT_TEXT_SCALE=2, the directory is `<width>-text2x`.
 */
export async function captureScreen(page: Page, stateName: string): Promise<void> {
  const { file, project } = test.info();
  const textScale = readTextScale();
  const sizeName = textScale === 1 ? project.name : `${project.name}-text${textScale}x`;
  const featureName = path.basename(file, ".capture.ts");
  const outputDirectory = path.join(REPOSITORY_ROOT, "screenshots", sizeName, featureName);
  await mkdir(outputDirectory, { recursive: true });

  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    const screenshot =
      textScale === 1
        ? await takeStableScreenshot(page)
        : await takeScaledScreenshot(page, textScale);
    await writeFile(path.join(outputDirectory, `${stateName}-${colorScheme}.png`), screenshot);
  }
}
