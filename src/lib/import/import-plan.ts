import { groupBy } from "es-toolkit/array";
import { compareEntries, takeFirstSorted } from "@/lib/ordering";
import type {
  Bottle,
  Collection,
  CollectionMember,
  Entry,
  JournalRecords,
} from "@/lib/types";
import type { ExportTableName } from "./export-rows";

export type BottleLink = { entryId: string; bottleId: string };

/** Rows or columns of one file that share a reason. */
export type ImportNotice = {
  fileName: string;
  reason: string;
  rowNumbers: number[];
  columnNames: string[];
};

/** Everything that an import adds to journal, and everything in its files that it does not. */
export type CsvImportPlan = {
  journal: JournalRecords;
  entries: Entry[];
  bottles: Bottle[];
  /** The new collections, without their members. */
  collections: Collection[];
  members: CollectionMember[];
  /** For entries that are already in journal. */
  links: BottleLink[];
  existingCounts: { tastings: number; bottles: number };
  /** The links and memberships that the files have and existing entries lack. */
  missingRelationCount: number;
  /** The export files that rows refer to, and that were not chosen. */
  missingTables: ExportTableName[];
  omissions: ImportNotice[];
  adjustments: ImportNotice[];
};

export function createEmptyPlan(journal: JournalRecords): CsvImportPlan {
  return {
    journal,
    entries: [],
    bottles: [],
    collections: [],
    members: [],
    links: [],
    existingCounts: { tastings: 0, bottles: 0 },
    missingRelationCount: 0,
    missingTables: [],
    omissions: [],
    adjustments: [],
  };
}

/** The journal's records once plan has been stored. */
export function applyPlan({
  journal,
  entries,
  bottles,
  collections,
  members,
  links,
}: CsvImportPlan): JournalRecords {
  const bottleIdsByEntryId = new Map(
    links.map(({ entryId, bottleId }) => [entryId, bottleId]),
  );
  const membersByCollectionId = groupBy(
    members,
    ({ collectionId }) => collectionId,
  );
  const linkedEntries = journal.entries.map((entry) => {
    const bottleId = bottleIdsByEntryId.get(entry.id);
    return bottleId ? { ...entry, bottleId } : entry;
  });

  return {
    entries: linkedEntries.concat(entries).sort(compareEntries),
    bottles: journal.bottles.concat(bottles),
    collections: journal.collections.concat(collections).map((collection) => ({
      ...collection,
      entryIds: collection.entryIds.concat(
        membersByCollectionId[collection.id]?.map(({ entryId }) => entryId) ??
          [],
      ),
    })),
  };
}

export function hasProRecords({
  entries,
  bottles,
  members,
  links,
}: CsvImportPlan): boolean {
  return (
    bottles.length + members.length + links.length > 0 ||
    entries.some(({ bottleId }) => bottleId !== null)
  );
}

/** The part of plan that needs no Pro: its newest maxEntryCount entries, without links. */
export function limitPlan(
  plan: CsvImportPlan,
  maxEntryCount: number,
): CsvImportPlan {
  const entries = takeFirstSorted(
    plan.entries,
    maxEntryCount,
    compareEntries,
  ).map((entry) => ({ ...entry, bottleId: null }));
  return {
    ...plan,
    entries,
    bottles: [],
    collections: [],
    members: [],
    links: [],
  };
}
