import { router } from "expo-router";
import { useServices } from "@/contexts/runtime-context";
import { useSnackbar } from "@/contexts/snackbar-context";
import { useProGate } from "@/hooks/entitlement/use-pro-gate";
import { useAppStore } from "@/hooks/use-store";
import { summarizeEntry } from "@/lib/drink/tasting";
import { formatEntryUsage } from "@/lib/entitlement";
import { formatScore } from "@/lib/scores";
import { joinParts, quoteName } from "@/lib/text";
import {
  selectCanAddEntry,
  selectIsPro,
} from "@/store/entitlement/entitlement-selectors";
import type { EditorSession } from "@/store/entries/editor-session";
import { selectEntryById } from "@/store/entries/entries-slice";
import { selectOwnEntryCount } from "@/store/entries/entry-selectors";

/** The screen that follows a successful save. */
export type SaveDestination = "detail" | "next-entry";

/** Returns the function that confirms a save and opens its destination. */
export function useSaveNavigation({ entryId, storedEntry }: EditorSession) {
  const store = useAppStore();
  const { createId } = useServices();
  const requireAccess = useProGate();
  const { showSnackbar } = useSnackbar();

  return async function openDestination(destination: SaveDestination) {
    const opensNextEntry =
      destination === "next-entry" &&
      (await requireAccess("lastFreeEntry", selectCanAddEntry));
    const state = store.getState();
    const entry = selectEntryById(state, entryId);
    if (entry) {
      const { name, score } = summarizeEntry(entry);
      const usage =
        opensNextEntry && !selectIsPro(state)
          ? formatEntryUsage(selectOwnEntryCount(state))
          : null;
      showSnackbar(
        joinParts([
          `Saved ${quoteName(name)}`,
          score === null ? null : formatScore(score),
          usage,
        ]),
        { isForNextScreen: true },
      );
    }

    if (opensNextEntry)
      router.replace({
        pathname: "/entries/new",
        params: { entryId: createId(), previousEntryId: entryId },
      });
    // dismissTo matches by route name, so for a duplicate it would reuse the original's screen.
    else if (storedEntry) router.dismissTo(`/entries/${entryId}`);
    else router.replace(`/entries/${entryId}`);
  };
}
