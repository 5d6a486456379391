import { sql, type Kysely } from "kysely";
import { z } from "zod";

// This file imports nothing from the app, so that later changes cannot alter what it does.

const DRINK_COLUMNS = [
  "abv real check (abv between 0 and 100)",
  ...["noseNote", "palateNote", "finishNote"].map(
    (column) =>
      `${column} text not null default '' check (length(${column}) <= 10000)`,
  ),
];

const NEW_COLUMNS = {
  entries: [
    ...DRINK_COLUMNS,
    "flightCategory text check (flightCategory in ('wine', 'spirit', 'beer', 'cocktail'))",
  ],
  flight_items: [
    "producer text check (length(producer) between 1 and 120)",
    "year integer check (year >= 1800)",
    ...DRINK_COLUMNS,
  ],
  settings: [
    "colorScheme text not null default 'system' check (colorScheme in ('system', 'light', 'dark'))",
    "proCacheExpired integer not null default 0 check (proCacheExpired in (0, 1))",
    "proEndedAt text",
    "purchasePendingAt text",
  ],
};

const NEW_DRINK_VALUES = {
  abv: "",
  noseNote: "",
  palateNote: "",
  finishNote: "",
};
const PLACEHOLDER_COUNT = 3;

const versionOneDraftSchema = z.looseObject({
  category: z.string(),
  producer: z.string(),
  year: z.string(),
  flightItems: z.array(
    z.looseObject({ id: z.string(), name: z.string(), note: z.string() }),
  ),
});

function convertDraft(
  values: z.output<typeof versionOneDraftSchema>,
  storedItemIds: string[],
) {
  const items = values.flightItems.map((item, index) => ({
    ...item,
    ...NEW_DRINK_VALUES,
    position: index + 1,
    isPlaceholder:
      index < PLACEHOLDER_COUNT && !storedItemIds.includes(item.id),
  }));
  // A copied value would make Save keep an unused placeholder, and a half-typed year would need correcting on every glass.
  const lastUsedIndex = values.flightItems.findLastIndex(
    ({ name, note, nose, palate, finish }, index) =>
      !items[index]?.isPlaceholder ||
      [name, note, nose, palate, finish].join("").trim() !== "",
  );
  const year = /^\d{4}$/.test(values.year.normalize("NFKC").trim())
    ? values.year
    : "";

  return {
    ...values,
    ...NEW_DRINK_VALUES,
    flightCategory: null,
    flightItems: items.map((item, index) =>
      values.category === "flight" && index <= lastUsedIndex
        ? { ...item, producer: values.producer, year }
        : { ...item, producer: "", year: "" },
    ),
  };
}

export async function addTastingFields(
  database: Kysely<unknown>,
): Promise<void> {
  for (const [table, columns] of Object.entries(NEW_COLUMNS)) {
    for (const column of columns)
      await sql
        .raw(`alter table ${table} add column ${column}`)
        .execute(database);
  }
  await sql`create index entries_in_journal_order on entries (tastedOn, createdAt, id)`.execute(
    database,
  );
  await sql`update flight_items set (producer, year) =
    (select producer, year from entries where entries.id = flight_items.entryId)`.execute(
    database,
  );

  const { rows } = await sql<
    Record<"entryId" | "formValues" | "itemIds", string>
  >`
    select entryId, formValues,
      (select json_group_array(id) from flight_items where flight_items.entryId = entry_drafts.entryId) as itemIds
    from entry_drafts where json_valid(formValues)`.execute(database);
  for (const { entryId, formValues, itemIds } of rows) {
    const { data: values } = versionOneDraftSchema.safeParse(
      JSON.parse(formValues),
    );
    if (!values) continue;
    const convertedJson = JSON.stringify(
      convertDraft(values, JSON.parse(itemIds)),
    );
    await sql`update entry_drafts set formValues = ${convertedJson} where entryId = ${entryId}`.execute(
      database,
    );
  }
}
