import { NoMatchesView } from "@/components/journal/NoMatchesView";
import { JournalLoadingView } from "@/components/layout/JournalLoadingScreen";
import { RecordList } from "@/components/layout/RecordList";
import { ListSummary } from "@/components/ui/ListSummary";
import { useListRows } from "@/hooks/filter/use-list-rows";
import type { Tasting } from "@/lib/drink/tasting";
import { parseQuery } from "@/lib/search/entry-search";
import { SearchResultRow } from "./SearchResultRow";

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
    <>
      {summary !== undefined && <ListSummary text={summary} />}
      <RecordList
        data={rows}
        scrollResetKey={JSON.stringify([terms, filterState])}
        ListEmptyComponent={
          isLoading ? (
            <JournalLoadingView />
          ) : (
            <NoMatchesView onClearQuery={onClearQuery} />
          )
        }
        renderItem={({ item }) => (
          <SearchResultRow tasting={item} terms={terms} onOpen={onOpen} />
        )}
      />
    </>
  );
}
