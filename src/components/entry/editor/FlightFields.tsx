import { useState } from "react";
import { ScrollAnchor } from "@/components/form/ScrollAnchor";
import { AppButton } from "@/components/ui/AppButton";
import { FieldError } from "@/components/ui/FieldError";
import { useServices } from "@/contexts/runtime-context";
import { useSnackbar } from "@/contexts/snackbar-context";
import type { EntryForm } from "@/hooks/entry/use-entry-editor";
import {
  useFieldError,
  useFormSelector,
} from "@/hooks/form/use-validated-form";
import { getGlassName } from "@/lib/drink/tasting";
import {
  createEmptyFlightItem,
  findNextPosition,
} from "@/lib/form/flight-form";
import {
  FLIGHT_LIMIT_MESSAGE,
  MAX_FLIGHT_ITEM_COUNT,
} from "@/lib/schemas/entry";
import { FlightItemCard } from "./FlightItemCard";

export function FlightFields({ form }: { form: EntryForm }) {
  const { createId, playHaptic } = useServices();
  const { showSnackbar } = useSnackbar();
  const itemIds = useFormSelector(form, ({ flightItems }) =>
    flightItems.map(({ id }) => id),
  );
  const error = useFieldError(form, "flightItems");
  const [addedItemId, setAddedItemId] = useState<string | null>(null);

  function addItem() {
    if (itemIds.length >= MAX_FLIGHT_ITEM_COUNT)
      return showSnackbar(FLIGHT_LIMIT_MESSAGE);
    const item = createEmptyFlightItem(
      createId(),
      findNextPosition(form.state.values.flightItems) ?? 1,
    );
    setAddedItemId(item.id);
    form.setFieldValue("flightItems", (items) => [...items, item]);
  }

  function removeItem(index: number) {
    const item = form.state.values.flightItems[index];
    if (!item) return;
    playHaptic("delete");
    setAddedItemId(null);
    form.setFieldValue("flightItems", (items) => items.toSpliced(index, 1));
    showSnackbar(`Removed ${getGlassName(index + 1)}`, {
      onUndo: () =>
        form.setFieldValue("flightItems", (items) =>
          items.toSpliced(index, 0, item),
        ),
    });
  }

  return (
    <>
      {itemIds.map((id, index) => (
        <FlightItemCard
          key={id}
          form={form}
          index={index}
          isNewlyAdded={id === addedItemId}
          onRemove={removeItem}
        />
      ))}
      <ScrollAnchor name="flightItems">
        <AppButton mode="outlined" icon="plus" onPress={addItem}>
          Add drink
        </AppButton>
        {error && <FieldError message={error} />}
      </ScrollAnchor>
    </>
  );
}
