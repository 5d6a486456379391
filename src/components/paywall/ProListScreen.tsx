import type { ListRenderItem } from "@shopify/flash-list";
import type { ComponentProps } from "react";
import { RecordList } from "@/components/layout/RecordList";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { EmptyListView } from "@/components/ui/EmptyListView";
import { useAppSelector } from "@/hooks/use-store";
import { selectIsPro } from "@/store/entitlement/entitlement-slice";
import { FreeTierBanner } from "./FreeTierBanner";
import { LockedPreview } from "./LockedPreview";

type ProListScreenProps<Item> = {
  title: string;
  isTab?: boolean;
  preview: ComponentProps<typeof LockedPreview>;
  emptyView: ComponentProps<typeof EmptyListView>;
  addLabel: string;
  addFirstLabel: string;
  onAdd: () => void;
  records: Item[];
  renderItem: ListRenderItem<Item>;
};

/** A Pro feature's list. Without Pro it is read-only, or a locked preview when it has no records. */
export function ProListScreen<Item extends { id: string }>({
  title,
  isTab,
  preview,
  emptyView,
  addLabel,
  addFirstLabel,
  onAdd,
  records,
  renderItem,
}: ProListScreenProps<Item>) {
  const isPro = useAppSelector(selectIsPro);
  return (
    <ScreenLayout
      title={title}
      isTab={isTab}
      hasBackButton={!isTab}
      addAction={isPro ? { label: addLabel, onPress: onAdd } : undefined}
    >
      {!isPro && records.length === 0 ? (
        <LockedPreview {...preview} />
      ) : (
        <>
          <FreeTierBanner />
          <RecordList
            data={records}
            renderItem={renderItem}
            ListEmptyComponent={
              <EmptyListView
                {...emptyView}
                action={{ label: addFirstLabel, onPress: onAdd }}
              />
            }
          />
        </>
      )}
    </ScreenLayout>
  );
}
