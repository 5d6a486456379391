import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppButton } from "@/components/ui/AppButton";
import { ListSummary } from "@/components/ui/ListSummary";
import { SearchInput } from "@/components/ui/SearchInput";
import { SPACING } from "@/styles/tokens";
import { AppDialog } from "./AppDialog";
import { DialogButtons } from "./DialogButtons";
import {
  OptionList,
  type ListOption,
  type OptionListProps,
} from "./OptionList";

type FilteredOptionsProps<Item> = Pick<
  OptionListProps<NoInfer<Item>>,
  "role" | "onSelect"
> & {
  filterLabel: string;
  listOptions: (query: string) => Item[];
  summarizeOptions: (options: NoInfer<Item>[]) => string;
};

// The query is state inside the Portal, whose children receive new props one commit late.
function FilteredOptions<Item extends ListOption>({
  filterLabel,
  listOptions,
  summarizeOptions,
  ...listProps
}: FilteredOptionsProps<Item>) {
  const [query, setQuery] = useState("");
  const options = listOptions(query);

  return (
    <>
      <View style={styles.filter}>
        <SearchInput label={filterLabel} query={query} onChange={setQuery} />
        <ListSummary text={summarizeOptions(options)} />
      </View>
      <OptionList options={options} {...listProps} />
    </>
  );
}

type FilteredOptionDialogProps<Item> = FilteredOptionsProps<Item> & {
  title: string;
  closeLabel: string;
  onClose: () => void;
};

/** A picker with a filter field above its options. */
export function FilteredOptionDialog<Item extends ListOption>({
  title,
  closeLabel,
  onClose,
  ...props
}: FilteredOptionDialogProps<Item>) {
  return (
    <AppDialog title={title} hasTextField onDismiss={onClose}>
      <FilteredOptions {...props} />
      <DialogButtons>
        <AppButton onPress={onClose}>{closeLabel}</AppButton>
      </DialogButtons>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: -SPACING.xl, marginVertical: -SPACING.md },
});
