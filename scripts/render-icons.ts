/** Renders the icons, the splash image and the widgets' mascot in assets/ from assets/mascot.svg. */
import { readFileSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";

import { gradients } from "../theme.config";
import { getChromiumOptions } from "./chromium";
import { REPOSITORY_ROOT } from "./repository";

const ASSETS_DIRECTORY = path.join(REPOSITORY_ROOT, "assets");
const DEFAULT_IMAGE_SIZE = 1024;
const HERO_GRADIENT = `linear-gradient(150deg, ${gradients.card.join(", ")})`;

// Android tints a themed icon by its alpha channel, so the mascot is reduced to a luminance mask.
const MONOCHROME_STYLE = `
  [fill="url(#glow)"] { display: none }
  ellipse { fill: #fff; opacity: 1; stroke: #000; stroke-width: 7; paint-order: stroke }
  path { stroke: #000; stroke-opacity: 1 }
  [stroke="#818CF8"] { stroke: #fff }
  circle[fill="#fff"] { fill: #000 }
  circle[fill="#fff"][r="2"] { display: none }
  circle[fill="#FBBF24"], circle[fill="#1E1B4B"] { fill: #fff }
`;

type ImageDefinition = {
  fileName: string;
  /** The mascot's width as a fraction of the image's. */
  mascotScale: number;
  background?: string;
  isMonochrome?: boolean;
  size?: number;
};

// Android guarantees only a central circle, 61% of the canvas wide, of an adaptive icon.
const IMAGES: ImageDefinition[] = [
  { fileName: "icon.png", mascotScale: 0.86, background: HERO_GRADIENT },
  { fileName: "adaptive-icon-background.png", mascotScale: 0, background: HERO_GRADIENT },
  { fileName: "adaptive-icon-foreground.png", mascotScale: 0.6 },
  { fileName: "adaptive-icon-monochrome.png", mascotScale: 0.6, isMonochrome: true },
  { fileName: "splash.png", mascotScale: 0.9 },
  { fileName: "notification-icon.png", mascotScale: 1, isMonochrome: true, size: 96 },
  { fileName: "widget-mascot.png", mascotScale: 1, size: 180 },
];

function buildHtml(mascotSvg: string, image: ImageDefinition): string {
  const monochromeSvg = mascotSvg.replace("<defs>", `<style>${MONOCHROME_STYLE}</style><defs>`);
  const mascotStyle = image.isMonochrome
    ? `background: #fff; mask: url(data:image/svg+xml;base64,${btoa(monochromeSvg)}) 0 0 / cover luminance`
    : `background: url(data:image/svg+xml;base64,${btoa(mascotSvg)}) 0 0 / cover`;
  // The glow pads the bottom of the SVG, so the body is centered by a small downward offset.
  return `
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${image.background ?? "none"}">
      <div style="width: ${image.mascotScale * 100}vw; aspect-ratio: 1; translate: 0 3%; ${mascotStyle}"></div>
    </body>`;
}

async function renderImages(): Promise<void> {
  const mascotSvg = readFileSync(path.join(ASSETS_DIRECTORY, "mascot.svg"), "utf8");
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage();
  for (const image of IMAGES) {
    const { size = DEFAULT_IMAGE_SIZE } = image;
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(buildHtml(mascotSvg, image));
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, image.fileName),
      omitBackground: !image.background,
    });
  }
  await browser.close();
}

void renderImages();
