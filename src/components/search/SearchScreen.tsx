import { useDeferredValue, useState } from "react";
import { Keyboard } from "react-native";
import { FilterChips } from "@/components/journal/FilterChips";
import { ListOrderButton } from "@/components/journal/ListOrderButton";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { SearchInput } from "@/components/ui/SearchInput";
import { openTasting } from "@/hooks/entry/open-tasting";
import { useFocusedSelector } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import type { Tasting } from "@/lib/drink/tasting";
import { parseQuery } from "@/lib/search/entry-search";
import { selectHasFilters } from "@/store/filters/filters-slice";
import { recordSearch } from "@/store/settings/settings-thunks";
import { SearchResults } from "./SearchResults";
import { SearchShortcuts } from "./SearchShortcuts";

export function SearchScreen() {
  const [query, setQuery] = useState("");
  // The field shows each keystroke at once, and the results follow.
  const deferredQuery = useDeferredValue(query);
  const hasFilters = useFocusedSelector(selectHasFilters);
  const runWrite = useWrite();

  function submitQuery(submittedQuery: string) {
    setQuery(submittedQuery);
    Keyboard.dismiss();
    void runWrite(recordSearch(submittedQuery));
  }

  function openResult(tasting: Tasting) {
    submitQuery(deferredQuery);
    openTasting(tasting);
  }

  return (
    <ScreenLayout isTab title="Search" actions={<ListOrderButton />}>
      <SearchInput
        label="Search tastings"
        query={query}
        onChange={setQuery}
        onSubmit={() => submitQuery(query)}
      />
      <FilterChips />
      {hasFilters || parseQuery(deferredQuery).length > 0 ? (
        <SearchResults
          query={deferredQuery}
          onOpen={openResult}
          onClearQuery={() => setQuery("")}
        />
      ) : (
        <SearchShortcuts onPickSearch={submitQuery} />
      )}
    </ScreenLayout>
  );
}
