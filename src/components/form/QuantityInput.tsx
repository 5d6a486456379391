import { View } from "react-native";
import { AppChip } from "@/components/ui/AppChip";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { useBoundField } from "@/hooks/form/use-bound-field";
import { stepQuantity } from "@/lib/schemas/bottle";
import { layout } from "@/styles/layout";
import { FormTextField } from "./FormTextField";

const PRESET_QUANTITIES = ["1", "3", "6", "12"];

/** Bound to the enclosing AppField. */
export function QuantityInput() {
  const { value, setValue } = useBoundField<string>();
  function changeQuantity(delta: 1 | -1) {
    setValue(String(stepQuantity(Number.parseInt(value, 10) || 0, delta)));
  }

  return (
    <View>
      <View style={layout.row}>
        <FormTextField
          label="Quantity"
          inputMode="numeric"
          selectTextOnFocus
          containerStyle={layout.fill}
        />
        <AppIconButton
          isRepeatable
          icon="minus"
          label="One bottle fewer"
          onPress={() => changeQuantity(-1)}
        />
        <AppIconButton
          isRepeatable
          icon="plus"
          label="One bottle more"
          onPress={() => changeQuantity(1)}
        />
      </View>
      <View style={layout.chipRow}>
        {PRESET_QUANTITIES.map((quantity) => (
          <AppChip
            key={quantity}
            label={quantity}
            isSelected={quantity === value}
            onPress={() => setValue(quantity)}
          />
        ))}
      </View>
    </View>
  );
}
