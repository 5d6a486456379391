import { useDeferredValue, useState } from "react";
import { Keyboard } from "react-native";
import { EntryRow } from "@/components/entry/EntryRow";
import { FilterChips } from "@/components/journal/FilterChips";
import { NoMatchesView } from "@/components/journal/NoMatchesView";
import { RecordList } from "@/components/layout/RecordList";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { SearchInput } from "@/components/ui/SearchInput";
import { useAppSelector } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import { filterEntries, parseQuery } from "@/lib/search/entry-search";
import { selectFilteredEntries } from "@/store/filters/filter-selectors";
import { selectFilters } from "@/store/filters/filters-slice";
import { recordSearch } from "@/store/settings/settings-thunks";
import { SearchShortcuts } from "./SearchShortcuts";

export function SearchScreen() {
  const [query, setQuery] = useState("");
  // The field shows each keystroke at once, and the results follow.
  const deferredQuery = useDeferredValue(query);
  const entries = useAppSelector(selectFilteredEntries);
  const filters = useAppSelector(selectFilters);
  const runWrite = useWrite();
  const terms = parseQuery(deferredQuery);

  function submitQuery(submittedQuery: string) {
    Keyboard.dismiss();
    void runWrite(recordSearch(submittedQuery));
  }

  return (
    <ScreenLayout isTab title="Search">
      <SearchInput
        label="Search tastings"
        query={query}
        onChange={setQuery}
        onSubmit={() => submitQuery(query)}
      />
      <FilterChips />
      {terms.length === 0 ? (
        <SearchShortcuts onPick={setQuery} />
      ) : (
        <RecordList
          data={filterEntries(entries, terms)}
          scrollResetKey={JSON.stringify([terms, filters])}
          ListEmptyComponent={
            <NoMatchesView
              message="Check the spelling, or try fewer words."
              onClear={() => setQuery("")}
            />
          }
          renderItem={({ item }) => (
            <EntryRow
              entry={item}
              searchTerms={terms}
              onOpen={() => submitQuery(deferredQuery)}
            />
          )}
        />
      )}
    </ScreenLayout>
  );
}
