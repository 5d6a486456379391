import { router } from "expo-router";
import { useState } from "react";
import { RecordList } from "@/components/layout/RecordList";
import { ProListScreen } from "@/components/paywall/ProListScreen";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { useAppSelector } from "@/hooks/use-store";
import { formatCount } from "@/lib/text";
import { selectCollections } from "@/store/collections/collections-slice";
import { CollectionNameDialog } from "./CollectionNameDialog";

const PREVIEW = {
  title: "Group tastings your way",
  reason: "collections" as const,
  features: [
    {
      icon: "bookmark-multiple-outline",
      title: "Gather a trip, a region or your favorites",
    },
    {
      icon: "filter-variant",
      title: "Filter the Journal and Search by collection",
    },
  ],
};

const EMPTY_VIEW = {
  icon: "bookmark-multiple-outline",
  title: "No collections yet",
  message: "Gather a trip, a region or your favorites in one place.",
};

export function CollectionListScreen() {
  const collections = useAppSelector(selectCollections);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <ProListScreen
        title="Collections"
        preview={PREVIEW}
        emptyView={EMPTY_VIEW}
        addLabel="New collection"
        addFirstLabel="Start your first collection"
        onAdd={() => setIsCreating(true)}
        isEmpty={collections.length === 0}
      >
        <RecordList
          data={collections}
          renderItem={({ item }) => (
            <LabeledRow
              icon="bookmark-outline"
              title={item.name}
              description={formatCount(item.entryIds.length, "tasting")}
              trailingIcon="chevron-right"
              onPress={() => router.navigate(`/collections/${item.id}`)}
            />
          )}
        />
      </ProListScreen>
      {isCreating && (
        <CollectionNameDialog onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
