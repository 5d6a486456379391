import { View } from "react-native";
import { ContentScrollView } from "@/components/layout/ContentScrollView";
import { AppChip } from "@/components/ui/AppChip";
import { EmptyListView } from "@/components/ui/EmptyListView";
import { SectionCard } from "@/components/ui/SectionCard";
import { useHistoryIndex } from "@/hooks/history/use-history-index";
import { useAppSelector } from "@/hooks/use-store";
import { findTopTags } from "@/lib/history/value-suggestions";
import { selectRecentSearches } from "@/store/settings/settings-slice";
import { layout } from "@/styles/layout";

/** What the Search tab offers before anything is typed. */
export function SearchShortcuts({
  onPick,
}: {
  onPick: (query: string) => void;
}) {
  const recentSearches = useAppSelector(selectRecentSearches);
  const historyIndex = useHistoryIndex();
  const topTags = findTopTags(historyIndex);
  const sections = [
    { title: "Recent searches", icon: "history", queries: recentSearches },
    { title: "Top tags", icon: "tag-outline", queries: topTags },
  ].filter(({ queries }) => queries.length > 0);

  return (
    <ContentScrollView>
      {sections.length === 0 && (
        <EmptyListView
          icon="magnify"
          title="Find any tasting"
          message="Search by drink, producer, flavor, tag, occasion or a word from your notes."
        />
      )}
      {sections.map(({ title, icon, queries }) => (
        <SectionCard key={title} title={title}>
          <View style={layout.chipRow}>
            {queries.map((query) => (
              <AppChip
                key={query}
                icon={icon}
                label={query}
                onPress={() => onPick(query)}
              />
            ))}
          </View>
        </SectionCard>
      ))}
    </ContentScrollView>
  );
}
