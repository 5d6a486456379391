import { useState } from "react";
import { FormTextField, NOTES_PROPS } from "@/components/form/FormTextField";
import { SectionCard } from "@/components/ui/SectionCard";
import type { EntryForm } from "@/hooks/entry/use-entry-editor";
import type { DrinkSuggestion } from "@/lib/history/drink-suggestions";
import type { EditorSession } from "@/store/entries/editor-session";
import { BottleLinkField } from "./BottleLinkField";
import { DrinkFields } from "./DrinkFields";
import { FlightFields } from "./FlightFields";
import { OccasionFields } from "./OccasionFields";
import { OccasionSummary } from "./OccasionSummary";
import { OverallScoreRow } from "./OverallScoreRow";
import { ScoreFields } from "./ScoreFields";
import { WordListField } from "./WordListField";

type EntryFieldsProps = {
  form: EntryForm;
  session: EditorSession;
  isFlight: boolean;
};

export function EntryFields({ form, session, isFlight }: EntryFieldsProps) {
  const [pickedDrink, setPickedDrink] = useState<DrinkSuggestion>();
  return (
    <>
      <OccasionSummary form={form} />
      <DrinkFields
        form={form}
        shouldFocusName={session.initialValues.name === ""}
        onPickDrink={setPickedDrink}
      />
      {isFlight ? (
        <FlightFields form={form} />
      ) : (
        <SectionCard isList>
          <ScoreFields form={form} pathPrefix="" />
          <OverallScoreRow form={form} />
        </SectionCard>
      )}
      <SectionCard title="Flavors and notes">
        <WordListField form={form} field="flavors" pickedDrink={pickedDrink} />
        <FormTextField form={form} path="notes" {...NOTES_PROPS} />
      </SectionCard>
      <SectionCard title="Tags">
        <WordListField form={form} field="tags" />
      </SectionCard>
      <OccasionFields form={form} />
      <BottleLinkField
        form={form}
        storedBottleId={session.storedEntry?.bottleId ?? null}
      />
    </>
  );
}
