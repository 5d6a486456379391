import { uniq } from "es-toolkit/array";
import { useState } from "react";
import { ChipInput } from "@/components/form/ChipInput";
import { useEditorSession } from "@/contexts/editor-session-context";
import { useRuntime } from "@/contexts/runtime-context";
import { useEntryForm, useEntryValues } from "@/hooks/entry/use-entry-form";
import { getDrinkCategory } from "@/lib/categories";
import { findDrinkTastings } from "@/lib/history/drink-tastings";
import { rankWords } from "@/lib/history/value-suggestions";
import type { WordField } from "@/lib/word-list";

export function WordListField({ field }: { field: WordField }) {
  const form = useEntryForm();
  const { initialValues } = useEditorSession();
  const { indexer } = useRuntime();
  // The index as it was when the editor opened, so that indexing reorders no chip.
  const [historyIndex] = useState(indexer.getIndex);
  const category = useEntryValues(getDrinkCategory);
  const earlierFlavors = useEntryValues((values) =>
    field === "flavors" && values.category !== "flight"
      ? uniq(
          findDrinkTastings(historyIndex, {
            name: values.name,
            producer: values.producer,
            category,
          }).flatMap(({ entry }) => entry.flavors),
        )
      : [],
  );
  const candidates = rankWords(historyIndex, field, category, [
    ...initialValues[field].words,
    ...earlierFlavors,
  ]);

  return (
    <form.AppField name={field}>
      {() => <ChipInput field={field} candidates={candidates} />}
    </form.AppField>
  );
}
