import { deleteEntries, insertEntries } from "@/db/entry-repository";
import { createExampleEntries } from "@/lib/examples";
import { examplesAdded, examplesRemoved } from "@/store/events";
import {
  createWrite,
  updateSettings,
  type WriteThunk,
} from "@/store/write-path";
import { selectExampleIds } from "./entries-slice";
import { selectHasExamples } from "./entry-selectors";

/** Adds the examples unless any is present, and completes onboarding in the same transaction. */
export function loadExamples(): WriteThunk {
  return createWrite(async (context) => {
    const { transaction, state, currentTime, createId } = context;
    if (selectHasExamples(state)) return null;
    const entries = createExampleEntries(currentTime, createId);
    await insertEntries(transaction, entries);
    const settings = await updateSettings(context, {
      examplesLoaded: true,
      onboardingCompletedAt:
        state.settings.onboardingCompletedAt ?? currentTime.toISOString(),
    });
    return examplesAdded({ entries, settings });
  });
}

/** Keeps drafts: the draft of a removed example becomes the draft of a new entry. */
export function removeExamples(): WriteThunk {
  return createWrite(async ({ transaction, state }) => {
    const exampleIds = selectExampleIds(state);
    await deleteEntries(transaction, exampleIds);
    return examplesRemoved(exampleIds);
  });
}
