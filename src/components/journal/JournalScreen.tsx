import { router } from "expo-router";
import { useState } from "react";
import { DeleteEntryDialog } from "@/components/entry/DeleteEntryDialog";
import { EntryRow } from "@/components/entry/EntryRow";
import { RecordList } from "@/components/layout/RecordList";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { SwipeableRow } from "@/components/layout/SwipeableRow";
import { AppButton } from "@/components/ui/AppButton";
import { useEntryNavigation } from "@/hooks/entry/use-entry-navigation";
import { useAppSelector } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import { describeDeletion } from "@/lib/text";
import type { Entry } from "@/lib/types";
import { deleteEntry } from "@/store/entries/entry-thunks";
import { selectFilteredEntries } from "@/store/filters/filter-selectors";
import { selectFilters } from "@/store/filters/filters-slice";
import { FilterChips } from "./FilterChips";
import { JournalEmptyView } from "./JournalEmptyView";
import { JournalListHeader } from "./JournalListHeader";

export function JournalScreen() {
  const entries = useAppSelector(selectFilteredEntries);
  const filters = useAppSelector(selectFilters);
  const { openNewEntry, openEntryEditor } = useEntryNavigation();
  const runWrite = useWrite();
  const [entryToDelete, setEntryToDelete] = useState<Entry | null>(null);

  return (
    <ScreenLayout
      isTab
      title="Journal"
      addAction={{ label: "Add tasting", onPress: () => openNewEntry() }}
      actions={
        <AppButton
          icon="bookmark-multiple-outline"
          onPress={() => router.navigate("/collections")}
        >
          Collections
        </AppButton>
      }
    >
      <FilterChips />
      <RecordList
        data={entries}
        scrollResetKey={filters}
        ListHeaderComponent={JournalListHeader}
        ListEmptyComponent={<JournalEmptyView onAdd={openNewEntry} />}
        renderItem={({ item }) => (
          <SwipeableRow
            record={item}
            onEdit={() => openEntryEditor(item)}
            onDelete={() => setEntryToDelete(item)}
            renderRow={(isSwiped) => (
              <EntryRow entry={item} disabled={isSwiped} />
            )}
          />
        )}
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
