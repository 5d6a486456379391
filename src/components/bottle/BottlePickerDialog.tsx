import { FilteredOptionDialog } from "@/components/layout/FilteredOptionDialog";
import { filterBottles, formatQuantity, summarizeBottles } from "@/lib/bottles";
import { joinParts } from "@/lib/text";
import type { Bottle } from "@/lib/types";

type BottlePickerDialogProps = {
  bottles: Bottle[];
  selectedId: string | null;
  onSelect: (bottle: Bottle) => void;
  onClose: () => void;
};

export function BottlePickerDialog({
  bottles,
  selectedId,
  onSelect,
  onClose,
}: BottlePickerDialogProps) {
  return (
    <FilteredOptionDialog
      title="Link a bottle"
      filterLabel="Filter bottles"
      closeLabel="Close"
      role="radio"
      listOptions={(query: string) =>
        filterBottles(bottles, query).map((bottle) => ({
          ...bottle,
          title: bottle.name,
          description: joinParts([
            bottle.producer,
            bottle.vintage,
            formatQuantity(bottle.quantity),
            bottle.location,
          ]),
          isChecked: bottle.id === selectedId,
        }))
      }
      summarizeOptions={summarizeBottles}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
