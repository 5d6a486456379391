import { pick } from "es-toolkit/object";
import isEqual from "fast-deep-equal";
import { deleteDraft } from "@/db/draft-repository";
import {
  countEntries,
  deleteEntries,
  insertEntries,
  updateEntry,
} from "@/db/entry-repository";
import { FREE_ENTRY_LIMIT } from "@/lib/entitlement";
import {
  getEntryFormSchema,
  type EntryFormValues,
} from "@/lib/form/entry-form";
import { buildEntry } from "@/lib/schemas/entry";
import type { Entry } from "@/lib/types";
import { selectBottleById } from "@/store/bottles/bottles-slice";
import { selectIsPro } from "@/store/entitlement/entitlement-selectors";
import { entryDeleted, entrySaved, entrySavedUnchanged } from "@/store/events";
import {
  assertPro,
  createWrite,
  eraseAfterWrite,
  parseInput,
  updateSettings,
  type WriteContext,
  type WriteThunk,
} from "@/store/write-path";
import { ProRequiredError } from "@/store/write-result";
import { selectEntryById } from "./entries-slice";

async function assertBelowEntryLimit({ transaction, state }: WriteContext) {
  if (selectIsPro(state)) return;
  if (
    (await countEntries(transaction, { isExample: false })) >= FREE_ENTRY_LIMIT
  ) {
    throw new ProRequiredError("entryLimit");
  }
}

/** Creates or updates the entry with entryId, so a repeated call stores one entry. */
export function saveEntry(
  entryId: string,
  values: EntryFormValues,
): WriteThunk {
  return createWrite(async (context) => {
    const { transaction, state, currentTime } = context;
    const content = parseInput(getEntryFormSchema(currentTime), values);
    const storedEntry = selectEntryById(state, entryId);
    const entry: Entry = {
      ...buildEntry(entryId, content, currentTime.toISOString()),
      ...(storedEntry && { createdAt: storedEntry.createdAt }),
      bottleId: selectBottleById(state, content.bottleId)?.id ?? null,
    };

    await deleteDraft(transaction, entryId);
    // An unchanged entry is not rewritten, so an unchanged example stays an example.
    if (
      storedEntry &&
      isEqual(storedEntry, {
        ...entry,
        ...pick(storedEntry, ["isExample", "updatedAt"]),
      })
    )
      return entrySavedUnchanged(entryId);

    if (!storedEntry || storedEntry.isExample)
      await assertBelowEntryLimit(context);
    if (entry.bottleId !== (storedEntry?.bottleId ?? null))
      assertPro(state, "bottleLink");

    if (storedEntry) {
      await updateEntry(transaction, entry);
      return entrySaved({ entry, isNew: false, settings: state.settings });
    }
    await insertEntries(transaction, [entry]);
    const settings = await updateSettings(context, {
      lastCategory: entry.category,
    });
    return entrySaved({ entry, isNew: true, settings });
  });
}

export function deleteEntry(entryId: string): WriteThunk {
  return eraseAfterWrite(
    createWrite(async ({ transaction }) => {
      await deleteDraft(transaction, entryId);
      await deleteEntries(transaction, [entryId]);
      return entryDeleted(entryId);
    }),
  );
}
