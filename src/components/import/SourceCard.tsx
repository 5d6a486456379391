import { StyleSheet, View } from "react-native";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { ChoiceChips, listChoices } from "@/components/ui/ChoiceChips";
import { FieldError } from "@/components/ui/FieldError";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { ListRow } from "@/components/ui/ListRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { useAppDispatch } from "@/hooks/use-store";
import { ENCODING_LABELS } from "@/lib/import/decode-file";
import { assignColumnField } from "@/lib/import/map-columns";
import { listSourceErrors, type ImportSource } from "@/lib/import/plan-import";
import type { FileChoices } from "@/lib/import/table-mapping";
import { formatCount, joinParts } from "@/lib/text";
import { choicesChanged, fileRemoved } from "@/store/import/import-slice";
import { SPACING } from "@/styles/tokens";
import { ColumnList } from "./ColumnList";
import { MappingChoices } from "./MappingChoices";

const ENCODING_CHOICES = listChoices(ENCODING_LABELS);

function describeSource(source: ImportSource): string | undefined {
  if (source.type === "unreadable") return undefined;
  return joinParts([
    source.type === "export"
      ? "Palatebook export"
      : "From another app or a spreadsheet",
    formatCount(source.table.rows.length, "row"),
  ]);
}

type SourceCardProps = {
  source: ImportSource;
  fileIndex: number;
  choices: FileChoices | undefined;
};

/** One chosen file, what keeps it from being imported, and the choices of how to read it. */
export function SourceCard({
  source,
  fileIndex,
  choices = {},
}: SourceCardProps) {
  const dispatch = useAppDispatch();
  const sourceErrors = listSourceErrors(source);
  const showsEncoding =
    choices.encoding !== undefined ||
    (source.type === "unreadable" && source.needsEncoding);
  const changeChoices = (changedChoices: FileChoices) =>
    dispatch(choicesChanged({ fileIndex, choices: changedChoices }));

  return (
    <SectionCard isList>
      <LabeledRow
        icon="file-delimited-outline"
        title={source.fileName}
        description={describeSource(source)}
        trailingActions={
          <AppIconButton
            icon="close"
            label={`Remove ${source.fileName}`}
            onPress={() => dispatch(fileRemoved(fileIndex))}
          />
        }
      />
      {(source.type !== "export" || showsEncoding) && (
        <ListRow>
          <View style={styles.choices}>
            {showsEncoding && (
              <ChoiceChips
                label="Saved as"
                choices={ENCODING_CHOICES}
                selectedValue={choices.encoding}
                onSelect={(encoding) => changeChoices({ encoding })}
              />
            )}
            {source.type === "table" && (
              <MappingChoices
                mapping={source.mapping}
                onChange={changeChoices}
              />
            )}
            {sourceErrors.length > 0 && (
              <FieldError message={sourceErrors.join(" ")} />
            )}
          </View>
        </ListRow>
      )}
      {source.type === "table" && (
        <ColumnList
          mapping={source.mapping}
          onSelect={(columnIndex, field) =>
            changeChoices({
              columnFields: assignColumnField(
                choices.columnFields,
                columnIndex,
                field,
              ),
            })
          }
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ choices: { flex: 1, gap: SPACING.xs } });
