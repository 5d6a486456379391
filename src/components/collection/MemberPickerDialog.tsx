import { FilteredOptionDialog } from "@/components/layout/FilteredOptionDialog";
import type { ListOption } from "@/components/layout/OptionList";
import { useAppSelector } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import { formatCalendarDate } from "@/lib/dates";
import { filterEntries, parseQuery } from "@/lib/search/entry-search";
import { formatCount, joinParts } from "@/lib/text";
import type { Collection } from "@/lib/types";
import { setMembership } from "@/store/collections/collection-thunks";
import { selectEntries } from "@/store/entries/entries-slice";

const MAX_OPTION_COUNT = 200;

export function MemberPickerDialog({
  collection,
  onClose,
}: {
  collection: Collection;
  onClose: () => void;
}) {
  const entries = useAppSelector(selectEntries);
  const runWrite = useWrite();
  const memberIds = new Set(collection.entryIds);

  function listOptions(query: string): ListOption[] {
    return filterEntries(entries, parseQuery(query))
      .slice(0, MAX_OPTION_COUNT)
      .map(({ id, name, producer, year, tastedOn }) => ({
        id,
        title: name,
        description: joinParts([producer, year, formatCalendarDate(tastedOn)]),
        isChecked: memberIds.has(id),
      }));
  }

  return (
    <FilteredOptionDialog
      title="Add tastings"
      filterLabel="Filter tastings"
      closeLabel="Done"
      role="checkbox"
      listOptions={listOptions}
      summarizeOptions={(options) =>
        options.length === MAX_OPTION_COUNT
          ? `The newest ${MAX_OPTION_COUNT}. Type to find others.`
          : formatCount(options.length, "tasting")
      }
      onSelect={({ id, isChecked }) =>
        runWrite(
          setMembership(
            { collectionId: collection.id, entryId: id },
            !isChecked,
          ),
        )
      }
      onClose={onClose}
    />
  );
}
