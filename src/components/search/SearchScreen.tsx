import { useEffect, useRef, useState } from "react";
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

function SearchContent() {
  const [query, setQuery] = useState("");
  // openResult reads the query from a ref, so that a keystroke does not change every row's props.
  const queryRef = useRef(query);
  useEffect(() => {
    queryRef.current = query;
  }, [query]);
  const hasFilters = useFocusedSelector(selectHasFilters);
  const runWrite = useWrite();

  function submitQuery(submittedQuery: string) {
    setQuery(submittedQuery);
    Keyboard.dismiss();
    void runWrite(recordSearch(submittedQuery));
  }

  function openResult(tasting: Tasting) {
    submitQuery(queryRef.current);
    openTasting(tasting);
  }

  return (
    <>
      <SearchInput
        label="Search tastings"
        query={query}
        onChange={setQuery}
        onSubmit={() => submitQuery(query)}
      />
      <FilterChips />
      {hasFilters || parseQuery(query).length > 0 ? (
        <SearchResults
          query={query}
          onOpen={openResult}
          onClearQuery={() => setQuery("")}
        />
      ) : (
        <SearchShortcuts onPickSearch={submitQuery} />
      )}
    </>
  );
}

export function SearchScreen() {
  return (
    <ScreenLayout isTab title="Search" actions={<ListOrderButton />}>
      <SearchContent />
    </ScreenLayout>
  );
}
