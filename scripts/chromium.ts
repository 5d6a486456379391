import type { LaunchOptions } from "@playwright/test";
import which from "which";

/** Playwright uses the machine's Chromium, from CHROMIUM_PATH or PATH, and downloads no browser. */
export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? which.sync("chromium", { nothrow: true });
  if (!executablePath)
    throw new Error(
      "chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.",
    );
  return { executablePath };
}
