import { fireEvent, screen } from "@testing-library/react-native";
import {
  advanceTime,
  fillFields,
  pressButtons,
  renderApp,
} from "../helpers/render-app";

it("refuses an edit that takes a field past 100,000 characters, and keeps the earlier text", async () => {
  const app = await renderApp();
  await pressButtons("Add tasting");
  await fillFields({ Notes: "Tar" });
  await fillFields({ Notes: "a".repeat(100_001) });
  await advanceTime(1_000);

  expect(
    JSON.parse(app.readTables().entry_drafts[0].formValues).notes,
  ).toHaveLength(3);
  expect(screen.getByText(/past 100,000 characters/)).toBeOnTheScreen();

  await fillFields({ Notes: "Tar and roses" });
  expect(screen.queryByText(/past 100,000 characters/)).not.toBeOnTheScreen();
});

it("refuses a query past 1,000 characters", async () => {
  const app = await renderApp({ initialUrl: "/search" });
  await fillFields({ "Search tastings": "a".repeat(1_001) });
  fireEvent(screen.getByLabelText("Search tastings"), "submitEditing");
  await advanceTime();

  expect(app.readTables().settings[0].recentSearches).toBe("[]");
  expect(screen.getByText(/past 1,000 characters/)).toBeOnTheScreen();
});
