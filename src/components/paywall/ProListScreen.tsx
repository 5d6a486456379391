import type { ComponentProps, ReactNode } from "react";
import { ContentScrollView } from "@/components/layout/ContentScrollView";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { EmptyListView } from "@/components/ui/EmptyListView";
import { useAppSelector } from "@/hooks/use-store";
import { selectIsPro } from "@/store/entitlement/entitlement-selectors";
import { FreeTierBanner } from "./FreeTierBanner";
import { LockedPreview } from "./LockedPreview";

type ProListScreenProps = {
  title: string;
  isTab?: boolean;
  preview: ComponentProps<typeof LockedPreview>;
  emptyView: ComponentProps<typeof EmptyListView>;
  addLabel: string;
  addFirstLabel: string;
  onAdd: () => void;
  isEmpty: boolean;
  children: ReactNode;
};

/** A Pro feature's list. Without Pro it is read-only, or a locked preview when it has no records. */
export function ProListScreen({
  title,
  isTab,
  preview,
  emptyView,
  addLabel,
  addFirstLabel,
  onAdd,
  isEmpty,
  children,
}: ProListScreenProps) {
  const isPro = useAppSelector(selectIsPro);
  return (
    <ScreenLayout
      title={title}
      isTab={isTab}
      hasBackButton={!isTab}
      addAction={isPro ? { label: addLabel, onPress: onAdd } : undefined}
    >
      {!isPro && isEmpty ? (
        <LockedPreview {...preview} />
      ) : (
        <>
          <FreeTierBanner reason={preview.reason} />
          {isEmpty ? (
            <ContentScrollView>
              <EmptyListView
                {...emptyView}
                action={{ label: addFirstLabel, onPress: onAdd }}
              />
            </ContentScrollView>
          ) : (
            children
          )}
        </>
      )}
    </ScreenLayout>
  );
}
