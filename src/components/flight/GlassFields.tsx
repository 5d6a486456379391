import { StyleSheet, View } from "react-native";
import type { GlassReference } from "@/components/entry/editor/DrinkFields";
import { FormTextField } from "@/components/form/FormTextField";
import { AppButton } from "@/components/ui/AppButton";
import { useEntryForm } from "@/hooks/entry/use-entry-form";
import {
  useGlassActions,
  type GlassSelection,
} from "@/hooks/entry/use-glass-actions";
import { layout } from "@/styles/layout";

type GlassFieldsProps = {
  glass: GlassReference;
  onSelect: (selection: GlassSelection) => void;
  onNameGlasses: () => void;
};

/** What a glass has beyond a drink's fields. */
export function GlassFields({
  glass,
  onSelect,
  onNameGlasses,
}: GlassFieldsProps) {
  const form = useEntryForm();
  const { removeGlass } = useGlassActions(glass.index, onSelect);

  return (
    <>
      <form.AppField name={`flightItems[${glass.index}].note`}>
        {() => <FormTextField multiline label={`Note on ${glass.name}`} />}
      </form.AppField>
      <View style={[layout.chipRow, styles.buttons]}>
        <AppButton onPress={onNameGlasses}>Name the glasses</AppButton>
        <AppButton
          isDestructive
          aria-label={`Remove ${glass.name}`}
          onPress={removeGlass}
        >
          Remove glass
        </AppButton>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: "space-between" },
});
