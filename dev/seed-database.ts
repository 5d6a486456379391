import { createDatabase, prepareDatabase } from "@/db/database";
import { insertEntries } from "@/db/entry-repository";
import type { SqlConnection } from "@/lib/sql-connection";
import type { Entry } from "@/lib/types";

// 18 columns per row keep each statement below SQLite's 32,766 parameters.
const INSERT_BATCH_SIZE = 500;

/** Stores the result of createEntries and skips onboarding, unless the database has an entry. */
export async function seedDatabase(
  connection: SqlConnection,
  createEntries: () => Entry[],
  currentTime: Date,
): Promise<void> {
  const database = createDatabase(connection);
  await prepareDatabase(database);
  await database.transaction().execute(async (transaction) => {
    if (
      await transaction
        .selectFrom("entries")
        .select("id")
        .limit(1)
        .executeTakeFirst()
    )
      return;
    const entries = createEntries();
    for (let start = 0; start < entries.length; start += INSERT_BATCH_SIZE) {
      await insertEntries(
        transaction,
        entries.slice(start, start + INSERT_BATCH_SIZE),
      );
    }
    const timestamp = currentTime.toISOString();
    await transaction
      .updateTable("settings")
      .set({ ageConfirmedAt: timestamp, onboardingCompletedAt: timestamp })
      .execute();
  });
}
