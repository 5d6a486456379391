import { Fragment, useRef } from "react";
import type { TextInput } from "react-native";
import { FlightFields } from "@/components/flight/FlightFields";
import { GlassFields } from "@/components/flight/GlassFields";
import { CategoryChips } from "@/components/form/CategoryChips";
import { FormTextField, NOTES_PROPS } from "@/components/form/FormTextField";
import { MutedText } from "@/components/ui/AppText";
import { SectionCard } from "@/components/ui/SectionCard";
import { useEntryForm, useEntryValues } from "@/hooks/entry/use-entry-form";
import type { GlassSelection } from "@/hooks/entry/use-glass-actions";
import { ENTRY_CATEGORIES, type EntryCategory } from "@/lib/categories";
import { getGlassName } from "@/lib/drink/tasting";
import { getDrinkValues } from "@/lib/form/pick-drink";
import { BottleLinkField } from "./BottleLinkField";
import { DrinkFields } from "./DrinkFields";
import { OccasionSection } from "./OccasionSection";
import { WordListField } from "./WordListField";

type EntryFieldsProps = {
  selection: GlassSelection;
  onSelect: (selection: GlassSelection) => void;
  onNameGlasses: () => void;
};

export function EntryFields({
  selection,
  onSelect,
  onNameGlasses,
}: EntryFieldsProps) {
  const form = useEntryForm();
  const nameInputRef = useRef<TextInput>(null);
  const isFlight = useEntryValues(({ category }) => category === "flight");
  const glass = useEntryValues(({ flightItems }) => {
    const item = flightItems[selection.index];
    return (
      item && {
        id: item.id,
        index: selection.index,
        name: getGlassName(item.position),
      }
    );
  });

  function handleCategoryChange(
    category: EntryCategory,
    previousCategory: EntryCategory,
  ) {
    const shouldFocusName =
      getDrinkValues(form.state.values, category === "flight" ? 0 : null)
        .name === "";
    if ((category === "flight") !== (previousCategory === "flight"))
      onSelect({ index: 0, shouldFocusName });
    if (shouldFocusName) nameInputRef.current?.focus();
  }

  const focusProps = {
    nameInputRef,
    shouldFocusName: selection.shouldFocusName,
  };

  return (
    <>
      <OccasionSection />
      <SectionCard>
        <form.AppField name="category">
          {() => (
            <CategoryChips
              categories={ENTRY_CATEGORIES}
              onChange={handleCategoryChange}
            />
          )}
        </form.AppField>
        {!isFlight && <DrinkFields {...focusProps} />}
        {isFlight && glass && (
          <Fragment key={`${glass.id} ${glass.index}`}>
            <DrinkFields glass={glass} {...focusProps} />
            <GlassFields
              glass={glass}
              onSelect={onSelect}
              onNameGlasses={onNameGlasses}
            />
          </Fragment>
        )}
        {isFlight && !glass && (
          <MutedText>
            This flight has no glasses. Tap Add drink to pour one.
          </MutedText>
        )}
      </SectionCard>
      {isFlight && <FlightFields />}
      <SectionCard title="Flavors and notes">
        <WordListField field="flavors" />
        <form.AppField name="notes">
          {() => <FormTextField {...NOTES_PROPS} />}
        </form.AppField>
      </SectionCard>
      <SectionCard title="Tags">
        <WordListField field="tags" />
      </SectionCard>
      <BottleLinkField />
    </>
  );
}
