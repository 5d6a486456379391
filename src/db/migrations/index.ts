import type { Migration } from "kysely";
import { createTables } from "./001_create_tables";

/** Applied in key order. A released migration never changes. */
export const migrations: Record<string, Migration> = {
  "001_create_tables": { up: createTables },
};
