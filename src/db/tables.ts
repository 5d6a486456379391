import type { Kysely } from "kysely";
import type {
  Bottle,
  Collection,
  Entry,
  FlightItem,
  Settings,
} from "@/lib/types";

/** A record as stored: booleans are 0 or 1, and string lists are JSON text. */
type Row<Fields> = {
  [Key in keyof Fields]: Fields[Key] extends boolean
    ? number
    : Fields[Key] extends string[]
      ? string
      : Fields[Key];
};

export type EntryTableRow = Row<Omit<Entry, "flightItems">>;

export type Tables = {
  entries: EntryTableRow;
  flight_items: FlightItem;
  entry_drafts: { entryId: string; formValues: string; updatedAt: string };
  bottles: Bottle;
  collections: Omit<Collection, "entryIds"> & { nameKey: string };
  collection_members: { collectionId: string; entryId: string };
  settings: Row<Settings> & { id: 1 };
};

export type Database = Kysely<Tables>;
