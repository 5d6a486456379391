import { useState } from "react";
import { TastingRow } from "@/components/entry/TastingRow";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { RecordList } from "@/components/layout/RecordList";
import { ProDetailScreen } from "@/components/paywall/ProDetailScreen";
import { AppButton } from "@/components/ui/AppButton";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { AppText } from "@/components/ui/AppText";
import { EmptyListView } from "@/components/ui/EmptyListView";
import { useSnackbar } from "@/contexts/snackbar-context";
import { useDetailRecord } from "@/hooks/use-detail-record";
import { useAppSelector } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import { summarizeEntry } from "@/lib/drink/tasting";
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
import { MemberPickerDialog } from "./MemberPickerDialog";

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
  const [isAdding, setIsAdding] = useState(false);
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
      footer={
        isPro && (
          <AppButton
            mode="contained"
            icon="plus"
            onPress={() => setIsAdding(true)}
            style={layout.grow}
          >
            Add tastings
          </AppButton>
        )
      }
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
            message="Add tastings here, or from a tasting’s own page."
          />
        }
        renderItem={({ item }) => (
          <TastingRow
            tasting={summarizeEntry(item)}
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
      {isAdding && (
        <MemberPickerDialog
          collection={collection}
          onClose={() => setIsAdding(false)}
        />
      )}
      {isRenaming && (
        <CollectionNameDialog
          collection={collection}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </ProDetailScreen>
  );
}
