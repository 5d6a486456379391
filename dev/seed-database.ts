import { createDatabase, prepareDatabase } from "@/db/database";
import { insertEntries } from "@/db/entry-repository";
import type { SqlConnection } from "@/lib/sql-connection";
import type { Entry } from "@/lib/types";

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
    await insertEntries(transaction, createEntries());
    const timestamp = currentTime.toISOString();
    await transaction
      .updateTable("settings")
      .set({ ageConfirmedAt: timestamp, onboardingCompletedAt: timestamp })
      .execute();
  });
}
