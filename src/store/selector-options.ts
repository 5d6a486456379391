import { lruMemoize } from "@reduxjs/toolkit";

/** For createSelector, whose default cache keeps a result for every primitive input it has seen. */
export const LATEST_RESULT_ONLY = { memoize: lruMemoize };
