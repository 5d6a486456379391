import { configureStore } from "@reduxjs/toolkit";
import type { AppServices } from "@/services/app-services";
import { createDraftWriter } from "@/store/drafts/draft-writer";
import { createJournalIndexer } from "@/store/history/journal-indexer";
import { rootReducer } from "./root-reducer";
import { createThunkContext } from "./thunk-context";
import type { WriteResult } from "./write-result";

/**
 * The objects that live as long as the process. An entry point creates them outside
 * React, because Android remounts the root when the font size or language changes.
 */
export function createAppRuntime(services: AppServices) {
  const context = createThunkContext(services);
  const draftWriter = createDraftWriter((thunk): Promise<WriteResult> =>
    store.dispatch(thunk),
  );
  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks traverse the whole journal on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(draftWriter.middleware),
  });
  return {
    services,
    store,
    draftWriter,
    indexer: createJournalIndexer(store, context),
  };
}

export type AppRuntime = ReturnType<typeof createAppRuntime>;
export type AppStore = AppRuntime["store"];
