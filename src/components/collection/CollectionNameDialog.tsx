import { TextPromptDialog } from "@/components/layout/TextPromptDialog";
import { useServices } from "@/contexts/runtime-context";
import { useAppDispatch } from "@/hooks/use-store";
import type { Collection } from "@/lib/types";
import { saveCollection } from "@/store/collections/collection-thunks";

type CollectionNameDialogProps = {
  /** The collection to rename; omit it to create one. */
  collection?: Collection;
  /** An entry to add to the collection. */
  entryId?: string;
  onClose: () => void;
};

export function CollectionNameDialog({
  collection,
  entryId,
  onClose,
}: CollectionNameDialogProps) {
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  return (
    <TextPromptDialog
      title={collection ? "Rename collection" : "New collection"}
      label="Collection name"
      initialText={collection?.name}
      submitLabel={collection ? "Rename" : "Create"}
      onSubmit={(name) =>
        dispatch(saveCollection(collection?.id ?? createId(), name, entryId))
      }
      onClose={onClose}
    />
  );
}
