import { router } from "expo-router";
import type { Tasting } from "@/lib/drink/tasting";

/** Opens the tasting's entry; a flight opens at that glass. */
export function openTasting({ id, entry, glassNumber }: Tasting): void {
  router.navigate({
    pathname: "/entries/[id]",
    params: glassNumber === null ? { id } : { id: entry.id, glassId: id },
  });
}
