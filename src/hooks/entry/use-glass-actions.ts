import { clsx } from "clsx";
import { useServices } from "@/contexts/runtime-context";
import { useSnackbar } from "@/contexts/snackbar-context";
import { getGlassName } from "@/lib/drink/tasting";
import {
  createEmptyFlightItem,
  findNextPosition,
  insertFlightItem,
  type FlightItemValues,
} from "@/lib/form/flight-form";
import { FLIGHT_LIMIT_MESSAGE } from "@/lib/schemas/entry";
import { quoteName } from "@/lib/text";
import { useEntryForm } from "./use-entry-form";

const REMOVAL_TOPIC = "glass-removal";

/** The glass that the editor shows, by its index in flightItems. */
export type GlassSelection = { index: number; shouldFocusName: boolean };

export function useGlassActions(
  selectedIndex: number,
  onSelect: (selection: GlassSelection) => void,
) {
  const form = useEntryForm();
  const { createId, playHaptic } = useServices();
  const { showSnackbar, dismissSnackbar } = useSnackbar();
  const getItems = () => form.state.values.flightItems;
  const isNamed = (index: number) => Boolean(getItems()[index]?.name.trim());

  function insertItem(item: FlightItemValues, shouldFocusName: boolean) {
    const items = insertFlightItem(getItems(), item);
    form.setFieldValue("flightItems", items);
    onSelect({ index: items.indexOf(item), shouldFocusName });
  }

  return {
    // In a blind flight no glass is named, so the keyboard stays closed.
    selectGlass: (index: number) =>
      onSelect({
        index,
        shouldFocusName: isNamed(selectedIndex) && !isNamed(index),
      }),

    addGlass() {
      const position = findNextPosition(getItems());
      if (position === undefined) return showSnackbar(FLIGHT_LIMIT_MESSAGE);
      // The removed glass could have this position.
      dismissSnackbar(REMOVAL_TOPIC);
      insertItem(
        createEmptyFlightItem(createId(), position),
        isNamed(selectedIndex),
      );
    },

    removeGlass() {
      const item = getItems()[selectedIndex];
      if (!item) return;
      playHaptic("delete");
      form.setFieldValue("flightItems", getItems().toSpliced(selectedIndex, 1));
      onSelect({
        index: Math.min(selectedIndex, getItems().length - 1),
        shouldFocusName: false,
      });
      showSnackbar(
        clsx(
          "Removed",
          getGlassName(item.position),
          item.name.trim() && quoteName(item.name.trim()),
        ),
        {
          topic: REMOVAL_TOPIC,
          onUndo: () => insertItem(item, false),
        },
      );
    },
  };
}
