import { expect, test as baseTest } from "@playwright/test";
import { AppDriver } from "./app-driver";

export { expect };

/** Every test that uses app also fails on a console error or an uncaught exception. */
export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page }, provideFixture) {
    const errorMessages: string[] = [];
    page.on("pageerror", (error) => errorMessages.push(error.message));
    page.on("console", (message) => {
      // Chromium requests the favicon again on each navigation, which fails while offline.
      if (message.location().url.endsWith("/favicon.ico")) return;
      if (message.type() === "error") errorMessages.push(message.text());
    });
    await provideFixture(new AppDriver(page));
    expect(errorMessages).toEqual([]);
  },
});
