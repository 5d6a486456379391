import { omit } from "es-toolkit/object";
import { extractTexts, parseJson } from "@/lib/json";
import type { Settings } from "@/lib/types";
import type { Database } from "./tables";

export async function readSettings(database: Database): Promise<Settings> {
  const row = await database
    .selectFrom("settings")
    .selectAll()
    .executeTakeFirstOrThrow();
  return {
    ...omit(row, ["id"]),
    recentSearches: extractTexts(parseJson(row.recentSearches)),
    proActive: row.proActive === 1,
    proCacheExpired: row.proCacheExpired === 1,
    examplesLoaded: row.examplesLoaded === 1,
  };
}

export async function writeSettings(
  database: Database,
  settings: Settings,
): Promise<void> {
  await database
    .updateTable("settings")
    .set({
      ...settings,
      recentSearches: JSON.stringify(settings.recentSearches),
      proActive: Number(settings.proActive),
      proCacheExpired: Number(settings.proCacheExpired),
      examplesLoaded: Number(settings.examplesLoaded),
    })
    .execute();
}
