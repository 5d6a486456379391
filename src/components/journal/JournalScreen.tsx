import { router } from "expo-router";
import { useState } from "react";
import { DeleteEntryDialog } from "@/components/entry/DeleteEntryDialog";
import { TastingRow } from "@/components/entry/TastingRow";
import { JournalLoadingView } from "@/components/layout/JournalLoadingScreen";
import { RecordList } from "@/components/layout/RecordList";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { SwipeableRow } from "@/components/layout/SwipeableRow";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { ListSummary } from "@/components/ui/ListSummary";
import { useEntryNavigation } from "@/hooks/entry/use-entry-navigation";
import { useListRows } from "@/hooks/filter/use-list-rows";
import { useWrite } from "@/hooks/use-write";
import type { Tasting } from "@/lib/drink/tasting";
import { describeDeletion } from "@/lib/text";
import type { Entry } from "@/lib/types";
import { deleteEntry } from "@/store/entries/entry-thunks";
import { FilterChips } from "./FilterChips";
import { JournalEmptyView } from "./JournalEmptyView";
import { JournalListHeader } from "./JournalListHeader";
import { ListOrderButton } from "./ListOrderButton";

const NO_TERMS: string[] = [];

function getRowType({ glassNumber }: Tasting) {
  return glassNumber === null ? "entry" : "glass";
}

export function JournalScreen() {
  const { rows, summary, isLoading, filterState } = useListRows(NO_TERMS);
  const { openNewEntry, openEntryEditor } = useEntryNavigation();
  const runWrite = useWrite();
  const [entryToDelete, setEntryToDelete] = useState<Entry | null>(null);

  function renderRow({ item }: { item: Tasting }) {
    // Deleting from a glass's row would delete its whole flight.
    if (getRowType(item) === "glass") return <TastingRow tasting={item} />;
    return (
      <SwipeableRow
        record={item}
        onEdit={() => openEntryEditor(item.entry)}
        onDelete={() => setEntryToDelete(item.entry)}
        renderRow={(isSwiped) => (
          <TastingRow tasting={item} disabled={isSwiped} />
        )}
      />
    );
  }

  return (
    <ScreenLayout
      isTab
      title="Journal"
      addAction={{ label: "Add tasting", onPress: () => openNewEntry() }}
      actions={
        <>
          <ListOrderButton />
          <AppIconButton
            icon="bookmark-multiple-outline"
            label="Collections"
            onPress={() => router.navigate("/collections")}
          />
        </>
      }
    >
      <FilterChips />
      {summary !== undefined && <ListSummary text={summary} />}
      <RecordList
        data={rows}
        scrollResetKey={filterState}
        getItemType={getRowType}
        ListHeaderComponent={JournalListHeader}
        ListEmptyComponent={
          isLoading ? (
            <JournalLoadingView />
          ) : (
            <JournalEmptyView onAdd={() => openNewEntry()} />
          )
        }
        renderItem={renderRow}
      />
      {entryToDelete && (
        <DeleteEntryDialog
          entry={entryToDelete}
          onConfirm={() =>
            runWrite(
              deleteEntry(entryToDelete.id),
              describeDeletion(entryToDelete),
            )
          }
          onClose={() => setEntryToDelete(null)}
        />
      )}
    </ScreenLayout>
  );
}
