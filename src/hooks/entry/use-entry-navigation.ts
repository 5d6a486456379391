import { router } from "expo-router";
import { useServices } from "@/contexts/runtime-context";
import { useProGate } from "@/hooks/entitlement/use-pro-gate";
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

  async function openEntryEditor(entry: Entry) {
    if (
      entry.isExample &&
      !(await requireAccess("entryLimit", selectCanAddEntry))
    )
      return;
    router.navigate(`/entries/${entry.id}/edit`);
  }

  return { openNewEntry, openEntryEditor };
}
