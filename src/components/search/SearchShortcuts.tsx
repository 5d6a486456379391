import { View } from "react-native";
import { ContentScrollView } from "@/components/layout/ContentScrollView";
import { AppChip } from "@/components/ui/AppChip";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { EmptyListView } from "@/components/ui/EmptyListView";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { useCompleteHistoryIndex } from "@/hooks/history/use-history-index";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import { findTopTags } from "@/lib/history/value-suggestions";
import { shortenName } from "@/lib/text";
import { filtersAdded } from "@/store/filters/filters-slice";
import { selectRecentSearches } from "@/store/settings/settings-slice";
import { removeRecentSearch } from "@/store/settings/settings-thunks";
import { layout } from "@/styles/layout";

/** What the Search tab offers before anything is typed or filtered. */
export function SearchShortcuts({
  onPickSearch,
}: {
  onPickSearch: (query: string) => void;
}) {
  const dispatch = useAppDispatch();
  const runWrite = useWrite();
  const recentSearches = useAppSelector(selectRecentSearches);
  const historyIndex = useCompleteHistoryIndex();
  const topTags = historyIndex ? findTopTags(historyIndex) : [];

  return (
    <ContentScrollView>
      {recentSearches.length + topTags.length === 0 && (
        <EmptyListView
          icon="magnify"
          title="Find any tasting"
          message="Search by drink, producer, year, flavor, tag, occasion, place or a word from your notes."
        />
      )}
      {recentSearches.length > 0 && (
        <SectionCard title="Recent searches" isList>
          {recentSearches.map((query) => (
            <LabeledRow
              key={query}
              icon="history"
              title={shortenName(query)}
              onPress={() => onPickSearch(query)}
              trailingActions={
                <AppIconButton
                  icon="close"
                  label={`Remove ${shortenName(query)}`}
                  onPress={() => runWrite(removeRecentSearch(query))}
                />
              }
            />
          ))}
        </SectionCard>
      )}
      {topTags.length > 0 && (
        <SectionCard title="Top tags">
          <View style={layout.chipRow}>
            {topTags.map((tag) => (
              <AppChip
                key={tag}
                icon="tag-outline"
                label={tag}
                onPress={() => dispatch(filtersAdded({ tags: tag }))}
              />
            ))}
          </View>
        </SectionCard>
      )}
    </ContentScrollView>
  );
}
