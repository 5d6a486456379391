import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./scripts/chromium";

const HOST = "127.0.0.1:4317";

export const BASELINE_HOST = "127.0.0.1:4318";
const baselineDirectory = process.env.BENCH_BASELINE_DIRECTORY;

function configureServer(directory: string, host: string) {
  return {
    command: `serve "${directory}" --single --no-request-logging --no-clipboard --listen tcp://${host}`,
    url: `http://${host}`,
    env: { NO_UPDATE_CHECK: "1" },
    reuseExistingServer: !process.env.CI,
  };
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: `http://${HOST}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testDir: "e2e" },
    {
      name: "bench",
      testDir: "bench",
      testMatch: ["ui-bench.ts", "transfer-bench.ts"],
      timeout: 0,
    },
    {
      name: "screenshots",
      testDir: "scripts",
      testMatch: "capture-screenshots.ts",
    },
  ],
  webServer: [
    configureServer("dev/dist", HOST),
    ...(baselineDirectory
      ? [configureServer(baselineDirectory, BASELINE_HOST)]
      : []),
  ],
});
