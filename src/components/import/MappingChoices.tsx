import { ChoiceChips, listChoices } from "@/components/ui/ChoiceChips";
import {
  CATEGORY_LABELS,
  DRINK_CATEGORIES,
  type DrinkCategory,
} from "@/lib/categories";
import type { TableKind } from "@/lib/import/column-fields";
import { DATE_ORDER_LABELS } from "@/lib/import/parse-date";
import { RATING_SCALES } from "@/lib/import/parse-rating";
import type { FileChoices, TableMapping } from "@/lib/import/table-mapping";

const KIND_CHOICES = listChoices<TableKind>({
  tastings: "Tastings",
  bottles: "Bottles",
});
const CATEGORY_CHOICES = listChoices<DrinkCategory>(
  CATEGORY_LABELS,
  DRINK_CATEGORIES,
);
const SCALE_CHOICES = RATING_SCALES.map((value) => ({
  value,
  label: String(value),
  accessibleName: `Out of ${value}`,
}));

/** The settings that the table's rows need. */
export function MappingChoices({
  mapping,
  onChange,
}: {
  mapping: TableMapping;
  onChange: (choices: FileChoices) => void;
}) {
  return (
    <>
      <ChoiceChips
        label="The rows are"
        choices={KIND_CHOICES}
        selectedValue={mapping.kind}
        onSelect={(kind) => onChange({ kind })}
      />
      {mapping.category !== undefined && (
        <ChoiceChips
          label="Category"
          choices={CATEGORY_CHOICES}
          selectedValue={mapping.category}
          onSelect={(category) => onChange({ category })}
        />
      )}
      {mapping.ratingScale !== undefined && (
        <ChoiceChips
          label="Ratings are out of"
          choices={SCALE_CHOICES}
          selectedValue={mapping.ratingScale}
          onSelect={(ratingScale) => onChange({ ratingScale })}
        />
      )}
      {mapping.scoreScale !== undefined && (
        <ChoiceChips
          label="Nose, Palate and Finish are out of"
          choices={SCALE_CHOICES}
          selectedValue={mapping.scoreScale}
          onSelect={(scoreScale) => onChange({ scoreScale })}
        />
      )}
      {mapping.dateOrder !== undefined && (
        <ChoiceChips
          label="Dates are written"
          choices={listChoices(DATE_ORDER_LABELS, mapping.possibleDateOrders)}
          selectedValue={mapping.dateOrder}
          onSelect={(dateOrder) => onChange({ dateOrder })}
        />
      )}
    </>
  );
}
