import { NoMatchesView } from "@/components/journal/NoMatchesView";
import { JournalLoadingView } from "@/components/layout/JournalLoadingScreen";
import { RecordList } from "@/components/layout/RecordList";
import { ListSummary } from "@/components/ui/ListSummary";
import { SearchTermsContext } from "@/contexts/search-terms-context";
import { useListRows } from "@/hooks/filter/use-list-rows";
import type { Tasting } from "@/lib/drink/tasting";
import { parseQuery } from "@/lib/search/entry-search";
import { SearchResultRow } from "./SearchResultRow";

// Each keystroke replaces the rows, so few are rendered beyond the viewport.
const DRAW_DISTANCE = 50;

type SearchResultsProps = {
  query: string;
  onOpen: (tasting: Tasting) => void;
  onClearQuery: () => void;
};

export function SearchResults({
  query,
  onOpen,
  onClearQuery,
}: SearchResultsProps) {
  const terms = parseQuery(query);
  const { rows, summary, isLoading, filterState } = useListRows(terms);

  return (
    <SearchTermsContext value={terms}>
      {summary !== undefined && <ListSummary text={summary} />}
      <RecordList
        data={rows}
        drawDistance={DRAW_DISTANCE}
        scrollResetKey={JSON.stringify([terms, filterState])}
        ListEmptyComponent={
          isLoading ? (
            <JournalLoadingView />
          ) : (
            <NoMatchesView onClearQuery={onClearQuery} />
          )
        }
        renderItem={({ item }) => (
          <SearchResultRow tasting={item} onOpen={onOpen} />
        )}
      />
    </SearchTermsContext>
  );
}
