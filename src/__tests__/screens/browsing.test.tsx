import { fireEvent, screen } from "@testing-library/react-native";
import {
  advanceTime,
  fillFields,
  pressButtons,
  renderApp,
} from "../helpers/render-app";

async function renderExamples(options = {}) {
  const app = await renderApp({ entryCount: undefined, ...options });
  await pressButtons("I am of legal drinking age", "Load example journal");
  return app;
}

describe("Search", () => {
  it("combines the query with the Journal's filter, and Clear filters resets both", async () => {
    await renderExamples();
    await pressButtons("Beer", /^Search/, "smoky");
    expect(screen.getByText("Nothing matches")).toBeOnTheScreen();
    await pressButtons("Clear filters", "smoky");
    expect(screen.getByTestId("entry-row")).toHaveTextContent(
      /Mezcal Negroni.*Tag: smoky/,
    );
  });

  it("records a query when a result is opened, not while it is typed", async () => {
    const app = await renderExamples();
    await pressButtons(/^Search/);
    await fillFields({ "Search tastings": "kabinett" });
    expect(app.readTables().settings[0].recentSearches).toBe("[]");
    await pressButtons(/^Three Rieslings/);
    expect(app.readTables().settings[0].recentSearches).toBe('["kabinett"]');
  });
});

describe("collections", () => {
  it("keeps a repeated name in its field with a message, and toggles membership", async () => {
    const app = await renderExamples({ isPro: true });
    await pressButtons(/^Mezcal Negroni/, "Add to collection");
    await fillFields({ "Collection name": "rosé" });
    await pressButtons("Create", "Add to collection");
    expect(app.readTables().collection_members).toHaveLength(1);
    fireEvent.press(
      screen.getByRole("checkbox", { name: "rosé", checked: true }),
    );
    await advanceTime();
    expect(app.readTables().collection_members).toEqual([]);

    await pressButtons("New collection");
    await fillFields({ "Collection name": "ROSÉ" });
    await pressButtons("Create");
    expect(
      screen.getByText("You already have a collection called “rosé”."),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Collection name")).toHaveDisplayValue("ROSÉ");
  });
});

describe("bottle editor", () => {
  it("shows errors under the fields and asks before discarding", async () => {
    const app = await renderApp({ initialUrl: "/cellar", isPro: true });
    await pressButtons("Add bottle");
    await fillFields({ Quantity: "1000", Vintage: "12" });
    await pressButtons("Save");
    expect(
      screen.getAllByText(/^Enter a (name|whole number|four-digit year)/),
    ).toHaveLength(3);
    await pressButtons("Cancel", "Discard");
    expect(app.getPathname()).toBe("/cellar");
    expect(app.readTables().bottles).toEqual([]);
  });
});

it.each([
  ["/entries/unknown", "Tasting"],
  ["/entries/constructor/edit", "Tasting"],
  ["/bottles/constructor", "Bottle"],
  ["/bottles/unknown/edit", "Bottle"],
  ["/collections/toString", "Collection"],
  ["/unknown", "Page"],
])("shows a not-found screen at %s", async (initialUrl, subject) => {
  const app = await renderApp({ initialUrl });
  expect(screen.getByText(`${subject} not found`)).toBeOnTheScreen();
  await pressButtons("Go to Journal");
  expect(app.getPathname()).toBe("/");
});
