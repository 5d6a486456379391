import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./scripts/chromium";

const HOST = "127.0.0.1:4317";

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
    { name: "bench", testDir: "bench", testMatch: "ui-bench.ts", timeout: 0 },
    {
      name: "screenshots",
      testDir: "scripts",
      testMatch: "capture-screenshots.ts",
    },
  ],
  webServer: {
    command: `serve dev/dist --single --no-request-logging --no-clipboard --listen tcp://${HOST}`,
    url: `http://${HOST}`,
    env: { NO_UPDATE_CHECK: "1" },
    reuseExistingServer: !process.env.CI,
  },
});
