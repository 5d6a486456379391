import { router } from "expo-router";
import { useServices } from "@/contexts/runtime-context";
import { useProGate } from "@/hooks/entitlement/use-pro-gate";
import type { Tasting } from "@/lib/drink/tasting";
import type { Entry } from "@/lib/types";
import { selectCanAddEntry } from "@/store/entitlement/entitlement-selectors";
import type { PrefillSource } from "@/store/entries/editor-session";

/** Opens the entry editor, through the paywall when saving would pass the free limit. */
export function useEntryNavigation() {
  const requireAccess = useProGate();
  const { createId } = useServices();

  async function openNewEntry(source: PrefillSource = {}) {
    if (!(await requireAccess("entryLimit", selectCanAddEntry))) return;
    router.navigate({
      pathname: "/entries/new",
      params: { entryId: createId(), ...source },
    });
  }

  async function openEntryEditor(
    entry: Entry,
    params: { mode?: "naming" } = {},
  ) {
    if (
      entry.isExample &&
      !(await requireAccess("entryLimit", selectCanAddEntry))
    )
      return;
    router.navigate({
      pathname: "/entries/[id]/edit",
      params: { id: entry.id, ...params },
    });
  }

  return {
    openNewEntry,
    openEntryEditor,
    openTasteAgain: ({ id, entry }: Tasting) =>
      openNewEntry({ tastingId: id, tastedEntryId: entry.id }),
  };
}
