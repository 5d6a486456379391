import { extractTexts, isTextList, parseJson } from "@/lib/json";
import { getOrCreate } from "@/lib/memoize";
import {
  collectionNameSchema,
  getCollectionNameKey,
} from "@/lib/schemas/collection";
import { quoteName } from "@/lib/text";
import type { Entry } from "@/lib/types";
import type { ExportedRow, ExportTableName } from "./export-rows";
import type { PlanBuilder } from "./plan-builder";

function listCollectionNames({ texts }: ExportedRow<"entries">): string[] {
  if (texts.collections === "") return [];
  const names = parseJson(texts.collectionsJson);
  // Release 1.0 wrote only the joined names.
  return isTextList(names)
    ? extractTexts(names)
    : texts.collections.split("; ");
}

/** Returns the function that adds a row's bottle link and collection memberships to the plan. */
export function createRelationPlanner(
  builder: PlanBuilder,
  bottleIds: Set<string>,
  requireTable: (tableName: ExportTableName) => boolean,
) {
  const { plan } = builder;
  const collectionsByKey = new Map(
    plan.journal.collections.map(({ id, name, entryIds }) => [
      getCollectionNameKey(name),
      { id, entryIds: new Set(entryIds) },
    ]),
  );

  function addCollection(name: string) {
    const id = builder.createId();
    plan.collections.push({
      id,
      name,
      createdAt: builder.currentTime.toISOString(),
      entryIds: [],
    });
    return { id, entryIds: new Set<string>() };
  }

  /** Counts a relation that an existing entry lacks, and returns whether to add it. */
  function acceptRelation(isNewEntry: boolean): boolean {
    if (!isNewEntry) plan.missingRelationCount += 1;
    return isNewEntry || builder.addsMissingRelations;
  }

  function planLink(
    row: ExportedRow<"entries">,
    entry: Entry,
    isNewEntry: boolean,
  ) {
    const { bottleId } = row.texts;
    if (bottleId === "" || entry.bottleId !== null) return;
    if (!bottleIds.has(bottleId)) {
      requireTable("bottles");
      if (isNewEntry)
        builder.adjustRow(
          row,
          "Loses its bottle link, because that bottle is not imported",
        );
    } else if (isNewEntry) entry.bottleId = bottleId;
    else if (acceptRelation(false))
      plan.links.push({ entryId: entry.id, bottleId });
  }

  return function planRelations(
    row: ExportedRow<"entries">,
    entry: Entry,
    isNewEntry: boolean,
  ): void {
    planLink(row, entry, isNewEntry);
    for (const exportedName of listCollectionNames(row)) {
      const name = collectionNameSchema.safeParse(exportedName).data;
      if (name === undefined) {
        builder.adjustRow(
          row,
          `Not added to ${quoteName(exportedName)}, which is not a valid collection name`,
        );
        continue;
      }
      const key = getCollectionNameKey(name);
      if (
        collectionsByKey.get(key)?.entryIds.has(entry.id) ||
        !acceptRelation(isNewEntry)
      )
        continue;
      const collection = getOrCreate(collectionsByKey, key, () =>
        addCollection(name),
      );
      collection.entryIds.add(entry.id);
      plan.members.push({ collectionId: collection.id, entryId: entry.id });
    }
  };
}
