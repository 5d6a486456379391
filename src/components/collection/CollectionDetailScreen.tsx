import { useState } from "react";
import { EntryRow } from "@/components/entry/EntryRow";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { RecordList } from "@/components/layout/RecordList";
import { ProDetailScreen } from "@/components/paywall/ProDetailScreen";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { AppText } from "@/components/ui/AppText";
import { EmptyListView } from "@/components/ui/EmptyListView";
import { useSnackbar } from "@/contexts/snackbar-context";
import { useDetailRecord } from "@/hooks/use-detail-record";
import { useAppSelector } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import { quoteName } from "@/lib/text";
import type { Entry } from "@/lib/types";
import {
  deleteCollection,
  setMembership,
} from "@/store/collections/collection-thunks";
import {
  selectCollectionById,
  selectCollectionEntries,
} from "@/store/collections/collections-slice";
import { selectIsPro } from "@/store/entitlement/entitlement-selectors";
import { layout } from "@/styles/layout";
import { CollectionNameDialog } from "./CollectionNameDialog";

export function CollectionDetailScreen({
  collectionId,
}: {
  collectionId: string;
}) {
  const isPro = useAppSelector(selectIsPro);
  const storedCollection = useAppSelector((state) =>
    selectCollectionById(state, collectionId),
  );
  const { record: collection, deleteRecord } = useDetailRecord(
    storedCollection,
    deleteCollection,
  );
  const entries = useAppSelector((state) =>
    selectCollectionEntries(state, collection),
  );
  const runWrite = useWrite();
  const { showSnackbar } = useSnackbar();
  const [isRenaming, setIsRenaming] = useState(false);
  if (!collection) return <NotFoundScreen subject="Collection" />;

  async function removeMember({ id: entryId, name }: Entry) {
    const member = { collectionId, entryId };
    if (!(await runWrite(setMembership(member, false)))) return;
    showSnackbar(`Removed ${quoteName(name)}`, {
      onUndo: () => void runWrite(setMembership(member, true)),
    });
  }

  return (
    <ProDetailScreen
      title="Collection"
      paywallReason="collections"
      editLabel="Rename"
      onEdit={() => setIsRenaming(true)}
      deleteTitle="Delete this collection?"
      deleteMessage={`“${collection.name}” will be deleted. Its tastings stay in your Journal.`}
      onDelete={deleteRecord}
    >
      <RecordList
        data={entries}
        ListHeaderComponent={
          <AppText
            role="heading"
            aria-level={2}
            variant="headlineSmall"
            style={layout.screenContent}
          >
            {collection.name}
          </AppText>
        }
        ListEmptyComponent={
          <EmptyListView
            icon="bookmark-outline"
            title="Nothing here yet"
            message="Open a tasting and choose Add to collection."
          />
        }
        renderItem={({ item }) => (
          <EntryRow
            entry={item}
            trailingActions={
              isPro && (
                <AppIconButton
                  icon="bookmark-remove-outline"
                  label={`Remove ${item.name} from collection`}
                  onPress={() => removeMember(item)}
                />
              )
            }
          />
        )}
      />
      {isRenaming && (
        <CollectionNameDialog
          collection={collection}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </ProDetailScreen>
  );
}
