import { keyBy } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { IdentityFields } from "@/components/form/IdentityFields";
import { AppButton } from "@/components/ui/AppButton";
import { ChoiceChips } from "@/components/ui/ChoiceChips";
import { SectionCard } from "@/components/ui/SectionCard";
import { useSnackbar } from "@/contexts/snackbar-context";
import { useEntryForm, useEntryValues } from "@/hooks/entry/use-entry-form";
import { CATEGORY_LABELS, DRINK_CATEGORIES } from "@/lib/categories";
import { hasAnyValue } from "@/lib/form/drink-form";
import {
  applyToGlasses,
  countUsedItems,
  getDefaultFlightTitle,
} from "@/lib/form/flight-form";
import { formatCount, joinParts, quoteName } from "@/lib/text";

const CATEGORY_CHOICES = DRINK_CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
  accessibleName: `Flight of ${value}`,
}));

/** The flight's own fields, below the selected glass. */
export function FlightFields() {
  const form = useEntryForm();
  const { showSnackbar } = useSnackbar();
  const flightCategory = useEntryValues((values) => values.flightCategory);
  const glassCount = useEntryValues(({ flightItems }) =>
    countUsedItems(flightItems),
  );
  const canApply = useEntryValues((values) =>
    hasAnyValue(values, ["producer", "year"]),
  );

  function applyToAllGlasses() {
    const { values } = form.state;
    const previousItems = keyBy(values.flightItems, ({ id }) => id);
    form.setFieldValue(
      "flightItems",
      applyToGlasses(values.flightItems, values),
    );
    showSnackbar(
      `Applied ${quoteName(joinParts([values.producer.trim(), values.year.trim()]))} to ${formatCount(glassCount, "glass", "glasses")}`,
      {
        onUndo: () =>
          form.setFieldValue("flightItems", (items) =>
            items.map((item) => ({
              ...item,
              ...pick(previousItems[item.id] ?? item, ["producer", "year"]),
            })),
          ),
      },
    );
  }

  return (
    <SectionCard title="The whole flight">
      <IdentityFields
        form={form}
        fields={{ name: "name", producer: "producer", year: "year" }}
        nameProps={{
          label: "Flight title",
          placeholder: getDefaultFlightTitle(glassCount),
        }}
      />
      <AppButton
        mode="outlined"
        disabled={!canApply}
        onPress={applyToAllGlasses}
      >
        Apply to all glasses
      </AppButton>
      <ChoiceChips
        label="Flight of"
        choices={CATEGORY_CHOICES}
        selectedValue={flightCategory}
        onSelect={(category) =>
          form.setFieldValue(
            "flightCategory",
            category === flightCategory ? null : category,
          )
        }
      />
    </SectionCard>
  );
}
