export type SqlValue = string | number | null;

/** The part of expo-sqlite's SQLiteDatabase that the Kysely driver calls. */
export type SqlConnection = {
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
};
