import type { ThunkAction, UnknownAction } from "@reduxjs/toolkit";
import { Mutex } from "async-mutex";
import type { Database } from "@/db/tables";
import type { AppServices } from "@/services/app-services";
import type { RootState } from "./root-reducer";

/** The thunks' extra argument: the services, and one store's non-serializable state. */
export type ThunkContext = AppServices & {
  /** Null until loadJournal succeeds. */
  database: Database | null;
  writeMutex: Mutex;

  /** Identifies the latest entitlement query, so that an older result is discarded. */
  entitlementSequenceNumber: number;
};

export type AppThunk<Result> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

export function createThunkContext(services: AppServices): ThunkContext {
  return {
    ...services,
    database: null,
    writeMutex: new Mutex(),

    entitlementSequenceNumber: 0,
  };
}

export function getDatabase({ database }: ThunkContext): Database {
  if (!database)
    throw new Error("database is null: loadJournal has not succeeded.");
  return database;
}
