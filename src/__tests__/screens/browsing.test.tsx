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
  it("combines the query with the Journal's filter, names that filter, and keeps the query on Clear filters", async () => {
    await renderExamples();
    await pressButtons("Beer", /^Search/);
    await fillFields({ "Search tastings": "smoky" });
    expect(screen.getByText("Nothing matches")).toBeOnTheScreen();
    expect(
      screen.getByText("The list is filtered by “Beer”."),
    ).toBeOnTheScreen();

    await pressButtons("Clear filters");
    expect(screen.getByTestId("entry-row")).toHaveTextContent(
      /Mezcal Negroni.*Tag: smoky/,
    );
  });

  it("filters by exactly a top tag, with an empty query", async () => {
    await renderExamples();
    await pressButtons(/^Search/, "red");

    expect(screen.getByTestId("entry-row")).toHaveTextContent(
      /Pinot Noir.*Sunday dinner · red/,
    );
    expect(screen.getByText("1 tasting · average 8.7")).toBeOnTheScreen();
  });

  it("moves a used recent search to the front, and removes one", async () => {
    const app = await renderApp({
      initialUrl: "/search",
      configureEnvironment: ({ database }) =>
        database.queryRows(
          `update settings set recentSearches = '["fino","rye","mild"]'`,
        ),
    });
    await pressButtons("Remove rye", "mild");

    expect(app.readTables().settings[0].recentSearches).toBe('["mild","fino"]');
  });

  it("records a query when a result is opened, not while it is typed", async () => {
    const app = await renderExamples();
    await pressButtons(/^Search/);
    await fillFields({ "Search tastings": "kabinett" });
    expect(app.readTables().settings[0].recentSearches).toBe("[]");
    await pressButtons(/^Kabinett.*8\.8 out of 10.*Three Rieslings/);
    expect(screen.getByText(/^White peach/)).toBeOnTheScreen();
    expect(app.readTables().settings[0].recentSearches).toBe('["kabinett"]');
  });
});

describe("Share", () => {
  it("sends a tasting as plain text without its location, on the free tier", async () => {
    const app = await renderExamples();
    await pressButtons(/^Mezcal Negroni/, "Share");

    expect(app.device.sharedTexts).toEqual([
      [
        "Mezcal Negroni: 7.8/10",
        "24% ABV",
        "Nose: 8.0 · The smoke leads and the orange pulls it back.",
        "Palate: 7.5",
        "Equal parts over one large cube. I would try it with a little less vermouth.",
        "",
        "Flavors: smoke, orange peel, bitter",
        "Tags: smoky, stirred",
        "Tasted Jan 5, 2027 · Birthday",
      ].join("\n"),
    ]);
  });

  it("sends a flight with its glasses ranked", async () => {
    const app = await renderExamples();
    await pressButtons(/^Three Rieslings/, "Share");

    expect(app.device.sharedTexts[0]).toMatch(
      /Kabinett: 8\.8.*Auslese: 8\.2.*Trocken: 7\.5/s,
    );
    expect(app.device.sharedTexts[0]).not.toContain("kitchen");
  });
});

describe("collections", () => {
  it("adds tastings from inside a collection", async () => {
    const app = await renderExamples({ isPro: true });
    await pressButtons("Collections", "New collection");
    await fillFields({ "Collection name": "Trip" });
    await pressButtons("Create", /^Trip/, "Add tastings");
    await fillFields({ "Filter tastings": "negroni" });
    fireEvent.press(screen.getByRole("checkbox"));
    await advanceTime();
    await pressButtons("Done");

    expect(screen.getByTestId("entry-row")).toHaveTextContent(/Mezcal Negroni/);
    expect(app.readTables().collection_members).toHaveLength(1);
  });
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
