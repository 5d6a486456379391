import { parseWholeNumber, parseYear } from "@/lib/number-text";
import type { EntryContent } from "@/lib/schemas/entry";
import { computeOverallScore } from "@/lib/scores";
import type { Entry } from "@/lib/types";
import { createGlassReader } from "./export-glasses";
import { createRelationPlanner } from "./export-relations";
import {
  exportMetadataSchema,
  listExportRows,
  readExportedDate,
  readExportedDrink,
  type ExportedRow,
  type ExportSource,
  type ExportTableName,
} from "./export-rows";
import type { PlanBuilder } from "./plan-builder";
import { unformatNumber, unformatYear } from "./spreadsheet-numbers";

async function planBottles(builder: PlanBuilder, sources: ExportSource[]) {
  const { plan } = builder;
  const knownIds = new Set(plan.journal.bottles.map(({ id }) => id));

  await builder.forEachRow(
    listExportRows(builder, sources, "bottles"),
    (row) => {
      const { texts } = row;
      if (knownIds.has(texts.id))
        return void (plan.existingCounts.bottles += 1);
      const metadata = builder.validateRow(row, exportMetadataSchema, texts);
      const content =
        metadata &&
        builder.validateRow(row, builder.bottleSchema, {
          ...texts,
          vintage: parseYear(unformatYear(texts.vintage)),
          quantity: parseWholeNumber(unformatNumber(texts.quantity)),
          acquiredOn:
            readExportedDate(
              texts.acquiredOn,
              row.dateOrder,
              builder.currentTime,
            ) || null,
        });
      if (!content) return;
      knownIds.add(texts.id);
      plan.bottles.push({ ...content, ...metadata });
    },
  );
  return knownIds;
}

function readEntry(
  builder: PlanBuilder,
  row: ExportedRow<"entries">,
  flightItems: unknown[],
): Entry | undefined {
  const { texts } = row;
  const isFlight = texts.category === "flight";
  const drink = readExportedDrink(texts);
  if (isFlight && computeOverallScore(drink) !== null)
    return builder.omitRow(row, "A flight cannot have scores of its own");

  const { category, occasion, location, notes } = texts;
  const input = {
    category,
    occasion,
    location,
    notes,
    flightCategory: (isFlight && texts.flightCategory) || null,
    flavors: [texts.flavors],
    tags: [texts.tags],
    tastedOn: readExportedDate(
      texts.tastedOn,
      row.dateOrder,
      builder.currentTime,
    ),
    bottleId: null,
    flightItems,
    ...drink,
  } satisfies Record<keyof EntryContent, unknown>;
  const metadata = builder.validateRow(row, exportMetadataSchema, texts);
  return metadata && builder.createEntry(row, input, metadata);
}

/** Adds the files of the app's own export, whose records match by id. */
export async function planExport(
  builder: PlanBuilder,
  sources: ExportSource[],
): Promise<void> {
  const { plan } = builder;
  function requireTable(tableName: ExportTableName): boolean {
    const isChosen = sources.some((source) => source.tableName === tableName);
    if (!isChosen && !plan.missingTables.includes(tableName))
      plan.missingTables.push(tableName);
    return isChosen;
  }

  const planRelations = createRelationPlanner(
    builder,
    await planBottles(builder, sources),
    requireTable,
  );
  const glassReader = createGlassReader(builder, sources, requireTable);
  const storedEntries = new Map(
    plan.journal.entries.map((entry) => [entry.id, entry]),
  );
  const handledIds = new Set<string>();

  await builder.forEachRow(
    listExportRows(builder, sources, "entries"),
    (row) => {
      const { id, isExample } = row.texts;
      if (/^(true|1)$/i.test(isExample))
        return builder.omitRow(row, "An example, which Settings can load");
      if (handledIds.has(id))
        return builder.omitRow(row, "Repeats the id of an earlier row");

      const storedEntry = storedEntries.get(id);
      const flightItems = storedEntry
        ? undefined
        : glassReader.readGlasses(row);
      const entry =
        storedEntry ?? (flightItems && readEntry(builder, row, flightItems));
      if (!entry) return;
      handledIds.add(id);
      if (storedEntry) plan.existingCounts.tastings += 1;
      else plan.entries.push(entry);
      planRelations(row, entry, !storedEntry);
    },
  );

  glassReader.omitOrphans(
    (entryId) => handledIds.has(entryId) || storedEntries.has(entryId),
  );
}
