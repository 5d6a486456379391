import { AppButton } from "@/components/ui/AppButton";
import { useEntryNavigation } from "@/hooks/entry/use-entry-navigation";
import { listGlasses, summarizeEntry } from "@/lib/drink/tasting";
import type { Entry } from "@/lib/types";
import { layout } from "@/styles/layout";
import { ShareButton } from "./ShareButton";

export function EntryActions({ entry }: { entry: Entry }) {
  const { openEntryEditor, openTasteAgain } = useEntryNavigation();
  const tasting = summarizeEntry(entry);
  const hasUnnamedGlass = listGlasses(entry).some(({ isDrink }) => !isDrink);

  return (
    <>
      <ShareButton tasting={tasting} />
      <AppButton
        mode={tasting.isDrink || hasUnnamedGlass ? "outlined" : "contained"}
        onPress={() => openEntryEditor(entry)}
        style={layout.grow}
      >
        Edit
      </AppButton>
      {tasting.isDrink && (
        <AppButton
          mode="contained"
          onPress={() => openTasteAgain(tasting)}
          style={layout.grow}
        >
          Taste again
        </AppButton>
      )}
      {hasUnnamedGlass && (
        <AppButton
          mode="contained"
          onPress={() => openEntryEditor(entry, { mode: "naming" })}
          style={layout.grow}
        >
          Name the glasses
        </AppButton>
      )}
    </>
  );
}
