import type { Migration } from "kysely";
import { createTables } from "./001_create_tables";
import { addTastingFields } from "./002_add_tasting_fields";

/** Applied in key order. A released migration never changes. */
export const migrations: Record<string, Migration> = {
  "001_create_tables": { up: createTables },
  "002_add_tasting_fields": { up: addTastingFields },
};
