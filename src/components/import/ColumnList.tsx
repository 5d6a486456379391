import { useState } from "react";
import { View } from "react-native";
import { AppDialog } from "@/components/layout/AppDialog";
import { DialogButtons } from "@/components/layout/DialogButtons";
import { OptionList } from "@/components/layout/OptionList";
import { AppButton } from "@/components/ui/AppButton";
import { AppText, MutedText } from "@/components/ui/AppText";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { ListRow } from "@/components/ui/ListRow";
import { TextBadge } from "@/components/ui/TextBadge";
import {
  COLUMN_FIELD_LABELS,
  FIELDS_BY_KIND,
  type ColumnField,
} from "@/lib/import/column-fields";
import type { TableMapping } from "@/lib/import/table-mapping";
import { quoteName, shortenName } from "@/lib/text";
import { layout } from "@/styles/layout";

type ColumnListProps = {
  mapping: TableMapping;
  onSelect: (columnIndex: number, field: ColumnField) => void;
};

/** Each column's field, with a picker to change it. It starts open when no column holds the name. */
export function ColumnList({
  mapping: { columns, kind },
  onSelect,
}: ColumnListProps) {
  const [isExpanded, setIsExpanded] = useState(
    () => !columns.some(({ field }) => field === "name"),
  );
  const [editedIndex, setEditedIndex] = useState(-1);
  const editedColumn = columns[editedIndex];
  const usedCount = columns.filter(({ field }) => field !== "omitted").length;
  const closePicker = () => setEditedIndex(-1);

  function selectField({ id }: { id: ColumnField }) {
    onSelect(editedIndex, id);
    closePicker();
  }

  return (
    <>
      <LabeledRow
        icon="table-column"
        title="Columns"
        description={`${usedCount} of ${columns.length} used`}
        aria-expanded={isExpanded}
        trailingIcon={isExpanded ? "chevron-up" : "chevron-down"}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        columns.map(({ header, field, texts }, index) => (
          <ListRow key={index} onPress={() => setEditedIndex(index)}>
            <View style={layout.fill}>
              <AppText variant="titleSmall">{shortenName(header)}</AppText>
              <MutedText variant="bodySmall" numberOfLines={1}>
                {texts.find(Boolean)?.slice(0, 100) ?? "Empty"}
              </MutedText>
            </View>
            <TextBadge
              icon={field === "omitted" ? "close" : "arrow-right"}
              label={COLUMN_FIELD_LABELS[field]}
            />
          </ListRow>
        ))}
      {editedColumn && (
        <AppDialog
          title={`Use ${quoteName(editedColumn.header)} as`}
          onDismiss={closePicker}
        >
          <OptionList
            role="radio"
            options={FIELDS_BY_KIND[kind ?? "tastings"].map((id) => ({
              id,
              title: COLUMN_FIELD_LABELS[id],
              isChecked: id === editedColumn.field,
            }))}
            onSelect={selectField}
          />
          <DialogButtons>
            <AppButton onPress={closePicker}>Close</AppButton>
          </DialogButtons>
        </AppDialog>
      )}
    </>
  );
}
