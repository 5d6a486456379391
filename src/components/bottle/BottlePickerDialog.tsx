import { FilteredOptionDialog } from "@/components/layout/FilteredOptionDialog";
import { describeStock, filterBottles, summarizeBottles } from "@/lib/bottles";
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
          description: describeStock(bottle),
          isChecked: bottle.id === selectedId,
        }))
      }
      summarizeOptions={summarizeBottles}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
