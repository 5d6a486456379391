import * as repository from "@/db/collection-repository";
import { collectionNameSchema } from "@/lib/schemas/collection";
import type { Collection, CollectionMember } from "@/lib/types";
import { selectEntryById } from "@/store/entries/entries-slice";
import {
  createProWrite,
  parseInput,
  requireRecord,
  type WriteContext,
  type WriteThunk,
} from "@/store/write-path";
import { InvalidWriteError } from "@/store/write-result";
import {
  collectionDeleted,
  collectionSaved,
  selectCollectionById,
} from "./collections-slice";

async function addMember(
  { transaction, state }: WriteContext,
  collection: Collection,
  entryId: string,
): Promise<Collection> {
  requireRecord(selectEntryById(state, entryId), "tasting");
  await repository.insertMember(transaction, {
    collectionId: collection.id,
    entryId,
  });
  return {
    ...collection,
    entryIds: [...new Set([...collection.entryIds, entryId])],
  };
}

/** Creates or renames the collection, and adds entryId to it when given. */
export function saveCollection(
  collectionId: string,
  typedName: string,
  entryId?: string,
): WriteThunk {
  return createProWrite("collections", async (context) => {
    const { transaction, state, currentTime } = context;
    const name = parseInput(collectionNameSchema, typedName);
    const conflictingCollection = await repository.findCollectionByName(
      transaction,
      name,
    );
    if (conflictingCollection && conflictingCollection.id !== collectionId) {
      throw new InvalidWriteError(
        `You already have a collection called “${conflictingCollection.name}”.`,
      );
    }
    const collection = {
      id: collectionId,
      createdAt: currentTime.toISOString(),
      entryIds: [],
      ...selectCollectionById(state, collectionId),
      name,
    };
    await repository.upsertCollection(transaction, collection);
    return collectionSaved(
      entryId ? await addMember(context, collection, entryId) : collection,
    );
  });
}

export function deleteCollection(collectionId: string): WriteThunk {
  return createProWrite("collections", async ({ transaction }) => {
    await repository.deleteCollection(transaction, collectionId);
    return collectionDeleted(collectionId);
  });
}

export function setMembership(
  member: CollectionMember,
  isMember: boolean,
): WriteThunk {
  return createProWrite("collections", async (context) => {
    const collection = requireRecord(
      selectCollectionById(context.state, member.collectionId),
      "collection",
    );
    if (isMember)
      return collectionSaved(
        await addMember(context, collection, member.entryId),
      );
    await repository.deleteMember(context.transaction, member);
    return collectionSaved({
      ...collection,
      entryIds: collection.entryIds.filter((id) => id !== member.entryId),
    });
  });
}
