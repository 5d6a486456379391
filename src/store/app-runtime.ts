import { configureStore } from "@reduxjs/toolkit";
import type { AppServices } from "@/services/app-services";
import { createPendingDraftsMiddleware } from "@/store/drafts/pending-drafts-middleware";
import { createJournalIndexer } from "@/store/history/journal-indexer";
import { rootReducer } from "./root-reducer";
import { createThunkContext } from "./thunk-context";

/**
 * The objects that live as long as the process. An entry point creates them outside
 * React, because Android remounts the root when the font size or language changes.
 */
export function createAppRuntime(services: AppServices) {
  const context = createThunkContext(services);
  const indexer = createJournalIndexer(context);
  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks traverse the whole journal on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPendingDraftsMiddleware(context), indexer.middleware),
  });
  return { services, store, indexer };
}

export type AppRuntime = ReturnType<typeof createAppRuntime>;
export type AppStore = AppRuntime["store"];
