import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";
import { getLaunchOptions } from "./chromium";

const IMAGE_DIRECTORY = "assets/images";
const BURGUNDY = "#5D1D2E";
const CREAM = "#FBF1EC";

// markScale keeps the Android layers inside the adaptive icon's 66/108 safe circle.
const IMAGES = [
  {
    name: "icon",
    size: 1024,
    markScale: 0.68,
    color: CREAM,
    background: BURGUNDY,
  },
  {
    name: "favicon",
    size: 96,
    markScale: 0.8,
    color: CREAM,
    background: BURGUNDY,
  },
  { name: "adaptive-foreground", size: 1024, markScale: 0.48, color: CREAM },
  {
    name: "adaptive-monochrome",
    size: 1024,
    markScale: 0.48,
    color: "#000000",
  },
  { name: "splash-light", size: 1024, markScale: 0.8, color: BURGUNDY },
  { name: "splash-dark", size: 1024, markScale: 0.8, color: "#D4899B" },
];

async function renderIcons() {
  const markSvg = readFileSync(`${IMAGE_DIRECTORY}/mark.svg`, "utf8");
  const browser = await chromium.launch(getLaunchOptions());
  for (const {
    name,
    size,
    markScale,
    color,
    background = "transparent",
  } of IMAGES) {
    const page = await browser.newPage({
      viewport: { width: size, height: size },
    });
    await page.setContent(`<!doctype html><style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; color: ${color}; background: ${background} }
      svg { width: ${markScale * 100}% }
    </style>${markSvg}`);
    await page.screenshot({
      path: `${IMAGE_DIRECTORY}/${name}.png`,
      omitBackground: background === "transparent",
    });
  }
  await browser.close();
}

void renderIcons();
