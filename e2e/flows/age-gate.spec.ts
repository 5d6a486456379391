import { readdirSync } from "node:fs";
import { expect, test } from "../helpers/fixtures";

const routePaths = readdirSync("src/app", { recursive: true })
  .filter(
    (fileName) => fileName.endsWith(".tsx") && !fileName.includes("_layout"),
  )
  .map((fileName) =>
    `/${fileName}`
      .replaceAll("\\", "/")
      .replace(/\(\w+\)\/|(index)?\.tsx$/g, "")
      .replace("[id]", "1"),
  );

test("no deep link bypasses the age gate", async ({ app, page }) => {
  expect(routePaths).toContain("/entries/1/edit");
  for (const path of [...routePaths, "/_sitemap", "/unknown/path"]) {
    await page.goto(path);
    await expect(
      app.getButton("I am of legal drinking age"),
      path,
    ).toBeVisible();
  }
});

test("Exit shows a closing message and stores no confirmation", async ({
  app,
  page,
}) => {
  await page.goto("/");
  await app.tapButton("Exit");
  await app.expectTexts("Goodbye for now");
  await expect(page.getByRole("main").getByRole("button")).toHaveCount(0);
  await page.reload();
  await expect(app.getButton("I am of legal drinking age")).toBeVisible();
});

test("Welcome shows until its choice is stored", async ({ app, page }) => {
  await page.goto("/");
  await app.tapButton("I am of legal drinking age");
  await app.expectTexts("Welcome");
  await page.goto("/");
  await app.tapButton("Start empty");
  await app.expectTexts("No tastings yet");
  await page.goto("/welcome");
  await app.expectTexts("No tastings yet");
});
